import {act, screen, waitFor} from '@testing-library/react-native';
import {createReceivedBuzz, createSocialDevice} from '../../test/fixtures/social';
import {press, renderApp} from '../../test/renderApp';

const HIDDEN_ELEMENTS = {includeHiddenElements: true};

const createDevice = () => createSocialDevice({inbox: [createReceivedBuzz()]});

async function startAndBecomeIdle(device = createDevice()) {
  await renderApp(device);
  await waitFor(() => {
    act(() => jest.mocked(requestIdleCallback).mock.lastCall[0]());
    expect(screen.getByText('New Buzz', HIDDEN_ELEMENTS)).toBeOnTheScreen();
  });
  return device;
}

beforeEach(() => jest.mocked(requestIdleCallback).mockClear());

test('a tab is not mounted before the app is idle', async () => {
  await renderApp(createDevice());
  expect(screen.queryByText('New Buzz', HIDDEN_ELEMENTS)).toBeNull();
});

test('a preloaded tab sends no request', async () => {
  const {api} = await startAndBecomeIdle();
  expect(api.listRequests('get', '/inbox')).toEqual([]);
});

test('a preloaded tab loads its data on its first focus', async () => {
  await startAndBecomeIdle();
  await press(/^Buzz/, 'tab');
  expect(await screen.findByRole('button', {name: 'Join'})).toBeOnTheScreen();
});
