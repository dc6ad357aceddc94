import { screen, waitFor } from '@testing-library/react-native';
import { createTestApi } from '../../dev/api/createTestApi';
import { buildBag, buildBrew } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../dev/testing/renderApp';

function renderSettings(options: RenderAppOptions = {}) {
  return renderApp({ route: { name: 'Settings' }, ...options });
}

async function selectDefaultVisibility({ user }: RenderedApp, name: RegExp) {
  await user.press(screen.getByRole('button', { name: /New brews are/ }));
  await user.press(screen.getByRole('radio', { name }));
}

test('shows the app version', async () => {
  await renderSettings();

  expect(screen.getByText(/Peaberry 1\.0\.0/)).toBeOnTheScreen();
});

test.each([
  { role: 'curator', expectedCount: 1 },
  { role: 'user', expectedCount: 0 },
] as const)('a $role has $expectedCount Curation rows', async ({ role, expectedCount }) => {
  await renderSettings({ user: { role } });

  expect(screen.queryAllByRole('button', { name: 'Curation' })).toHaveLength(expectedCount);
});

test('a failed export offers Retry', async () => {
  const { user, api, platform } = await renderSettings();
  api.setResponse('GET /export', {});
  api.failNextRequest('GET /export');
  await user.press(screen.getByRole('button', { name: 'Export my data' }));

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(platform.shareSheet.shareFile).toHaveBeenCalledTimes(1));
});

describe('default visibility', () => {
  test('choosing Public saves nothing until it is confirmed', async () => {
    const app = await renderSettings();

    await selectDefaultVisibility(app, /Public/);

    expect(await screen.findByText('Make new brews public?')).toBeOnTheScreen();
    expect(app.api.listRequests('PATCH /me')).toEqual([]);
  });

  test('confirming Public saves it', async () => {
    const app = await renderSettings();
    await selectDefaultVisibility(app, /Public/);

    await app.user.press(await screen.findByRole('button', { name: 'Make new brews public' }));

    expect(await screen.findByRole('button', { name: 'Public' })).toBeOnTheScreen();
    expect(app.api.account.user.defaultVisibility).toBe('public');
  });

  test('choosing Private needs no confirmation', async () => {
    const app = await renderSettings({ user: { defaultVisibility: 'public' } });

    await selectDefaultVisibility(app, /Private/);

    expect(await screen.findByRole('button', { name: 'Private' })).toBeOnTheScreen();
  });

  test('a change while offline shows an error and keeps the stored value', async () => {
    const platform = createTestPlatform({ isOnline: false });
    const app = await renderSettings({ platform, user: { defaultVisibility: 'public' } });

    await selectDefaultVisibility(app, /Private/);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Public' })).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('returns to Sign in after a confirmation', async () => {
    const { user } = await renderSettings();
    await user.press(screen.getByRole('button', { name: 'Sign out' }));

    await user.press(screen.getByRole('button', { name: 'Sign out now' }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('warns about pending changes', async () => {
    const { user } = await renderSettings({
      brews: [buildBrew({ syncState: 'local' }), buildBrew({ syncState: 'local' })],
      platform: createTestPlatform({ isOnline: false }),
    });

    await user.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(screen.getByText('2 changes not synced yet')).toBeOnTheScreen();
  });

  test('warns about a brew that is still public on the server', async () => {
    const { user } = await renderSettings({
      brews: [
        buildBrew({ syncState: 'local', serverVisibility: 'public', isVisibilityPending: true }),
      ],
      platform: createTestPlatform({ isOnline: false }),
    });

    await user.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(screen.getByText(/1 brew .* will stay public/)).toBeOnTheScreen();
  });
});

describe('sync status', () => {
  const route = { name: 'SyncStatus' } as const;
  const rejection = { code: 'validation_failed' as const, fields: [] };

  test('Retry syncs after a failure', async () => {
    const api = createTestApi();
    const stopFailing = api.failRequests('POST /brews/sync');
    const { user } = await renderApp({ api, route, brews: [buildBrew({ syncState: 'local' })] });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    stopFailing();

    await user.press(retryButton);

    expect(await screen.findByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });

  test('shows the pending count while offline', async () => {
    const platform = createTestPlatform({ isOnline: false });

    await renderApp({ platform, route, brews: [buildBrew({ syncState: 'local' })] });

    expect(screen.getByRole('heading', { name: 'Offline' })).toBeOnTheScreen();
    expect(screen.getByText('1 change')).toBeOnTheScreen();
  });

  test('a rejected brew opens its form', async () => {
    const { user } = await renderApp({
      route,
      brews: [buildBrew({ syncState: 'local', rejection })],
    });

    await user.press(screen.getByRole('button', { name: /Guji Highlands/ }));

    expect(await screen.findByRole('heading', { name: 'Edit brew' })).toBeOnTheScreen();
  });

  test('a rejected bag opens its form', async () => {
    const { user } = await renderApp({
      route,
      bags: [buildBag({ syncState: 'local', rejection })],
    });

    await user.press(screen.getByRole('button', { name: /Guji Highlands/ }));

    expect(await screen.findByRole('heading', { name: 'Edit bag' })).toBeOnTheScreen();
  });
});

describe('blocked people', () => {
  const route = { name: 'BlockedUsers' } as const;
  const blockedUser = {
    id: 'user-2',
    handle: 'bean_deals',
    displayName: 'Bean Deals',
    avatarKey: null,
  };

  test('Unblock removes the person from the list', async () => {
    const api = createTestApi();
    api.setResponse('GET /blocks', { users: [blockedUser] });
    api.setHandler('DELETE /users/user-2/block', () =>
      api.setResponse('GET /blocks', { users: [] }),
    );
    const { user } = await renderApp({ api, route });

    await user.press(await screen.findByRole('button', { name: 'Unblock Bean Deals' }));

    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  });

  test('a failed load offers Retry', async () => {
    const api = createTestApi();
    api.setResponse('GET /blocks', { users: [blockedUser] });
    api.failNextRequest('GET /blocks');
    const { user } = await renderApp({ api, route });

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('@bean_deals')).toBeOnTheScreen();
  });
});
