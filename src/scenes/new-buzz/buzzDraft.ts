import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';
import type {Schemas} from 'data/api';
import type {Group} from 'data/queries/groups';
import type {SocialParamList} from 'navigation/features/social';

/** The players and groups that can be chosen, without the sender. */
export interface Contacts {
  players: Schemas['PlayerReference'][];
  groups: {id: string; name: string; memberIds: string[]}[];
}

export interface BuzzDraft {
  recipientIds: string[];
  /** The group that was chosen last. */
  groupId: string | null;
  location: {id: string; name: string} | null;
  /** In epoch milliseconds. */
  proposedAt: number | null;
  message: string;
}

export function createContacts(
  userId: string,
  friends: Schemas['PlayerReference'][],
  groups: Group[],
): Contacts {
  const playersById = new Map(
    [...friends, ...groups.flatMap(group => group.members)].map(player => [player.id, player]),
  );
  playersById.delete(userId);
  return {
    players: [...playersById.values()],
    groups: groups
      .map(({id, name, members}) => ({
        id,
        name,
        memberIds: members.map(member => member.id).filter(memberId => memberId !== userId),
      }))
      .filter(group => group.memberIds.length > 0),
  };
}

export function includesAll(ids: string[], requiredIds: string[]): boolean {
  return requiredIds.every(id => ids.includes(id));
}

/** A chosen player can stop being a contact while the form is open, and then has no row to deselect. */
export function retainContactIds(ids: (string | undefined)[], contacts: Contacts): string[] {
  return contacts.players.map(({id}) => id).filter(id => ids.includes(id));
}

/** `day` at the clock time of `time`. */
export function combineDayAndTime(day: Date | number, time: Date): number {
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  }).getTime();
}

/** The clock time of `time` today, or tomorrow when that has passed. */
export function getNextOccurrence(time: Date, now: number): number {
  const today = combineDayAndTime(now, time);
  const currentMinute = combineDayAndTime(now, new Date(now));
  return today >= currentMinute ? today : addDays(today, 1).getTime();
}

/** A repeated Buzz goes to its group's current members, or to those of its recipients who are still contacts. */
export function createDraft(
  {
    repeatedBuzz,
    groupId = repeatedBuzz?.group?.id,
    recipientId,
  }: NonNullable<SocialParamList['NewBuzz']>,
  contacts: Contacts,
  now: number,
): BuzzDraft {
  const group = contacts.groups.find(({id}) => id === groupId);
  const requestedIds = group?.memberIds ??
    repeatedBuzz?.recipients.map(({id}) => id) ?? [recipientId];
  const previousTime = repeatedBuzz?.proposedAt ? new Date(repeatedBuzz.proposedAt) : undefined;
  return {
    recipientIds: retainContactIds(requestedIds, contacts),
    groupId: group?.id ?? null,
    location: repeatedBuzz?.location ?? null,
    proposedAt: previousTime
      ? Math.max(previousTime.getTime(), getNextOccurrence(previousTime, now))
      : null,
    message: repeatedBuzz?.message ?? '',
  };
}

/** Omits the group when one of its members was deselected, since the server adds all of them. */
export function createRequestBody(
  {recipientIds, groupId, location, proposedAt, message}: BuzzDraft,
  contacts: Contacts,
): Schemas['NewBuzz'] {
  const group = contacts.groups.find(
    ({id, memberIds}) => id === groupId && includesAll(recipientIds, memberIds),
  );
  return {
    recipientIds: retainContactIds(recipientIds, contacts),
    groupId: group?.id,
    locationId: location?.id,
    proposedAt: proposedAt === null ? undefined : new Date(proposedAt).toISOString(),
    message,
  };
}
