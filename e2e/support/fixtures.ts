import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { DeviceSettings } from '../../dev/browser/deviceSettings';
import type { TestUser } from './accounts';
import { openDevice } from './device';

interface AppOptions extends Partial<DeviceSettings> {
  /** Signs this user in. Without it the app opens on Sign in. */
  user?: TestUser;
  contextOptions?: BrowserContextOptions;
}

interface Fixtures {
  /** Each call opens a separate device. An uncaught error on any of them fails the test. */
  openApp: (options?: AppOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  openApp: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];

    await provideFixture(async ({ user, contextOptions, ...settings } = {}) => {
      const session = user && { sessionToken: user.token };
      const page = await openDevice(browser, { ...settings, ...session }, contextOptions);
      pages.push(page);
      return page;
    });

    const openPages = pages.filter(page => !page.isClosed());
    const pageErrors = await Promise.all(openPages.map(page => page.pageErrors()));
    await Promise.all(pages.map(page => page.context().close()));
    expect(pageErrors.flat()).toEqual([]);
  },
});
