import { expect, type Page } from '@playwright/test';
import type { Bag, Brew } from '../services/api/generated';
import { createTestUser, type TestUser } from './support/accounts';
import { test } from './support/fixtures';
import { createBag, createBrew } from './support/records';
import { openSettings } from './support/screens';

const PHOTO_PATH = 'dev/public/bags/gatomboya.jpg';

async function exportLogbook(page: Page) {
  await openSettings(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  return (await download).path();
}

async function importLogbook(page: Page, filePath: string) {
  await openSettings(page);
  await page.getByRole('button', { name: 'Import a logbook' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(filePath);
  await page.getByRole('button', { name: /^Import \d+ brews$/ }).click();
  await expect(page.getByText('Synced to your account')).toBeVisible();
}

/** Creates one bag and brew with every field set, and one of each with only the required fields. */
async function createLogbook(user: TestUser) {
  const { key: photoKey } = await user.api.uploadPhoto(PHOTO_PATH);
  const fullBag = await createBag(user, {
    beanName: 'La Peña "Lot 7" ☕',
    originCountry: 'Perú, Colombia',
    originRegion: 'Cajamarca',
    process: 'honey',
    roastLevel: 'light',
    barcode: '0012345678905',
    roastDate: '2026-03-01',
    weightG: 340.2,
    weightAdjustmentG: -12.5,
    finishedAt: '2026-03-28T09:30:00.250Z',
    photoKey,
  });
  const minimalBag = await createBag(user);
  const fullBrew = await createBrew(user, fullBag, {
    method: 'espresso',
    doseG: 18.25,
    waterG: 36.5,
    grind: '0',
    tempC: 0,
    timeSec: 0,
    rating: 4.5,
    tags: ['Crème brûlée', 'Peach'],
    notes: 'Syrupy 🍑\n\n<b>Long</b> finish',
    visibility: 'public',
    photoKey,
  });
  const minimalBrew = await createBrew(user, minimalBag, { doseG: null, waterG: null });
  return { bags: [fullBag, minimalBag], brews: [fullBrew, minimalBrew] };
}

function indexById(records: (Bag | Brew)[], overrides: Partial<Brew> = {}) {
  return Object.fromEntries(
    records.map(({ version: _version, updatedAt: _updatedAt, ...record }) => [
      record.id,
      { ...record, ...overrides },
    ]),
  );
}

test('an export imported into a new account keeps every field except photos and visibility', async ({
  openApp,
}) => {
  const [exporter, importer] = await Promise.all([createTestUser(), createTestUser()]);
  const expected = await createLogbook(exporter);
  await importer.api.request('PATCH', '/me', { defaultVisibility: 'public' });

  const filePath = await exportLogbook(await openApp({ user: exporter }));
  const contextOptions = { timezoneId: 'America/Los_Angeles' };
  await importLogbook(await openApp({ user: importer, contextOptions }), filePath);

  const actual = await importer.api.syncLogbook();
  expect(indexById(actual.bags)).toEqual(indexById(expected.bags, { photoKey: null }));
  expect(indexById(actual.brews)).toEqual(
    indexById(expected.brews, { photoKey: null, visibility: 'private' }),
  );
});
