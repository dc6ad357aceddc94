import { buildBag, buildBrew } from '../../dev/testing/builders';
import type { BagRecord } from '../records';
import { buildWeightCorrection, sortByRecentUse, summarizeBags } from './bagInventory';

function summarizeBag(bag: BagRecord, dosesG: (number | null)[]) {
  const [summary] = summarizeBags(
    [bag],
    dosesG.map(doseG => buildBrew({ doseG })),
  );
  if (summary === undefined) {
    throw new Error('summarizeBags returned no summary for the bag');
  }
  return summary;
}

test('a 250 g bag, an 18 g brew, a correction to 100 g and another 18 g brew leave 82 g', () => {
  const bag = buildBag({ weightG: 250 });

  const correction = buildWeightCorrection(summarizeBag(bag, [18]), 100);

  expect(summarizeBag({ ...bag, ...correction }, [18, 18]).remaining?.weightG).toBe(82);
});

test('a second correction replaces the first', () => {
  const summary = summarizeBag(buildBag({ weightG: 250, weightAdjustmentG: -132 }), [18]);

  expect(buildWeightCorrection(summary, 200)).toEqual({ weightG: 250, weightAdjustmentG: -32 });
});

test('correcting a bag without a weight gives it one', () => {
  expect(buildWeightCorrection(summarizeBag(buildBag(), [18]), 100)).toEqual({
    weightG: 118,
    weightAdjustmentG: 0,
  });
});

test('cups are counted at the latest recorded dose', () => {
  const { remaining } = summarizeBag(buildBag({ weightG: 100 }), [null, 20, 15]);

  expect(remaining).toEqual({ weightG: 65, fraction: 0.65, cupCount: 3 });
});

test('the remaining weight is never negative', () => {
  expect(summarizeBag(buildBag({ weightG: 30 }), [18, 18]).remaining?.weightG).toBe(0);
});

test('a bag without a weight has no remaining amount', () => {
  expect(summarizeBag(buildBag(), [18]).remaining).toBeNull();
});

test("another bag's brews do not count", () => {
  expect(summarizeBag(buildBag({ id: 'other', weightG: 250 }), [18]).remaining?.weightG).toBe(250);
});

test('bags are ordered by their last brew, or by their last edit when they have none', () => {
  const bags = [
    buildBag({ id: 'oldest', updatedAt: '2026-03-09T08:00:00.000Z' }),
    buildBag({ id: 'unused', updatedAt: '2026-03-02T08:00:00.000Z' }),
    buildBag({ id: 'newest' }),
  ];
  const brews = [
    buildBrew({ bagId: 'newest', brewedAt: '2026-03-03T08:00:00.000Z' }),
    buildBrew({ bagId: 'oldest', brewedAt: '2026-03-01T08:00:00.000Z' }),
  ];

  const summaries = sortByRecentUse(summarizeBags(bags, brews));

  expect(summaries.map(({ bag }) => bag.id)).toEqual(['newest', 'unused', 'oldest']);
});
