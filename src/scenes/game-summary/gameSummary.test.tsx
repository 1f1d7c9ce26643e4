import {act, screen} from '@testing-library/react-native';
import {createDeviceInGame, createGame} from '../../../test/fixtures/liveGame';
import {createSignedInDevice, press, renderApp} from '../../../test/renderApp';

const finishedGame = createGame({status: 'finished', scoreA: 13});
const GAME_LINK = `carreau://games/${finishedGame.id}`;

async function openUnsavedGameOffline() {
  const device = createSignedInDevice();
  device.api.respond('get', '/games/{id}', finishedGame);
  device.api.respond('get', '/games/current', {game: null});
  device.api.respond('get', '/games', {items: []});
  device.setOnline(false);
  await renderApp(device, GAME_LINK);
  await screen.findByText(/This game isn't saved on your phone/);
  return device;
}

test('a game that is not saved opens on reconnect', async () => {
  const device = await openUnsavedGameOffline();
  await act(async () => device.setOnline(true));
  expect(await screen.findByText('You won!')).toBeOnTheScreen();
});

test('a game that is not saved leads to the history', async () => {
  await openUnsavedGameOffline();
  await press('See saved games');
  expect(await screen.findByRole('heading', {name: 'History'})).toBeOnTheScreen();
});

test('a link opens a game from the cached history offline', async () => {
  const device = createSignedInDevice();
  device.api.respond('get', '/games', {items: [finishedGame]});
  await renderApp(device);
  await press('History', 'tab');
  await screen.findByText('Sarphatipark');
  await act(async () => device.setOnline(false));
  await act(async () => device.openLink(GAME_LINK));
  expect(await screen.findByText('You won!')).toBeOnTheScreen();
});

test('a link to the live game opens Live Score', async () => {
  const device = createDeviceInGame(createGame());
  await renderApp(device);
  await press('Back');
  await act(async () => device.openLink(GAME_LINK));
  expect(await screen.findByRole('heading', {name: /^End 1/})).toBeOnTheScreen();
});
