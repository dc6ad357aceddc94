import { buildBag, buildBrew } from '../../dev/testing/builders';
import { computeInsights, getDayKey, getPeriod } from './insights';

function buildRatedBrews(bagId: string, ratings: (number | null)[]) {
  return ratings.map(rating => buildBrew({ bagId, rating }));
}

function buildBrewsAt(localTimes: string[]) {
  return localTimes.map(time => buildBrew({ brewedAt: new Date(time).toISOString() }));
}

test('a month runs from its first to its last local moment', () => {
  const brews = buildBrewsAt([
    '2026-02-28T23:59',
    '2026-03-01T00:00',
    '2026-03-31T23:59',
    '2026-04-01T00:00',
  ]);

  const insights = computeInsights(brews, [], getPeriod('month', new Date(2026, 3, 15), -1));

  expect(insights.brewCount).toBe(2);
});

test('brews are counted on their local day', () => {
  const brews = buildBrewsAt(['2026-03-10T00:10', '2026-03-10T23:50']);

  const { brewCountsByDay } = computeInsights(brews, [], null);

  expect([...brewCountsByDay]).toEqual([[getDayKey(new Date(2026, 2, 10)), 2]]);
});

test('two bags of one coffee count as one coffee', () => {
  const bags = [buildBag({ id: 'first' }), buildBag({ id: 'second' })];
  const brews = bags.map(bag => buildBrew({ bagId: bag.id }));

  expect(computeInsights(brews, bags, null).coffeeCount).toBe(1);
});

test('the total dose skips brews without one', () => {
  const brews = [buildBrew({ doseG: 18.5 }), buildBrew({ doseG: null }), buildBrew({ doseG: 15 })];

  expect(computeInsights(brews, [], null).totalDoseG).toBe(33.5);
});

test('averages skip unrated brews', () => {
  const bag = buildBag({ originCountry: 'Kenya' });

  const { origins } = computeInsights(buildRatedBrews(bag.id, [4, 5, null]), [bag], null);

  expect(origins).toEqual([{ name: 'Kenya', averageRating: 4.5 }]);
});

test('a single rating is not ranked', () => {
  const bag = buildBag();

  expect(computeInsights(buildRatedBrews(bag.id, [5]), [bag], null).origins).toEqual([]);
});

test('a blend counts toward each of its countries', () => {
  const bag = buildBag({ originCountry: 'Brazil, Colombia' });

  const { origins } = computeInsights(buildRatedBrews(bag.id, [4, 4]), [bag], null);

  expect(origins.map(origin => origin.name)).toEqual(['Brazil', 'Colombia']);
});

test('roasters are ranked by average rating', () => {
  const bags = [
    buildBag({ id: 'low', roasterName: 'Low' }),
    buildBag({ id: 'high', roasterName: 'High' }),
  ];
  const brews = [...buildRatedBrews('low', [3, 3, 3]), ...buildRatedBrews('high', [4, 5])];

  const { roasters } = computeInsights(brews, bags, null);

  expect(roasters.map(roaster => roaster.name)).toEqual(['High', 'Low']);
});

test('flavours that differ in letter case are counted together', () => {
  const brews = [buildBrew({ tags: ['Lime', 'Cocoa'] }), buildBrew({ tags: ['cocoa'] })];

  expect(computeInsights(brews, [], null).flavours).toEqual([
    { name: 'Cocoa', count: 2 },
    { name: 'Lime', count: 1 },
  ]);
});
