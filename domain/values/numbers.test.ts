import { DOSE_RANGE_G } from '../limits';
import { formatInteger, parseDecimal, stepDecimal } from './numbers';

test.each([
  ['18.5', 18.5],
  ['18,5', 18.5],
  [' 18 ', 18],
  ['18.', 18],
  [',5', 0.5],
])('parseDecimal reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', '1e2', '0x10', '1,2,3', 'Infinity', '18 5'])(
  'parseDecimal refuses %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('three 0.1 steps from 18 give exactly 18.3', () => {
  const actual = [0.1, 0.1, 0.1].reduce(
    (doseG, deltaG) => stepDecimal(doseG, deltaG, DOSE_RANGE_G),
    18,
  );

  expect(actual).toBe(18.3);
});

test('a step stops at the end of the range', () => {
  expect(stepDecimal(1, -0.1, DOSE_RANGE_G)).toBe(1);
});

test('formatInteger groups thousands', () => {
  expect([999, 1204, 1_000_000].map(formatInteger)).toEqual(['999', '1,204', '1,000,000']);
});
