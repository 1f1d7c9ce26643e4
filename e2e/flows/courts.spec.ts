import {openNearbyLocation, searchMap} from '../support/courts.ts';
import {
  createLocation,
  createPlayer,
  expect,
  moveNorth,
  SARPHATIPARK,
  test,
} from '../support/fixtures.ts';
import type {Phone} from '../support/phone.ts';
import {signUp} from '../support/signIn.ts';

const GENT = {
  name: 'Citadelpark',
  city: 'Gent',
  postcode: '9000',
  countryCode: 'BE',
  lat: 51.0377,
  lon: 3.7198,
} as const;

const readStorage = ({page}: Phone) =>
  page.evaluate(() =>
    JSON.stringify(Object.entries(localStorage).filter(([key]) => !key.startsWith('preview:'))),
  );

test('at a court, one tap checks in and the map shows it until check-out', async ({
  server,
  openPhone,
}) => {
  await createLocation(server);
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.press('Check in at Sarphatipark');
  await phone.press('Done');
  await phone.expectText('Checked in at Sarphatipark · 3 h left');
  await phone.press('Check out');
  await phone.expectText('Check in at Sarphatipark');
});

test('a pin leads through its preview to Location Detail', async ({server, openPhone}) => {
  await createLocation(server);
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.press('Sarphatipark, 4 courts');
  await phone.press('View location');
  await expect(phone.getControl('Start game')).toBeVisible();
});

test('a cluster opens into its pins', async ({server, openPhone}) => {
  await createLocation(server);
  await createLocation(server, {name: 'Neighbour', ...moveNorth(SARPHATIPARK, 40)});
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.press('2 locations, zoom in');
  await expect(phone.page.getByTestId('location-pin')).toHaveCount(2);
});

test('without permission, the map reopens on the last searched place', async ({
  server,
  openPhone,
}) => {
  await createLocation(server, GENT);
  const phone = await openPhone({
    player: await createPlayer(server),
    settings: {locationPermission: 'askThenDeny'},
  });
  await searchMap(phone, 'B-9000');
  await phone.press(/Ghent.*Belgium|Gent.*Belgium/);
  await phone.restart();
  await phone.expectText(/Courts near Gh?ent/);
  await phone.expectText('Allow location to see the courts near you.');
  await expect(phone.getControl('Citadelpark, 4 courts')).toBeVisible();
});

test('recentring returns from a searched place', async ({server, openPhone}) => {
  await createLocation(server);
  const phone = await openPhone({player: await createPlayer(server)});
  await searchMap(phone, 'luik');
  await phone.page.getByRole('button', {name: /Liège/}).first().click();
  await phone.expectText('Courts near Liège');
  await phone.press('Show my position');
  await expect(phone.getControl('Sarphatipark, 4 courts')).toBeVisible();
});

test('after a restart offline, the last results and an opened location are still there', async ({
  server,
  openPhone,
}) => {
  await createLocation(server);
  const phone = await openPhone({player: await createPlayer(server)});
  await openNearbyLocation(phone, 'Sarphatipark');
  await expect.poll(() => readStorage(phone)).toContain('1073 CZ');
  await phone.updateSettings({isOnline: false});
  await phone.restart();
  await phone.expectText('Last results');
  await openNearbyLocation(phone, 'Sarphatipark');
  await expect(phone.getControl('Check in')).toBeDisabled();
});

test("the player's position reaches neither the phone's storage nor the server's log", async ({
  server,
  openPhone,
}) => {
  await createLocation(server);
  const phone = await openPhone({
    player: await createPlayer(server),
    settings: {lat: 52.35321, lon: 4.89741},
  });
  await phone.press('Check in at Sarphatipark');
  await phone.press('Done');
  await expect.poll(() => readStorage(phone)).toContain('expiresAt');
  expect((await readStorage(phone)) + server.logLines.join()).not.toMatch(
    /52\.353|4\.897|distanceMeters/,
  );
});

test('a registrar corrects their location', async ({server, openPhone}) => {
  const player = await createPlayer(server);
  await createLocation(server, {createdBy: player.id});
  const phone = await openPhone({player});
  await openNearbyLocation(phone, 'Sarphatipark');
  await phone.press('More options');
  await phone.press('Edit location');
  await phone.fill('Name', 'Sarphatipark Oost');
  await phone.press('Next: place the pin');
  await phone.press('Save location');
  await expect(phone.getControl('Sarphatipark Oost', 'heading')).toBeVisible();
});

test('a player reports a location with a reason', async ({server, openPhone}) => {
  await createLocation(server);
  const phone = await openPhone({player: await createPlayer(server)});
  await openNearbyLocation(phone, 'Sarphatipark');
  await phone.press('More options');
  await phone.press('Report a problem');
  await phone.press("There's no court here", 'radio');
  await phone.press('Send report');
  await phone.expectText("Thanks. We'll look into it.");
  expect((await server.database.$client.query('SELECT reason FROM reports')).rows).toEqual([
    {reason: 'does_not_exist'},
  ]);
});

test('a link opened while signed out continues after sign-in', async ({server, openPhone}) => {
  const location = await createLocation(server);
  const phone = await openPhone({settings: {initialUrl: `carreau://locations/${location.id}`}});
  await signUp(phone, server, 'sanne@example.com', 'Sanne Evers');
  await phone.expectText('Sarphatipark 1, 1073 CZ Amsterdam');
});

for (const [condition, settings, label] of [
  ['at 200% Dutch text', {languageTag: 'nl-NL', fontScale: 2}, 'Locatie registreren'],
  ['below the permission banner', {locationPermission: 'blocked'}, 'Register a location'],
] as const) {
  test(`${condition}, the empty map shows its whole action`, async ({server, openPhone}) => {
    const phone = await openPhone({player: await createPlayer(server), settings});
    await expect(phone.getControl(label)).toBeInViewport({ratio: 1});
  });
}
