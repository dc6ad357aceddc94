import {
  buildBackup,
  buildBackupBrew,
  buildBackupBrews,
} from '../../dev/testing/beanconquerorBackup';
import { buildBagFields, buildBrewFields } from '../../dev/testing/builders';
import { planImport } from '../../dev/testing/planImport';

const BAG = buildBagFields({
  originRegion: 'Guji',
  process: 'natural',
  roastLevel: 'light',
  barcode: '0012345678905',
  roastDate: '2026-03-01',
  weightG: 250,
  weightAdjustmentG: -12.5,
  finishedAt: '2026-03-20T08:00:00.000Z',
});
const BREW = buildBrewFields({
  doseG: 18.5,
  grind: '0',
  tempC: 0,
  timeSec: 0,
  rating: 0.5,
  tags: ['Peach', 'Crème brûlée'],
  notes: 'Juicy\n\nLong finish',
});
const EXPORT = { formatVersion: 1, bags: [BAG], brews: [BREW] };

describe('a Peaberry export', () => {
  test('keeps the ids and every field except photos and visibility', () => {
    const plan = planImport({
      ...EXPORT,
      bags: [{ ...BAG, photoKey: 'bag-key' }],
      brews: [{ ...BREW, photoKey: 'brew-key', visibility: 'public' }],
    });

    expect([plan.bags, plan.brews, plan.warnings]).toEqual([[BAG], [BREW], []]);
  });

  test('skips and counts the records that exist', () => {
    const plan = planImport(EXPORT, { existing: new Set([BAG.id, BREW.id]) });

    expect(plan).toMatchObject({ bags: [], brews: [], existingBrewCount: 1, skippedBagCount: 1 });
  });

  test('skips and counts the records that were deleted', () => {
    const plan = planImport(EXPORT, { deleted: new Set([BAG.id, BREW.id]) });

    expect(plan).toMatchObject({ bags: [], brews: [], deletedBrewCount: 1, skippedBagCount: 1 });
  });

  test('brings back a deleted bag for a new brew', () => {
    expect(planImport(EXPORT, { deleted: new Set([BAG.id]) }).bags).toEqual([BAG]);
  });

  test('rebuilds a missing bag from the names on its brew', () => {
    const names = { roasterName: 'Small Hours', beanName: 'Gatomboya' };

    const plan = planImport({ formatVersion: 1, brews: [{ ...BREW, ...names }] });

    expect(plan.bags).toMatchObject([{ id: BAG.id, ...names }]);
  });

  test('moves an unknown method to the notes', () => {
    const plan = planImport({ ...EXPORT, brews: [{ ...BREW, method: 'siphon', notes: null }] });

    expect(plan.brews).toMatchObject([{ method: 'other', notes: 'Method: siphon' }]);
  });
});

describe('a Beanconqueror backup', () => {
  test('adds nothing and repeats no warning the second time', () => {
    const backup = buildBackup({ BREWS: [buildBackupBrew({ rating: 73 })] });
    const { bags, brews } = planImport(backup);

    const plan = planImport(backup, { existing: new Set([...bags, ...brews].map(({ id }) => id)) });

    expect(plan).toMatchObject({ bags: [], brews: [], warnings: [] });
  });

  test('gets other ids in another account', () => {
    const plan = planImport(buildBackup(), { userId: '00000000-0000-4000-8000-0000000000a2' });

    expect(plan.brews[0]?.id).not.toBe(planImport(buildBackup()).brews[0]?.id);
  });

  test('merges repeated rows, and keeps different brews of the same second', () => {
    const plan = planImport(
      buildBackup({ BREWS: [...buildBackupBrews(2), ...buildBackupBrews(2)] }),
    );

    expect(plan.brews).toHaveLength(2);
  });

  test('keeps a brew without any key, and dates it with the oldest brew', () => {
    const plan = planImport(buildBackup({ BREWS: [buildBackupBrew(), {}] }));

    expect(plan.brews.map(brew => brew.brewedAt)).toEqual([
      '2024-01-20T08:00:00.000Z',
      '2024-01-20T08:00:00.000Z',
    ]);
  });
});
