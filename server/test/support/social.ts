import {getFirstRow} from '../../src/db/database.ts';
import type {Buzz, InboxPage, NewBuzz} from '../../src/modules/buzzes/schemas.ts';
import type {Group} from '../../src/modules/groups/schemas.ts';
import {createReservationNotice} from '../../src/modules/notices/service.ts';
import {reservations} from '../../src/modules/reservations/tables.ts';
import type {users} from '../../src/modules/users/tables.ts';
import {
  createClub,
  createFriendship,
  createLocation,
  createPlayer,
  type TestPlayer,
} from './factories.ts';
import type {TestServer} from './testServer.ts';

export async function createFriend(
  server: TestServer,
  player: TestPlayer,
  values: Partial<typeof users.$inferInsert> = {},
) {
  const friend = await createPlayer(server, {displayName: 'Joris Bakker', ...values});
  await createFriendship(server, player, friend);
  return friend;
}

export function createFriends(server: TestServer, player: TestPlayer, count: number) {
  return Promise.all(
    Array.from({length: count}, (_, index) =>
      createFriend(server, player, {displayName: `Friend ${index + 1}`}),
    ),
  );
}

export async function createGroup(
  owner: TestPlayer,
  members: TestPlayer[],
  name = 'Colleagues',
): Promise<Group> {
  return (
    await owner.api
      .post('/groups')
      .send({name, memberIds: members.map(({id}) => id)})
      .expect(201)
  ).body;
}

export function postBuzz(sender: TestPlayer, recipients: TestPlayer[], values: NewBuzz = {}) {
  return sender.api.post('/buzzes').send({recipientIds: recipients.map(({id}) => id), ...values});
}

export async function sendBuzz(
  sender: TestPlayer,
  recipients: TestPlayer[],
  values?: NewBuzz,
): Promise<Buzz> {
  return (await postBuzz(sender, recipients, values).expect(201)).body;
}

export async function listInbox(player: TestPlayer): Promise<InboxPage['items']> {
  return (await player.api.get('/inbox').expect(200)).body.items;
}

/** A notice of a reservation on 12 May 2027 at 19:00 in Amsterdam. */
export async function createNotice(server: TestServer, player: TestPlayer): Promise<void> {
  const location = await createLocation(server, {name: 'Boulesclub De Amstel', isClub: true});
  await createClub(server, {locationId: location.id});
  await server.database.transaction(async transaction => {
    const reservation = {
      courtId: getFirstRow(location.courts).id,
      userId: player.id,
      start: new Date('2027-05-12T17:00:00Z'),
      end: new Date('2027-05-12T18:00:00Z'),
      status: 'cancelled' as const,
      cancellationReason: 'Club championship',
      createdAt: server.clock.now(),
    };
    const {id} = getFirstRow(
      await transaction.insert(reservations).values(reservation).returning(),
    );
    await createReservationNotice(server.context, transaction, {
      userId: player.id,
      reservationId: id,
    });
  });
}
