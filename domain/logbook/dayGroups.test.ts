import { buildBrew } from '../../dev/testing/builders';
import { getDayHeading } from './dayGroups';

const today = new Date(2026, 2, 11);

function buildBrewAt(localTime: string) {
  return buildBrew({ brewedAt: new Date(localTime).toISOString() });
}

test.each([
  ['2026-03-11T23:59', 'Today'],
  ['2026-03-10T00:00', 'Yesterday'],
  ['2026-03-05T09:00', 'Thursday'],
  ['2026-03-04T09:00', 'Wed 4 Mar'],
  ['2025-12-28T09:00', '28 Dec 2025'],
])('a first row brewed at %s is headed %j', (localTime, expected) => {
  expect(getDayHeading(buildBrewAt(localTime), undefined, today)).toBe(expected);
});

test('a second row of the same day has no heading', () => {
  expect(
    getDayHeading(buildBrewAt('2026-03-11T00:00'), buildBrewAt('2026-03-11T23:59'), today),
  ).toBeNull();
});

test('a new group starts at local midnight', () => {
  expect(
    getDayHeading(buildBrewAt('2026-03-10T23:59'), buildBrewAt('2026-03-11T00:00'), today),
  ).toBe('Yesterday');
});
