import { brewFormSchema, formatFormRatio, type BrewFormValues } from './brewForm';
import { buildInitialValues } from './brewFormDefaults';

function parseForm(values: Partial<BrewFormValues>) {
  return brewFormSchema.safeParse({ ...buildInitialValues({ kind: 'new' }, [], []), ...values });
}

test.each([
  ['doseG', '1', 1],
  ['doseG', '100', 100],
  ['doseG', ' 18,5 ', 18.5],
  ['doseG', '', null],
  ['waterG', '2000', 2000],
  ['tempC', '0', 0],
  ['timeSec', '24 h', 86_400],
  ['timeSec', '', null],
  ['rating', '0,5', 0.5],
  ['rating', '', null],
  ['grind', ' 22 clicks ', '22 clicks'],
  ['notes', '  ', null],
])('%s %j is saved as %p', (field, text, expected) => {
  expect(parseForm({ [field]: text }).data).toMatchObject({ [field]: expected });
});

test.each([
  ['doseG', '0', 'Enter 1 to 100 g.'],
  ['doseG', '100.1', 'Enter 1 to 100 g.'],
  ['doseG', 'a scoop', 'Enter a number.'],
  ['waterG', '2001', 'Enter 1 to 2000 g.'],
  ['waterG', '1,000', 'Use up to two decimals and no thousands separator.'],
  ['tempC', '-1', 'Enter 0 to 100 °C.'],
  ['tempC', '93.5', 'Use whole degrees.'],
  ['timeSec', '86401', 'Enter up to 24 h.'],
  ['timeSec', '3.5', 'Enter a time like 3:05 or 28 s.'],
  ['rating', '5.5', 'Enter 0.5 to 5 stars.'],
  ['rating', '4.2', 'Use whole or half stars.'],
  ['grind', 'a'.repeat(41), 'Use up to 40 characters.'],
  ['brewedAt', '2999-01-01T00:00:00.000Z', "That time hasn't come yet."],
])('%s %j is refused with %j', (field, text, message) => {
  expect(parseForm({ [field]: text }).error?.issues[0]).toMatchObject({ path: [field], message });
});

test('notes may have 2,000 code points after trimming', () => {
  expect(parseForm({ notes: ` ${'🍒'.repeat(2000)} ` }).success).toBe(true);
});

test('notes of 2,001 characters are refused', () => {
  expect(parseForm({ notes: 'a'.repeat(2001) }).success).toBe(false);
});

test('an invalid weight has no live ratio', () => {
  expect(formatFormRatio({ doseG: '0.0001', waterG: '280' })).toBeNull();
});
