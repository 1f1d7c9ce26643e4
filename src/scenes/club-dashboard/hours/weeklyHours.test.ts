import {addRange, findProblem, listRanges, replaceRanges, type TimeRange} from './weeklyHours';

const afternoon = {start: '13:00', end: '17:00'};
const createMondayHours = (ranges: TimeRange[]) =>
  replaceRanges({openingSlots: [], slotMinutes: 60}, [1], ranges);

test.each([
  [{start: '17:00', end: '24:00'}, undefined],
  [{start: '16:45', end: '20:00'}, 'overlap'],
  [{start: '20:00', end: '19:00'}, 'reversed'],
  [{start: '20:00', end: '20:45'}, 'tooShort'],
])('%j beside 13:00 to 17:00 has the problem %s', (range, expected) => {
  expect(findProblem(createMondayHours([afternoon, range]), 1)).toBe(expected);
});

test("copying replaces the target day's ranges", () => {
  const evening = {start: '19:00', end: '22:00'};
  expect(listRanges(replaceRanges(createMondayHours([afternoon]), [1, 2], [evening]), 1)).toEqual([
    {weekday: 1, ...evening},
  ]);
});

test('a range is added before the first when the evening is taken', () => {
  expect(addRange([{start: '13:00', end: '24:00'}])[0]).toEqual({start: '10:00', end: '12:00'});
});
