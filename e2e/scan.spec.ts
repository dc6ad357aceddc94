import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { createTestUser } from './support/accounts';
import { goOffline, goOnline } from './support/device';
import { test } from './support/fixtures';
import { createBag } from './support/records';

const RECOGNITION_TIMEOUT_MS = 20_000;

async function scanSampleBag(page: Page) {
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('heading', { name: 'Check the details' })).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MS,
  });
}

test('Acceptance check 2: Scan a bag', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp({ user, cameraPermission: 'granted' });

  await scanSampleBag(page);
  await expect(page.getByRole('textbox', { name: 'Roaster' })).toHaveValue(/^Small Hours/);
  await expect(page.getByRole('textbox', { name: 'Bean name' })).toHaveValue('Gatomboya AA');
  await expect(page.getByRole('textbox', { name: 'Country' })).toHaveValue('Kenya');
  await page.getByRole('button', { name: 'Save and log a brew' }).click();

  await expect(page.getByRole('heading', { name: 'New brew' })).toBeVisible();
  await expect
    .poll(async () => (await user.api.syncLogbook({})).bags)
    .toMatchObject([{ beanName: 'Gatomboya AA', coffeeId: expect.any(String) }]);
});

test('Acceptance check 3: Camera denied', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), cameraPermission: 'denied' });

  await page.getByRole('button', { name: 'Scan', exact: true }).click();

  await expect(page.getByText('The camera reads the roaster, name and origin')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enter it manually' })).toBeVisible();
});

test('a saved barcode supplies the names of the next scan', async ({ openApp }) => {
  const user = await createTestUser();
  const bag = await createBag(user, { barcode: '036000291452' });
  const page = await openApp({ user, cameraPermission: 'granted', cameraBarcode: '0036000291452' });

  await scanSampleBag(page);

  await expect(page.getByRole('textbox', { name: 'Roaster' })).toHaveValue(bag.roasterName);
});

test('the photo of a bag scanned offline is uploaded after reconnecting', async ({ openApp }) => {
  const user = await createTestUser();
  // The camera stand-in cannot fetch its image while offline.
  const imageBase64 = await readFile('dev/public/bags/gatomboya.jpg', 'base64');
  const cameraImageUri = `data:image/jpeg;base64,${imageBase64}`;
  const page = await openApp({ user, cameraPermission: 'granted', cameraImageUri });
  await expect(page.getByText('No brews yet')).toBeVisible();
  await goOffline(page);
  await scanSampleBag(page);
  await page.getByRole('textbox', { name: 'Roaster' }).fill('Northlight');
  await page.getByRole('textbox', { name: 'Bean name' }).fill('El Mirador');
  await page.getByRole('button', { name: 'Save and log a brew' }).click();

  await goOnline(page);

  await expect
    .poll(async () => (await user.api.syncLogbook({})).bags)
    .toMatchObject([{ beanName: 'El Mirador', photoKey: expect.any(String) }]);
});
