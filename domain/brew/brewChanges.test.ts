import { buildBrew } from '../../dev/testing/builders';
import { findPreviousBrew, listBrewChanges } from './brewChanges';

test('the previous brew is the next older one of the same bag and method', () => {
  const brew = buildBrew({ brewedAt: '2026-03-05T08:00:00.000Z' });
  const expected = buildBrew({ brewedAt: '2026-03-02T08:00:00.000Z' });
  const brews = [
    buildBrew({ brewedAt: '2026-03-06T08:00:00.000Z' }),
    brew,
    buildBrew({ brewedAt: '2026-03-04T08:00:00.000Z', bagId: 'other' }),
    buildBrew({ brewedAt: '2026-03-03T08:00:00.000Z', method: 'moka' }),
    expected,
    buildBrew({ brewedAt: '2026-03-01T08:00:00.000Z' }),
  ];

  expect(findPreviousBrew(brews, brew)).toBe(expected);
});

test.each([
  [{ doseG: 18 }, { doseG: 18.3 }, '+0.3 g dose'],
  [{ waterG: 280 }, { waterG: 270 }, '−10 g water'],
  [{ grind: '22 clicks' }, { grind: '20 clicks' }, 'Grind 22 → 20 clicks'],
  [{ grind: '22 clicks' }, { grind: 'fine' }, 'Grind 22 clicks → fine'],
  [{ tempC: 92 }, { tempC: 94 }, '+2 °C'],
  [{ timeSec: 170 }, { timeSec: 185 }, '+15 s'],
  [{ rating: 4 }, { rating: 3.5 }, '−0.5 stars'],
])('%j followed by %j reads %j', (previousFields, fields, label) => {
  expect(listBrewChanges(buildBrew(fields), buildBrew(previousFields))).toEqual([
    { label, isImprovement: false },
  ]);
});

test('a higher rating is an improvement', () => {
  expect(listBrewChanges(buildBrew({ rating: 4.5 }), buildBrew({ rating: 3.5 }))).toEqual([
    { label: '+1 star', isImprovement: true },
  ]);
});

test('a field that either brew leaves empty is not a change', () => {
  expect(listBrewChanges(buildBrew({ grind: '20' }), buildBrew({ tempC: 94 }))).toEqual([]);
});
