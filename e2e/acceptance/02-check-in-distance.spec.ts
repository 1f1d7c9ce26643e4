import {openNearbyLocation} from '../support/courts.ts';
import {createLocation, createPlayer, moveNorth, test} from '../support/fixtures.ts';

test('check-in is refused at 500 m and succeeds at 100 m', async ({server, openPhone}) => {
  const location = await createLocation(server);
  const phone = await openPhone({
    player: await createPlayer(server),
    settings: moveNorth(location, 499.5),
  });
  await openNearbyLocation(phone, 'Sarphatipark');

  await phone.press('Check in');
  await phone.expectText("You're 500 m away");

  await phone.updateSettings(moveNorth(location, 100));
  await phone.press('Try again');
  await phone.press('Done');
  await phone.expectText('1 here now');

  const otherPhone = await openPhone({
    player: await createPlayer(server, {displayName: 'Joris Bakker'}),
  });
  await openNearbyLocation(otherPhone, 'Sarphatipark');
  await otherPhone.press(/1 here now/);
  await otherPhone.expectText('Sanne Evers');
});
