import {captureScreen} from '../support/captureScreen.ts';
import {createPlayer, test} from '../support/fixtures.ts';
import {requestCode} from '../support/signIn.ts';

test('sign-in', async ({server, openPhone}) => {
  const phone = await openPhone();
  await captureScreen(phone, 'sign-in');
  await phone.updateSettings({isOnline: false});
  await captureScreen(phone, 'sign-in-offline');
  await phone.updateSettings({isOnline: true});
  const code = await requestCode(phone, server, 'sanne@example.com');
  await phone.fill('Six-digit code', code === '000000' ? '000001' : '000000');
  await phone.expectText("That code isn't right");
  await captureScreen(phone, 'sign-in-wrong-code');
  await phone.fill('Six-digit code', code);
  await phone.fill('Display name', 'Sanne Evers');
  await captureScreen(phone, 'sign-in-name');
});

test('profile', async ({server, openPhone}) => {
  const phone = await openPhone({player: await createPlayer(server, {email: 'sanne@example.com'})});
  await phone.press('Profile');
  await captureScreen(phone, 'profile');
  await phone.press(/^Language/);
  await captureScreen(phone, 'profile-language');
  await phone.press('Close');
  await phone.press('About Carreau');
  await captureScreen(phone, 'profile-about');
});
