import { screen, waitFor } from '@testing-library/react-native';
import {
  buildBackup,
  buildBackupBrew,
  buildBackupBrews,
  encodeJson,
} from '../../dev/testing/beanconquerorBackup';
import { buildBrew } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../dev/testing/renderApp';
import { SYNC_ROUTE } from '../../dev/testing/syncTesting';
import { createTestApi } from '../../dev/api/createTestApi';

const FILE_URI = 'file:///tmp/backup.json';
const BACKUP = buildBackup({ BREWS: buildBackupBrews(2) });

function openImport(options: RenderAppOptions = {}) {
  return renderApp({ route: { name: 'Import' }, ...options });
}

async function chooseFile({ platform, user }: RenderedApp, content: unknown, sizeBytes = 1000) {
  platform.files.contentByUri.set(FILE_URI, encodeJson(content));
  platform.documentPicker.pickDocument.mockResolvedValue({
    name: 'backup.json',
    sizeBytes,
    uri: FILE_URI,
  });
  await user.press(screen.getByRole('button', { name: 'Choose a file' }));
}

async function importBackup(app: RenderedApp) {
  await chooseFile(app, BACKUP);
  await app.user.press(await screen.findByRole('button', { name: 'Import 2 brews' }));
  await screen.findByText('Synced to your account');
}

describe('import', () => {
  test('adds private brews to the existing ones, whatever the default visibility', async () => {
    const app = await openImport({
      brews: [buildBrew({ visibility: 'public' })],
      user: { defaultVisibility: 'public' },
    });

    await importBackup(app);

    const visibilities = [...app.api.logbook.brews.rows.values()].map(brew => brew.visibility);
    expect(visibilities).toEqual(['public', 'private', 'private']);
  });

  test("the preview adds nothing, and the file's copy is deleted", async () => {
    const app = await openImport();

    await chooseFile(app, BACKUP);

    expect(await screen.findByText('Ready to bring over')).toBeOnTheScreen();
    expect(app.store.getState().records.brews.ids).toEqual([]);
    expect(app.platform.files.contentByUri.has(FILE_URI)).toBe(false);
  });

  test('a warning lists the values that it counts', async () => {
    const app = await openImport();
    await chooseFile(app, buildBackup({ BREWS: [buildBackupBrew({ rating: 73 })] }));

    await app.user.press(await screen.findByRole('button', { name: /1 value moved to notes/ }));

    expect(await screen.findByText('Rating: 73')).toBeOnTheScreen();
  });

  test('a file that another device imported has nothing new', async () => {
    const firstApp = await openImport();
    await importBackup(firstApp);
    await screen.unmountAsync();

    await chooseFile(await openImport({ api: firstApp.api, isRestored: false }), BACKUP);

    expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
    expect(screen.getByText('2 brews skipped')).toBeOnTheScreen();
  });

  test('there is no preview without a completed pull', async () => {
    const app = await openImport();
    app.api.failRequests(SYNC_ROUTE);

    await chooseFile(app, BACKUP);

    expect(await screen.findByRole('alert')).toHaveTextContent(/has to sync before an import/);
  });

  test('a failed upload keeps the brews and offers Retry', async () => {
    const app = await openImport();
    await chooseFile(app, BACKUP);
    const importButton = await screen.findByRole('button', { name: 'Import 2 brews' });
    const stopFailing = app.api.failRequests(SYNC_ROUTE);
    await app.user.press(importButton);
    await screen.findByText('3 entries not synced yet');

    stopFailing();
    await app.user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Synced to your account')).toBeOnTheScreen();
  });

  test('a file of another kind gets a message', async () => {
    await chooseFile(await openImport(), { recipes: [] });

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn't a Peaberry export/);
  });

  test('a file over 50 MB is refused without being read', async () => {
    const app = await openImport();

    await chooseFile(app, BACKUP, 60_000_000);

    expect(await screen.findByRole('alert')).toHaveTextContent(/more than 50 MB/);
    expect(app.platform.files.readBytes).not.toHaveBeenCalled();
  });

  test('is unavailable offline', async () => {
    await openImport({ platform: createTestPlatform({ isOnline: false }) });

    expect(screen.getByText('Importing needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  });
});

describe('export', () => {
  test('syncs a pending brew first and then shares the file', async () => {
    const api = createTestApi();
    api.failNextRequest(SYNC_ROUTE, {
      status: 503,
      code: 'service_unavailable',
      retryAfterSec: 600,
    });
    api.setHandler('GET /export', () => ({ brewCount: api.logbook.brews.rows.size }));
    const { user, platform } = await renderApp({
      api,
      brews: [buildBrew({ syncState: 'local' })],
      route: { name: 'Settings' },
    });

    await user.press(screen.getByRole('button', { name: 'Export my data' }));

    await waitFor(() => expect(platform.shareSheet.shareFile).toHaveBeenCalled());
    const sharedUris = platform.shareSheet.shareFile.mock.calls.map(([file]) => file.uri);
    expect(sharedUris.map(uri => platform.files.contentByUri.get(uri))).toEqual([
      encodeJson({ brewCount: 1 }),
    ]);
  });

  test('an error response is shown and not shared', async () => {
    const { user, api, platform } = await renderApp({ route: { name: 'Settings' } });
    api.failRequests('GET /export');

    await user.press(screen.getByRole('button', { name: 'Export my data' }));

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(platform.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});
