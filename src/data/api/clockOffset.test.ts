import {calculateClockOffsetMs} from './clockOffset';

const DATE_HEADER = 'Mon, 10 May 2027 12:00:00 GMT';
const SERVER_TIME = Date.UTC(2027, 4, 10, 12);

test('a phone that runs a minute ahead has a negative offset', () => {
  const phoneTime = SERVER_TIME + 60_000;
  expect(calculateClockOffsetMs(DATE_HEADER, phoneTime - 100, phoneTime)).toBe(-60_000);
});

test("a difference within the header's precision is no offset", () => {
  expect(calculateClockOffsetMs(DATE_HEADER, SERVER_TIME + 800, SERVER_TIME + 900)).toBe(0);
});

test('a response that was handled late gives no measurement', () => {
  expect(calculateClockOffsetMs(DATE_HEADER, SERVER_TIME, SERVER_TIME + 60_000)).toBeUndefined();
});

test('a response without the header gives no measurement', () => {
  expect(calculateClockOffsetMs(undefined, SERVER_TIME, SERVER_TIME)).toBeUndefined();
});
