import { formatRelativeTime } from './relativeTime';

test.each([
  ['2026-03-10T12:05:00', 'now'],
  ['2026-03-10T11:59:01', 'now'],
  ['2026-03-10T11:59:00', '1 min'],
  ['2026-03-10T11:00:01', '59 min'],
  ['2026-03-10T11:00:00', '1 h'],
  ['2026-03-09T12:00:01', '23 h'],
  ['2026-03-09T12:00:00', '1 d'],
  ['2026-03-03T10:00:00', '3 Mar'],
  ['2025-12-28T12:00:00', '28 Dec'],
  ['2025-03-09T12:00:00', '9 Mar 2025'],
])('formats %s as "%s" at noon on 10 March 2026', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date('2026-03-10T12:00:00'))).toBe(expected);
});
