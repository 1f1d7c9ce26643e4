import {act, screen} from '@testing-library/react-native';
import {createTestDevice} from '../../../test/createTestDevice';
import {createRevisedRules} from '../../../test/fixtures/rules';
import {press, renderApp} from '../../../test/renderApp';

async function openRules(device = createTestDevice()) {
  await renderApp(device);
  await press('Read the rules');
}

function createDeviceWithPosition(sectionId: string) {
  const device = createTestDevice();
  const data = [{chapterId: 'setup', sectionId}];
  device.storedItems.set('device:readingPositions', JSON.stringify({version: 1, data}));
  return device;
}

test('a diagram has a text alternative', async () => {
  await openRules();
  await press(/Scoring to 13/);
  expect(await screen.findByRole('img', {name: /^A ring around the jack/})).toBeOnTheScreen();
});

test('a chapter leads to the next one', async () => {
  await openRules();
  await press(/Measuring/);
  await press('Next: Scoring to 13');
  expect(await screen.findByText('4 of 7')).toBeOnTheScreen();
});

test('finishing a chapter removes its reading position', async () => {
  await openRules(createDeviceWithPosition('lane'));
  await press(/Continue reading/);
  await press('Next: Throwing');
  await press('Back');
  await screen.findByText('Glossary');
  expect(screen.queryByText('Continue reading')).toBeNull();
});

test('a position in a removed section opens the chapter at its start', async () => {
  await openRules(createDeviceWithPosition('removed'));
  await press(/Setup/);
  expect(await screen.findByRole('heading', {name: 'Setup'})).toBeVisible();
});

test('a revision that removes the open chapter says so', async () => {
  const device = createTestDevice();
  const rules = createRevisedRules();
  rules.rulebooks.en.chapters.pop();
  let sendResponse;
  device.api.respond('get', '/rules', () => new Promise(resolve => (sendResponse = resolve)));
  await openRules(device);
  await press(/Glossary/);
  await screen.findByText('Biberon');
  await act(async () => sendResponse(rules));
  expect(await screen.findByText('The rules were updated')).toBeOnTheScreen();
});
