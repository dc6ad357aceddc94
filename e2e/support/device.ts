import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { getSettingKey, type DeviceSettings } from '../../dev/browser/deviceSettings';
import { METRO_URL } from './targetStack';

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

/** Opens the app in a new browser context, which has its own storage like a separate phone. */
export async function openDevice(
  browser: Browser,
  settings: Partial<DeviceSettings>,
  contextOptions: BrowserContextOptions = {},
): Promise<Page> {
  const localStorage = Object.entries(settings).map(([name, value]) => ({
    name: getSettingKey(name),
    value,
  }));
  const context = await browser.newContext({
    ...contextOptions,
    storageState: { cookies: [], origins: [{ origin: METRO_URL, localStorage }] },
  });
  // Metro's sockets would reload the page whenever a source file changes.
  await context.routeWebSocket(
    url => url.host === new URL(METRO_URL).host,
    () => {},
  );

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(`${METRO_URL}/app.html`);
  return page;
}

// Chromium resets navigator.onLine on a reload; the airplaneMode setting survives one.
async function setAirplaneMode(page: Page, mode: DeviceSettings['airplaneMode']): Promise<void> {
  await page.context().setOffline(mode === 'on');
  await page.evaluate(
    ({ key, value }) => {
      localStorage.setItem(key, value);
      window.dispatchEvent(new Event('storage'));
    },
    { key: getSettingKey('airplaneMode'), value: mode },
  );
}

export function goOffline(page: Page): Promise<void> {
  return setAirplaneMode(page, 'on');
}

export function goOnline(page: Page): Promise<void> {
  return setAirplaneMode(page, 'off');
}

/** Reloads the app with its storage kept. Like an installed app, it also starts while offline. */
export async function restartApp(page: Page): Promise<void> {
  // Chromium treats a fulfilled document as a public site, which needs this to call localhost.
  await page.context().grantPermissions(['local-network-access'], { origin: METRO_URL });
  await page.route(`${METRO_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}
