import { expect, type Page } from '@playwright/test';
import type { NewPost } from '../services/api/generated';
import {
  createTestCurator,
  createTestUser,
  createUniqueSuffix,
  type TestUser,
} from './support/accounts';
import { goOffline, goOnline, restartApp } from './support/device';
import { test } from './support/fixtures';
import { createBag, createBrew, createPost } from './support/records';
import { getButton, openSettings } from './support/screens';

// Every open feed counts every new post, so the tests that publish run in this file, one at a time.
test.describe.configure({ mode: 'default' });

function getPostCard(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

async function openFeed(page: Page) {
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByTestId('feed-list')).toBeVisible();
  return page;
}

/** Publishes through the API and brings the post to the top of the feed that `page` shows. */
async function publishToOpenFeed(page: Page, author: TestUser, fields?: Partial<NewPost>) {
  const post = await createPost(author, fields);
  await page.getByRole('button', { name: /^\d+ new post/ }).click();
  await expect(getPostCard(page, post.text)).toBeVisible();
  return post;
}

async function createAuthorWithBrew() {
  const author = await createTestUser();
  const bag = await createBag(author);
  const brew = await createBrew(author, bag, { rating: 4.5 });
  return { author, bag, brew };
}

test('Acceptance check 6: Share to feed', async ({ openApp }) => {
  const { author, bag, brew } = await createAuthorWithBrew();
  const viewer = await createTestUser();
  const text = `Blueberry jam ${createUniqueSuffix()}`;
  const viewerPage = await openFeed(await openApp({ user: viewer }));
  const authorPage = await openApp({ user: author });

  await authorPage.getByRole('button', { name: bag.beanName }).click();
  await getButton(authorPage, 'Share to feed').click();
  await authorPage.getByLabel('Post text').fill(text);
  await getButton(authorPage, 'Post').click();
  await getButton(authorPage, 'Make public and post').click();

  await expect(getButton(viewerPage, '1 new post')).toBeVisible({ timeout: 5_000 });
  await expect(getPostCard(viewerPage, text)).toBeHidden();
  await getButton(viewerPage, '1 new post').click();
  await expect(getPostCard(viewerPage, text)).toBeInViewport();
  await expect(getPostCard(authorPage, text)).toBeInViewport();
  await authorPage.getByRole('tab', { name: 'Logbook' }).click();
  await expect(authorPage.getByRole('img', { name: 'Public' })).toBeVisible();
  expect(await viewer.api.request('GET', `/users/${author.id}/brews`)).toMatchObject({
    brews: [{ id: brew.id }],
  });
});

test('Acceptance check 11: Report threshold', async ({ openApp }) => {
  const [curator, author, lastReporter, ...earlierReporters] = await Promise.all([
    createTestCurator(),
    createTestUser(),
    createTestUser(),
    createTestUser(),
    createTestUser(),
  ]);
  const reporterPage = await openFeed(await openApp({ user: lastReporter }));
  const curatorPage = await openFeed(await openApp({ user: curator }));
  const post = await publishToOpenFeed(reporterPage, author);
  await getButton(curatorPage, '1 new post').click();
  for (const reporter of earlierReporters) {
    await reporter.api.request('POST', `/posts/${post.id}/report`, { reason: 'spam' });
  }
  await expect(getPostCard(curatorPage, post.text)).toBeVisible();

  await getPostCard(reporterPage, post.text).getByRole('button', { name: 'Post options' }).click();
  await getButton(reporterPage, 'Report post').click();
  await reporterPage.getByRole('button', { name: 'Spam' }).click();

  await expect(getPostCard(curatorPage, post.text)).toBeHidden();
  await openSettings(curatorPage);
  await curatorPage.getByRole('button', { name: 'Curation' }).click();
  await expect(getPostCard(curatorPage, post.text)).toContainText('Hidden · 3 reports');
});

test('Acceptance check 12: Delete a brew', async ({ openApp }) => {
  const { author, bag, brew } = await createAuthorWithBrew();
  const viewer = await createTestUser();
  const viewerPage = await openFeed(await openApp({ user: viewer }));
  const post = await publishToOpenFeed(viewerPage, author, { type: 'experience', brewId: brew.id });
  const authorPage = await openApp({ user: author });

  await authorPage.getByRole('button', { name: bag.beanName }).click();
  await getButton(authorPage, 'Delete').click();
  await getButton(authorPage, 'Delete brew').click();

  await expect(getPostCard(viewerPage, post.text)).toBeHidden();
  await authorPage.reload();
  await expect(authorPage.getByText('No brews yet')).toBeVisible();
  await openFeed(authorPage);
  await expect(getPostCard(authorPage, post.text)).toBeHidden();
  expect(await viewer.api.request('GET', `/posts?ids=${post.id}`)).toEqual({ posts: [] });
});

test('making a brew private removes its post from an open feed', async ({ openApp }) => {
  const { author, bag, brew } = await createAuthorWithBrew();
  const viewerPage = await openFeed(await openApp({ user: await createTestUser() }));
  const post = await publishToOpenFeed(viewerPage, author, { type: 'experience', brewId: brew.id });
  const authorPage = await openApp({ user: author });

  await authorPage.getByRole('button', { name: bag.beanName }).click();
  await getButton(authorPage, 'Make private').click();
  await getButton(authorPage, 'Make it private').click();

  await expect(getPostCard(viewerPage, post.text)).toBeHidden();
});

test('the feed shows its cached posts after an offline restart', async ({ openApp }) => {
  const [author, viewer] = await Promise.all([createTestUser(), createTestUser()]);
  const page = await openFeed(await openApp({ user: viewer }));
  const post = await publishToOpenFeed(page, author);

  await goOffline(page);
  await restartApp(page);
  await openFeed(page);

  await expect(page.getByRole('status').filter({ hasText: 'Showing posts from' })).toContainText(
    'Offline',
  );
  await expect(getPostCard(page, post.text)).toBeVisible();
});

test('the feed catches up on the changes that it missed while offline', async ({ openApp }) => {
  const [author, viewer] = await Promise.all([createTestUser(), createTestUser()]);
  const page = await openFeed(await openApp({ user: viewer }));
  const deletedPost = await publishToOpenFeed(page, author);
  await goOffline(page);
  await expect(page.getByText('Showing posts from')).toBeVisible();
  await author.api.request('DELETE', `/posts/${deletedPost.id}`);
  await createPost(author);

  await goOnline(page);

  await expect(getButton(page, '1 new post')).toBeVisible();
  await expect(getPostCard(page, deletedPost.text)).toBeHidden();
});
