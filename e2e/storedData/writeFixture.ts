import {readFileSync, writeFileSync} from 'node:fs';
import {readRelease} from '../../server/test/storedData/release.ts';
import {openNearbyLocation, searchMap} from '../support/courts.ts';
import {expect} from '../support/fixtures.ts';
import {enterEnd, resumeGame} from '../support/game.ts';
import {getHeading} from '../support/rules.ts';
import {createReleaseTest, getFixtureUrl, readStorage} from './release.ts';

const {version} = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
const test = createReleaseTest(version);

test(`write the phone storage of release ${version}`, async ({server, openPhone}) => {
  const {token} = readRelease(version).player;
  const {body: user} = await server.api.get('/me').auth(token, {type: 'bearer'});
  const phone = await openPhone({player: {...user, token}});

  await searchMap(phone, 'luik');
  await phone.page.getByRole('button', {name: /Liège/}).first().click();
  await phone.press('Show my position');
  await openNearbyLocation(phone, 'Sarphatipark');
  await phone.press('Back');

  await phone.press(/^Buzz/, 'tab');
  await phone.expectText('Boules tonight?');

  await phone.press('Map', 'tab');
  await phone.press('Profile');
  await phone.press(/^Language/);
  await phone.press('English', 'radio');
  await phone.press(/^Theme/);
  await phone.press('Light', 'radio');
  await phone.press('My reservations');
  await phone.expectText('Boulesclub De Amstel');
  await phone.press('Back');
  await phone.press('Back');

  await phone.press('Rules', 'tab');
  await phone.press(/^Throwing/);
  await phone.press('In this chapter');
  await phone.press('Dead boules');
  await expect(getHeading(phone, 'Dead boules')).toBeInViewport();
  await phone.press('Back');
  await phone.expectText('Throwing · Dead boules');

  await resumeGame(phone);
  await phone.updateSettings({isOnline: false});
  await enterEnd(phone, 'A', 3);
  await enterEnd(phone, 'B', 1);
  await phone.expectText('2 ends are saved');

  const storage = await readStorage(phone);
  writeFileSync(getFixtureUrl(version), `${JSON.stringify(storage, null, 2)}\n`);
});
