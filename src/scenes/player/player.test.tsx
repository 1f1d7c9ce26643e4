import {screen} from '@testing-library/react-native';
import {createSocialDevice, joris} from '../../../test/fixtures/social';
import {sanne} from '../../../test/fixtures/user';
import {renderApp} from '../../../test/renderApp';

test.each([
  [40, '40 above you'],
  [-25, '25 below you'],
  [0, 'Same as you'],
])('a rating difference of %i reads "%s"', async (difference, expectedText) => {
  const device = createSocialDevice();
  device.api.respond('get', '/players/{id}', {...joris, rating: sanne.rating + difference});
  await renderApp(device, `carreau://players/${joris.id}`);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
