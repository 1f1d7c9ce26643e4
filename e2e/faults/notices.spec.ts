import {openNearbyLocation} from '../support/courts.ts';
import {createLocation, createPlayer} from '../support/fixtures.ts';
import {OUTAGES, test} from './productionServer.ts';

for (const [name, startOutage] of Object.entries(OUTAGES)) {
  test(`a check-in during ${name} is explained, and works on retry`, async ({
    server,
    openPhone,
  }) => {
    await createLocation(server);
    const phone = await openPhone({player: await createPlayer(server)});
    await openNearbyLocation(phone, 'Sarphatipark');

    const endOutage = await startOutage(server);
    await phone.press('Check in');
    await phone.expectText('Carreau is unavailable for a moment');
    await endOutage();

    await phone.press('Try again');
    await phone.expectText("You're listed at Sarphatipark");
  });
}

test('sign-in during an SMTP outage says so, and works afterwards', async ({server, openPhone}) => {
  const phone = await openPhone();
  server.smtp.isAvailable = false;
  await phone.fill('E-mail address', 'sanne@example.com');
  await phone.press('Send me a code');
  await phone.expectText("We couldn't send the e-mail");

  server.smtp.isAvailable = true;
  await phone.press('Send me a code');
  await phone.expectText('Check your e-mail');
});
