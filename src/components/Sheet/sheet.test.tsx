import {act, screen} from '@testing-library/react-native';
import {createDeviceAtCourt, SARPHATIPARK_LINK} from '../../../test/fixtures/locations';
import {press, renderApp} from '../../../test/renderApp';

test('an open sheet does not cover the screen that a link opens', async () => {
  const device = createDeviceAtCourt();
  await renderApp(device, SARPHATIPARK_LINK);
  await press('More options');
  await screen.findByText('Report a problem');
  await act(async () => device.openLink(SARPHATIPARK_LINK));
  expect(screen.queryByText('Report a problem', {includeHiddenElements: true})).toBeNull();
});
