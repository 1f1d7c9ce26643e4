import {insertDemoData} from '../../server/dev/demo/index.ts';
import {captureScreen} from '../support/captureScreen.ts';
import {dragPin, fillLocationDetails, openNearbyLocation, searchMap} from '../support/courts.ts';
import {
  createLocation,
  createPlayer,
  moveNorth,
  SARPHATIPARK,
  signInUser,
  test,
} from '../support/fixtures.ts';

async function openDemoPhone(server, openPhone, settings = {}) {
  const {players} = await insertDemoData(server.context);
  return openPhone({player: await signInUser(server, players.sanne), settings});
}

test('map', async ({server, openPhone}) => {
  const phone = await openDemoPhone(server, openPhone);
  await phone.expectText('3 playing');
  await captureScreen(phone, 'map');
  await phone.press(/^Sarphatipark, 4 courts/);
  await phone.expectText('1073 CZ');
  await captureScreen(phone, 'map-pin-preview');
  await phone.press('Close');
  await phone.press('Expand the list');
  await captureScreen(phone, 'map-list');
  await phone.press('Collapse the list');
  await phone.page.mouse.move(60, 300);
  await phone.page.mouse.wheel(0, 1500);
  await phone
    .getControl(/locations, zoom in/)
    .first()
    .waitFor();
  await captureScreen(phone, 'map-clusters');
});

test('map search', async ({server, openPhone}) => {
  const phone = await openDemoPhone(server, openPhone);
  await searchMap(phone, '');
  await captureScreen(phone, 'map-search-empty');
  await phone.fill('Place or postcode', 'amstel');
  await phone.expectText('Courts and clubs');
  await captureScreen(phone, 'map-search');
  await phone.fill('Place or postcode', 'qqxxzz');
  await phone.expectText('Nothing found');
  await captureScreen(phone, 'map-search-no-results');
});

test('map without position, tiles or network', async ({server, openPhone}) => {
  const phone = await openDemoPhone(server, openPhone, {locationPermission: 'blocked'});
  await phone.expectText('Allow location');
  await captureScreen(phone, 'map-permission-denied');
  await phone.updateSettings({
    locationPermission: 'granted',
    areTilesAvailable: false,
    ...moveNorth(SARPHATIPARK, 500),
  });
  await phone.restart();
  await phone.expectText('3 playing');
  await captureScreen(phone, 'map-tiles-failed');
  await phone.updateSettings({isOnline: false, areTilesAvailable: true});
  await phone.restart();
  await phone.expectText('Last results');
  await captureScreen(phone, 'map-offline');
});

test('loading and failed requests', async ({server, openPhone}) => {
  const location = await createLocation(server);
  const phone = await openPhone({player: await createPlayer(server), settings: {isOnline: false}});
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  // Unlike a 5xx, a 429 is not retried, so the error stays while the screen is captured.
  await phone.page.route(/\/api\/(locations|geocoding)\//, route =>
    failure.then(() => route.fulfill({status: 429})),
  );
  await phone.updateSettings({isOnline: true});
  await captureScreen(phone, 'map-loading');
  await searchMap(phone, 'amstel');
  await captureScreen(phone, 'map-search-loading');
  await phone.press('Back');
  await phone.openLink(`carreau://locations/${location.id}`);
  await captureScreen(phone, 'location-loading');
  await phone.press('Back');
  failRequests();
  await phone.expectText("That didn't load");
  await captureScreen(phone, 'map-error');
});

test('map filter without a match', async ({server, openPhone}) => {
  await createLocation(server);
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.press('Clubs', 'checkbox');
  await phone.expectText('No courts match');
  await captureScreen(phone, 'map-no-match');
});

test('location detail', async ({server, openPhone}) => {
  const phone = await openDemoPhone(server, openPhone);
  await openNearbyLocation(phone, 'Sarphatipark');
  await captureScreen(phone, 'location');
  await phone.press(/3 here now/);
  await captureScreen(phone, 'location-players');
  await phone.press('Close');
  await phone.press('More options');
  await captureScreen(phone, 'location-menu');
  await phone.press('Report a problem');
  await phone.press('The details are wrong', 'radio');
  await captureScreen(phone, 'location-report');
  await phone.press('Cancel');
  await phone.press('Back');
  await openNearbyLocation(phone, 'Boulesclub De Amstel');
  await phone.updateSettings({isOnline: false});
  await captureScreen(phone, 'location-club-offline');
});

test('location with a long name, and a hidden one', async ({server, openPhone}) => {
  const location = await createLocation(server, {
    name: 'Koninklijke Petanquevereniging',
    sourceCredit: '© OpenStreetMap contributors',
  });
  const hiddenLocation = await createLocation(server, {status: 'hidden'});
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.openLink(`carreau://locations/${location.id}`);
  await phone.expectText('Nobody is checked in');
  await captureScreen(phone, 'location-empty');
  await phone.openLink(`carreau://locations/${hiddenLocation.id}`);
  await phone.expectText('no longer on the map');
  await captureScreen(phone, 'location-hidden');
  await phone.openLink(`carreau://locations/${crypto.randomUUID()}`);
  await phone.expectText("This can't be opened");
  await captureScreen(phone, 'location-missing');
});

test('check-in', async ({server, openPhone}) => {
  const phone = await openDemoPhone(server, openPhone, moveNorth(SARPHATIPARK, 499.5));
  await openNearbyLocation(phone, 'Sarphatipark');
  await phone.press('Check in');
  await phone.expectText("You're 500 m away");
  await captureScreen(phone, 'check-in-refused');
  await phone.updateSettings({accuracyMeters: 2000});
  await phone.press('Try again');
  await phone.expectText('Turn on precise location');
  await captureScreen(phone, 'check-in-inaccurate');
  await phone.updateSettings({accuracyMeters: 12, locationPermission: 'blocked'});
  await phone.press('Try again');
  await phone.expectText('Location is blocked');
  await captureScreen(phone, 'check-in-blocked');
  await phone.updateSettings({
    locationPermission: 'granted',
    positionDelayMs: 14_000,
    ...moveNorth(SARPHATIPARK, 100),
  });
  await phone.press('Try again');
  await captureScreen(phone, 'check-in-locating');
  await phone.getControl('Done').waitFor();
  await captureScreen(phone, 'check-in-success');
  await phone.press('Done');
  await captureScreen(phone, 'location-checked-in');
  await phone.press('Back');
  await captureScreen(phone, 'map-checked-in');
});

test('register location', async ({server, openPhone}) => {
  await createLocation(server, {
    name: 'Lange Voorhout',
    city: 'Den Haag',
    lat: 52.0831,
    lon: 4.3129,
  });
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.expectText('No courts nearby yet');
  await captureScreen(phone, 'map-nothing-nearby');
  await phone.press('Register a location');
  await captureScreen(phone, 'register');
  await fillLocationDetails(phone, {...SARPHATIPARK, postcode: '12AB'});
  await phone.press('Next: place the pin');
  await captureScreen(phone, 'register-invalid');
  await phone.fill('Postcode', '1073 CZ');
  await phone.press('Next: place the pin');
  await phone.expectText('Place the pin');
  await captureScreen(phone, 'register-pin');
  await dragPin(phone, {x: 10, y: 10});
  await createLocation(server);
  await phone.updateSettings(moveNorth(SARPHATIPARK, 30));
  await phone.press('Use my position');
  await phone.getControl('Use my position').waitFor();
  await phone.press('Save location');
  await phone.expectText('Is it already on the map?');
  await captureScreen(phone, 'register-duplicate');
});
