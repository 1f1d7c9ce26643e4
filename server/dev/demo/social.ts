import {addHours} from 'date-fns/addHours';
import {startOfHour} from 'date-fns/startOfHour';
import {subHours} from 'date-fns/subHours';
import {subMinutes} from 'date-fns/subMinutes';
import type {Context} from '../../src/context.ts';
import {insertBuzz, updateRecipient} from '../../src/modules/buzzes/queries.ts';
import type {Reply} from '../../src/modules/buzzes/schemas.ts';
import type {buzzes} from '../../src/modules/buzzes/tables.ts';
import {addFriend} from '../../src/modules/friends/service.ts';
import {createGroup} from '../../src/modules/groups/service.ts';
import type {DemoData} from './demoData.ts';

/** Writes the rows directly, so that the Buzz can be backdated and queues no mail. */
async function insertDemoBuzz(
  {database}: Context,
  buzz: typeof buzzes.$inferInsert,
  repliesByUserId: Record<string, Reply | null>,
): Promise<void> {
  const buzzId = await insertBuzz(database, buzz, Object.keys(repliesByUserId));
  for (const [userId, reply] of Object.entries(repliesByUserId)) {
    await updateRecipient(database, buzzId, userId, {reply, readAt: reply && buzz.createdAt});
  }
}

export async function insertDemoSocial(
  context: Context,
  {players, locations}: DemoData,
): Promise<void> {
  const {sanne, anouk, joris, maud, luc, fatima} = players;
  const now = context.clock.now();
  for (const [requester, addressee] of [
    [sanne, anouk],
    [sanne, joris],
    [sanne, maud],
    [sanne, luc],
    [joris, anouk],
  ] as const) {
    await addFriend(context, requester.id, addressee.id);
    await addFriend(context, addressee.id, requester.id);
  }
  await addFriend(context, fatima.id, sanne.id);
  const group = await createGroup(
    context,
    sanne.id,
    {name: 'Colleagues', memberIds: [anouk.id, maud.id, luc.id]},
    undefined,
  );

  await insertDemoBuzz(
    context,
    {
      senderId: joris.id,
      locationId: locations.sarphatipark.id,
      proposedAt: startOfHour(addHours(now, 3)),
      message: "Sun's out. Doublette after work?",
      createdAt: subMinutes(now, 4),
    },
    {[sanne.id]: null, [anouk.id]: null},
  );
  await insertDemoBuzz(
    context,
    {senderId: sanne.id, groupId: group.id, message: 'Lunch game?', createdAt: subHours(now, 2)},
    {[anouk.id]: 'join', [maud.id]: 'join', [luc.id]: 'cant'},
  );
  await insertDemoBuzz(
    context,
    {
      senderId: anouk.id,
      locationId: locations.museumplein.id,
      proposedAt: startOfHour(subHours(now, 70)),
      message: 'I want a rematch!',
      createdAt: subHours(now, 74),
    },
    {[sanne.id]: 'join'},
  );
}
