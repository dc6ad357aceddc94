import { expect, type Page } from '@playwright/test';
import { buildIdentity, createTestUser, readOneTimeCode } from './support/accounts';
import { goOffline, goOnline } from './support/device';
import { test } from './support/fixtures';
import { openSettings } from './support/screens';

const NEW_PASSWORD = 'another long password';

async function submitCredentials(page: Page, email: string, password: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function signInWithCode(page: Page, email: string, buttonName: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByLabel('Code', { exact: true }).fill(await readOneTimeCode(email));
}

test('a new user signs up, sets up a profile and reaches an empty Logbook', async ({ openApp }) => {
  const { email, password, handle, displayName } = buildIdentity();
  const page = await openApp();

  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Display name').fill(displayName);
  await page.getByLabel('Handle').fill(handle);
  await expect(page.getByRole('img', { name: 'Available' })).toBeVisible();
  await page.getByRole('button', { name: 'Open my logbook' }).click();

  await expect(page.getByText('No brews yet')).toBeVisible();
});

test('a code delivered over SMTP signs a new address in', async ({ openApp }) => {
  const page = await openApp();

  await signInWithCode(page, buildIdentity().email, 'E-mail me a code');

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('a password chosen after "Forgot your password?" works on another device', async ({
  openApp,
}) => {
  const { email } = await createTestUser();
  const page = await openApp();
  await signInWithCode(page, email, 'Forgot your password?');
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('No brews yet')).toBeVisible();
  const secondPage = await openApp();

  await submitCredentials(secondPage, email, NEW_PASSWORD);

  await expect(secondPage.getByText('No brews yet')).toBeVisible();
});

test('a revoked session returns to Sign in', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp({ user });
  await expect(page.getByText('No brews yet')).toBeVisible();
  await goOffline(page);
  await user.api.request('POST', '/auth/signout');

  await goOnline(page);

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp({ user });
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await submitCredentials(page, user.email, user.password);

  await expect(page.getByText("That e-mail and password don't match.")).toBeVisible();
});
