import {dragPin, fillLocationDetails, searchMap} from '../support/courts.ts';
import {expect, SARPHATIPARK, test} from '../support/fixtures.ts';
import {signUp} from '../support/signIn.ts';

test('a new user on an empty app registers a location with 4 courts', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await signUp(phone, server, 'sanne@example.com', 'Sanne Evers');
  await phone.expectText('No courts nearby yet');

  await phone.press('Register a location');
  await fillLocationDetails(phone, {...SARPHATIPARK, postcode: '1073cz'});
  for (let count = 1; count < 4; count++) {
    await phone.press('More: Number of courts');
  }
  await phone.press('Next: place the pin');
  await dragPin(phone, {x: 20, y: -20});
  await phone.press('Save location');

  await expect(phone.getControl('Sarphatipark', 'heading')).toBeVisible();
  await phone.expectText('Sarphatipark 1, 1073 CZ Amsterdam');
  await phone.expectText(/^4 courts$/);

  await phone.press('Back');
  await searchMap(phone, '1073 CZ');
  await phone.press(/Amsterdam.*1073/);
  await expect(phone.getControl('Sarphatipark, 4 courts')).toBeVisible();
});
