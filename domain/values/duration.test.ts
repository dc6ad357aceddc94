import fc from 'fast-check';
import { TIME_RANGE_SEC } from '../limits';
import { formatDuration, parseDuration } from './duration';

test.each([
  ['185', 185],
  ['3:05', 185],
  ['90:00', 5400],
  ['1:02:03', 3723],
  ['28s', 28],
  [' 3 Min  5 sec ', 185],
  ['12 hours', 43_200],
])('parseDuration reads %j as %d seconds', (text, expected) => {
  expect(parseDuration(text)).toBe(expected);
});

test.each(['', '3.5', '3:5', '3:75', '1:75:00', '-5', 'slow'])('parseDuration refuses %j', text => {
  expect(parseDuration(text)).toBeNull();
});

test.each([
  [28, '28 s'],
  [185, '3:05'],
  [3723, '1:02:03'],
  [43_200, '12 h'],
])('formatDuration writes %d seconds as %j', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test('every formatted brew time parses to the same value', () => {
  fc.assert(
    fc.property(fc.integer(TIME_RANGE_SEC), timeSec => {
      expect(parseDuration(formatDuration(timeSec))).toBe(timeSec);
    }),
  );
});
