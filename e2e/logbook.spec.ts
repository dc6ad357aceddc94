import { expect, type Locator, type Page } from '@playwright/test';
import { createTestUser, type TestUser } from './support/accounts';
import { goOffline, goOnline } from './support/device';
import { test } from './support/fixtures';
import { createBag, createBrew } from './support/records';
import { getButton } from './support/screens';

async function createUserWithBrew(): Promise<TestUser> {
  const user = await createTestUser();
  const bag = await createBag(user, { beanName: 'Guji Hambela' });
  await createBrew(user, bag, { method: 'aeropress', doseG: 15, waterG: 220, rating: 4 });
  return user;
}

function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** The list recycles rows, so document order is not display order. */
function readTopRowText(rows: Locator): Promise<string | undefined> {
  return rows.evaluateAll(elements => {
    elements.sort(
      (left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y,
    );
    return elements[0]?.textContent;
  });
}

async function saveNewBrew(page: Page, doseG: string, waterG: string): Promise<void> {
  await getButton(page, 'Quick Log').waitFor();
  await getButton(page, 'New brew').click();
  await getField(page, 'Dose').fill(doseG);
  await getField(page, 'Water').fill(waterG);
  await getButton(page, 'Save brew').click();
  await getButton(page, 'Share to feed').waitFor();
}

test('Acceptance check 1: New account, empty logbook', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser() });

  await expect(page.getByText('No brews yet')).toBeVisible();
  await expect(getButton(page, 'Quick Log')).toBeVisible();
  await expect(getButton(page, 'Scan')).toBeVisible();
});

test('Acceptance check 4: Quick Log repeats the last brew and Undo removes it', async ({
  openApp,
}) => {
  const page = await openApp({ user: await createUserWithBrew() });
  const rows = page.getByTestId('brew-row');
  await getButton(page, 'Quick Log').waitFor();
  // With the clock paused, a slow machine cannot use up the Undo period.
  await page.clock.pauseAt(Date.now() + 60_000);

  await getButton(page, 'Quick Log').click();
  await expect(rows).toHaveCount(2);
  await expect.poll(() => readTopRowText(rows)).toMatch(/Guji Hambela.*AeroPress\s·\s15\sg.*Rate/);
  await page.clock.fastForward(4_900);
  await getButton(page, 'Undo').click();

  await expect(rows).toHaveCount(1);
  await expect(rows.getByRole('img', { name: '4 out of 5 stars' })).toBeVisible();
});

test('Acceptance check 7: Ratio', async ({ openApp }) => {
  const page = await openApp({ user: await createUserWithBrew() });

  await saveNewBrew(page, '18', '280');

  await expect(page.getByText('1:15.6', { exact: true })).toBeVisible();
});

for (const { field, text, message } of [
  { field: 'Rating out of 5', text: '5.5', message: 'Enter 0.5 to 5 stars.' },
  { field: 'Dose', text: '0', message: 'Enter 1 to 100 g.' },
]) {
  test(`Acceptance check 8: Validation refuses ${text} for ${field}`, async ({ openApp }) => {
    const page = await openApp({ user: await createUserWithBrew() });
    await getButton(page, 'Quick Log').waitFor();
    await getButton(page, 'New brew').click();
    await expect(getButton(page, 'Save brew')).toBeEnabled();

    await getField(page, field).fill(text);

    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(getButton(page, 'Save brew')).toBeDisabled();
  });
}

test('Acceptance check 9: Offline logging', async ({ openApp }) => {
  const user = await createUserWithBrew();
  const page = await openApp({ user });
  const newRow = page.getByTestId('brew-row').filter({ hasText: '18 g' });
  await getButton(page, 'Quick Log').waitFor();
  await goOffline(page);

  await saveNewBrew(page, '18', '280');
  await getButton(page, 'Back').click();
  await expect(newRow).toContainText('pending');
  await goOnline(page);

  await expect(newRow).not.toContainText('pending');
  expect((await user.api.syncLogbook({})).brews).toHaveLength(2);
});

test('a saved brew appears on a second device', async ({ openApp }) => {
  const user = await createUserWithBrew();
  const firstPage = await openApp({ user });
  await saveNewBrew(firstPage, '18,5', '300');
  await expect(firstPage.getByText('pending')).toHaveCount(0);

  const secondPage = await openApp({ user });

  await expect(secondPage.getByText('AeroPress · 18.5 g · 1:16.2')).toBeVisible();
});
