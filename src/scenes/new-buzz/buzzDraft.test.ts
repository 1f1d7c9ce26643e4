import {colleagues, createPlayer, createSentBuzz, joris, maud} from '../../../test/fixtures/social';
import {sanne} from '../../../test/fixtures/user';
import {createContacts, createDraft, getNextOccurrence} from './buzzDraft';

const contacts = createContacts(sanne.id, [joris], [colleagues]);
const now = new Date(2027, 4, 12, 12, 0, 30).getTime();

test('contacts are friends and group members, once each and without the player', () => {
  expect(contacts.players.map(({id}) => id)).toEqual([joris.id, maud.id]);
});

test.each([
  [new Date(2027, 0, 1, 17, 30), new Date(2027, 4, 12, 17, 30)],
  [new Date(2027, 0, 1, 12, 0), new Date(2027, 4, 12, 12, 0)],
  [new Date(2027, 0, 1, 9, 0), new Date(2027, 4, 13, 9, 0)],
])('the next occurrence of the clock time of %s is %s', (time, expected) => {
  expect(getNextOccurrence(time, now)).toBe(expected.getTime());
});

test('a repeated Buzz moves a past time to its next occurrence', () => {
  const repeatedBuzz = createSentBuzz({proposedAt: new Date(2027, 4, 5, 17, 30).toISOString()});
  expect(createDraft({repeatedBuzz}, contacts, now).proposedAt).toBe(
    new Date(2027, 4, 12, 17, 30).getTime(),
  );
});

test("a repeated Buzz goes to its group's current members", () => {
  const repeatedBuzz = createSentBuzz({group: colleagues});
  expect(createDraft({repeatedBuzz}, contacts, now).recipientIds).toEqual([joris.id, maud.id]);
});

test('a repeated Buzz omits a former friend', () => {
  const repeatedBuzz = createSentBuzz({
    recipients: [joris, createPlayer('Luc Lambert')].map(player => ({...player, reply: null})),
  });
  expect(createDraft({repeatedBuzz}, contacts, now).recipientIds).toEqual([joris.id]);
});
