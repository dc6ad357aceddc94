import { expect, type Browser, type Page, type Request } from '@playwright/test';
import { goOffline, openDevice } from '../../e2e/support/device';
import { API_URL, METRO_URL } from '../../e2e/support/targetStack';
import { maximizeField } from './longestTexts';
import {
  abortRequest,
  forwardRequest,
  isReadOnly,
  reviveResponse,
  stallRequest,
  type Responder,
} from './responders';
import type { Scene } from './scene';
import { getSession } from './seedRecords';

const BUNDLE_URL = `${METRO_URL}/dev/screenshots/browser/index.bundle?platform=web&dev=true`;
const BUNDLE_TIMEOUT_MS = 300_000;
const STEP_TIMEOUT_MS = 15_000;

/** Opens the one page that shows every scene in turn. */
export async function openSceneHost(browser: Browser, deviceScaleFactor: number): Promise<Page> {
  const contextOptions = { deviceScaleFactor, locale: 'en-GB', reducedMotion: 'reduce' } as const;
  const page = await openDevice(browser, {}, contextOptions);
  await page.route('**/dev/index.bundle*', route => route.continue({ url: BUNDLE_URL }));
  await page.reload({ timeout: BUNDLE_TIMEOUT_MS });
  await page.waitForFunction(() => 'sceneHost' in window);
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  return page;
}

/** By default a write gets no response, so no scene changes the seeded data. */
function selectResponder(scene: Scene, request: Request): Responder {
  const { pathname } = new URL(request.url());
  const replacement = scene.responses?.[pathname];
  if (replacement !== undefined) {
    return replacement;
  }
  if (!isReadOnly(request)) {
    return scene.isOffline ? abortRequest : stallRequest;
  }
  const isJson = !pathname.startsWith('/media/');
  return scene.hasLongestTexts && isJson ? reviveResponse(maximizeField) : forwardRequest;
}

/** Returns a function that waits for every response and its rendering. */
async function interceptApi(page: Page, scene: Scene): Promise<() => Promise<void>> {
  const pendingRequests = new Set<Request>();
  // The newest handler wins. Removing the previous one first would let a write through.
  await page.route(`${API_URL}/**`, async (route, request) => {
    pendingRequests.add(request);
    await selectResponder(scene, request)(route);
    await request.response();
    pendingRequests.delete(request);
  });
  return () =>
    expect(async () => {
      expect(pendingRequests.size).toBe(0);
      await page.evaluate(() => window.sceneHost.waitUntilStable());
      expect(pendingRequests.size).toBe(0);
    }).toPass({ intervals: [100], timeout: STEP_TIMEOUT_MS });
}

export async function openScene(page: Page, scene: Scene): Promise<void> {
  const { login = 'maya', steps = [] } = scene;
  await page.evaluate(() => window.sceneHost.stopApp());
  await page.locator('#root [role]').first().waitFor({ state: 'detached' });
  await page.mouse.up();
  await page.context().setOffline(false);
  const waitUntilIdle = await interceptApi(page, scene);

  const session = login === null ? {} : { sessionToken: (await getSession(login)).token };
  await page.evaluate(settings => window.sceneHost.startStore(settings), {
    ...scene.device,
    ...session,
  });
  if (login !== null && !scene.skipsRestore) {
    await page.waitForFunction(() => window.sceneHost.isLogbookRestored());
  }
  if (scene.isOffline) {
    await goOffline(page);
  }
  await page.evaluate(route => window.sceneHost.showApp(route), scene.route);
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  await waitUntilIdle();

  for (const runStep of steps) {
    await runStep(page);
    await waitUntilIdle();
  }
}
