import fc from 'fast-check';

const SEED = 13;
const RANDOM_RUN_COUNT = 4;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

type FieldPath = string[];

const WRONG_TYPES = [undefined, null, true, -1, 'text', [], {toString: null}];

const UNSAFE_TEXTS = [
  '',
  '\u0000',
  'a\u0000b',
  'a\ud800b',
  '%E0%A4%A',
  '%ED%A0%80',
  'x'.repeat(3000),
];

const FREE_TEXTS = [
  '%_\\',
  '<b>\'"{$1}',
  'a\r\nb',
  '\u0301\u0301',
  'ﷺ㎯😀'.repeat(9),
  'constructor',
];

const NUMBERS = [0, 0.5, 5e-324, 90, -90, 180, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308, -1e308];

const DATES = ['0000-01-01', '0001-01-01', '1969-12-31', '2027-02-29', '2099-12-31', '9999-12-31'];

const TIMESTAMPS = [
  ...DATES.map(date => `${date}T23:59:59.999Z`),
  '2027-05-12T23:59:60Z',
  '2027-05-12T18:00:00.123456789012Z',
  '+275760-09-13T00:00:00.000Z',
];

const CURSORS = [
  '_',
  '1_x',
  ...['-1', 'NaN', '9'.repeat(13), '9'.repeat(17)].map(time => `${time}_${UNKNOWN_ID}`),
];

const timestampArbitrary = fc.date({noInvalidDate: true}).map(date => date.toISOString());

/** The first entry whose pattern matches a valid string gives the values that replace it. */
const STRING_FORMATS: [RegExp, unknown[], fc.Arbitrary<unknown>][] = [
  [/^[\da-f-]{36}$/, [UNKNOWN_ID, 'ffffffff-ffff-ffff-ffff-ffffffffffff'], fc.uuid()],
  [/^\d+_[\da-f-]{36}$/, CURSORS, fc.maxSafeInteger().map(time => `${time}_${UNKNOWN_ID}`)],
  [/^\d{4}-\d\d-\d\dT/, TIMESTAMPS, timestampArbitrary],
  [/^\d{4}-\d\d-\d\d$/, DATES, timestampArbitrary.map(text => text.slice(0, 10))],
  [/^\d\d:\d\d$/, ['00:00', '24:00', '24:01', '23:60'], fc.stringMatching(/^[0-2]\d:\d\d$/)],
  [/@/, ['a@b', '.@-.--', 'a..b@example.com', 'a@example.com,b@example.com'], fc.emailAddress()],
  [/^/, FREE_TEXTS, fc.string({unit: 'binary', maxLength: 40})],
];

/** Boundary values that always run, and an arbitrary for further ones. */
function selectReplacements(validValue: unknown): [unknown[], fc.Arbitrary<unknown>] {
  if (typeof validValue === 'string') {
    const [, values, arbitrary] = STRING_FORMATS.find(([pattern]) => pattern.test(validValue));
    return [[...UNSAFE_TEXTS, ...values], arbitrary];
  }
  if (typeof validValue === 'number') {
    return [[...NUMBERS, 'NaN', 'Infinity', '1e999', [1, 2]], fc.oneof(fc.integer(), fc.double())];
  }
  if (Array.isArray(validValue)) {
    const longArrays = [2, 101, 5000].map(length => Array(length).fill(validValue[0]));
    return [longArrays, fc.array(fc.uuid(), {minLength: 51, maxLength: 200})];
  }
  return [[{}, false], fc.jsonValue({maxDepth: 2})];
}

/** Every nested field with its value. Of an array, only the first element is visited. */
function listFields(value: unknown, path: FieldPath): [FieldPath, unknown][] {
  const children = Array.isArray(value) ? value.slice(0, 1) : value;
  const entries = typeof children === 'object' && children ? Object.entries(children) : [];
  return entries.flatMap(([name, child]): [FieldPath, unknown][] => [
    [[...path, name], child],
    ...listFields(child, [...path, name]),
  ]);
}

function replaceField<Value>(
  value: Value,
  [name, ...rest]: FieldPath,
  replacement: unknown,
): Value {
  const child = rest.length === 0 ? replacement : replaceField(value[name], rest, replacement);
  return Object.assign(structuredClone(value), {[name]: child});
}

/** Calls `check` with copies of `sample` in which one field, within one of `partNames`, is replaced. */
export async function checkMutations<Sample>(
  sample: Sample,
  partNames: (keyof Sample & string)[],
  check: (mutation: Sample) => Promise<void>,
): Promise<void> {
  const fields = partNames.flatMap(name => listFields(sample[name], [name]));
  for (const [index, [path, validValue]] of fields.entries()) {
    const [values, arbitrary] = selectReplacements(validValue);
    const fieldName = path.join('.');
    const examples = [...WRONG_TYPES, ...values].map((value): [string, unknown] => [
      fieldName,
      value,
    ]);
    await fc.assert(
      fc.asyncProperty(fc.constant(fieldName), arbitrary, (_, value) =>
        check(replaceField(sample, path, value)),
      ),
      {
        seed: SEED + index,
        examples,
        numRuns: examples.length + RANDOM_RUN_COUNT,
        endOnFailure: true,
      },
    );
  }
}
