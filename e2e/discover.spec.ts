import { expect, type Page } from '@playwright/test';
import { createTestUser } from './support/accounts';
import { test } from './support/fixtures';
import { createBag, createBrew } from './support/records';

async function searchDiscover(page: Page, segment: string, query: string) {
  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('tab', { name: segment }).click();
  await page.getByRole('searchbox').fill(query);
}

test('Acceptance check 5: Private by default', async ({ openApp }) => {
  const [author, viewer] = await Promise.all([createTestUser(), createTestUser()]);
  const bag = await createBag(author);
  const authorPage = await openApp({ user: author });
  await authorPage.getByRole('button', { name: 'Quick Log' }).click();
  await authorPage.getByRole('button', { name: bag.beanName }).click();
  await authorPage.getByRole('button', { name: 'Save brew' }).click();
  await expect.poll(async () => (await author.api.syncLogbook({})).brews).toHaveLength(1);
  const page = await openApp({ user: viewer });

  await searchDiscover(page, 'Coffees', bag.beanName);
  await expect(page.getByText('No one has logged that yet')).toBeVisible();

  await searchDiscover(page, 'Users', author.handle);
  await page.getByRole('button', { name: author.displayName }).click();
  await expect(page.getByText('No public brews')).toBeVisible();
});

test('Acceptance check 10: No empty discovery', async ({ openApp }) => {
  const [author, viewer] = await Promise.all([createTestUser(), createTestUser()]);
  const names = { roasterName: 'Tidewater Coffee Roasters', beanName: 'Kibira Hill' };
  for (const user of [author, viewer]) {
    await createBrew(user, await createBag(user, names), { visibility: 'public' });
  }
  await createBrew(author, await createBag(author, { roasterName: 'Moonrise Coffee Roasters' }));
  const page = await openApp({ user: viewer });

  await searchDiscover(page, 'Roasters', 'Moonrise Coffee Roasters');

  await expect(page.getByText('No one has logged that yet')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Trending beans' })).toBeVisible();
});

test("another user's public coffee is found despite a typo and can be logged", async ({
  openApp,
}) => {
  const [author, viewer] = await Promise.all([createTestUser(), createTestUser()]);
  const bag = await createBag(author, { roasterName: 'Paper Crane', beanName: 'Peña Escondida' });
  await createBrew(author, bag, { visibility: 'public' });
  const page = await openApp({ user: viewer });

  await searchDiscover(page, 'Coffees', 'pena escondda');
  await page.getByRole('button', { name: bag.beanName }).click();
  await page.getByRole('button', { name: 'Log this coffee' }).click();
  await page.getByRole('button', { name: 'Save brew' }).click();

  await expect
    .poll(async () => (await viewer.api.syncLogbook({})).brews)
    .toMatchObject([{ coffeeId: bag.coffeeId }]);
});
