import { isJsonObject } from '../../domain/values/json';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import type { PlatformServices } from '../../platform/platformServices';
import type { User } from '../api/generated';
import { readJson, writeJson } from './json';
import { STORAGE_FORMAT_VERSION } from './userStorage';

const ACCOUNT_KEY = 'account';

/** Cached so that the app starts without a connection. */
export interface Account {
  user: User;
  /** True from a code sign-in that calls for a new password until it is set or skipped. */
  needsPassword: boolean;
}

export interface StoredSession {
  token: string;
  account: Account;
}

function openSessionStorage(platform: PlatformServices): KeyValueStorage {
  return platform.openStorage(`v${STORAGE_FORMAT_VERSION}.session`);
}

function isAccount(value: unknown): value is Account {
  return isJsonObject(value) && isJsonObject(value.user);
}

export function saveAccount(platform: PlatformServices, account: Account): void {
  writeJson(openSessionStorage(platform), ACCOUNT_KEY, account);
}

export async function saveSession(
  platform: PlatformServices,
  { token, account }: StoredSession,
): Promise<void> {
  await platform.tokenStore.saveToken(token);
  saveAccount(platform, account);
}

export async function clearSession(platform: PlatformServices): Promise<void> {
  openSessionStorage(platform).clearAll();
  await platform.tokenStore.clearToken();
}

export async function loadSession(platform: PlatformServices): Promise<StoredSession | null> {
  const account = readJson(openSessionStorage(platform), ACCOUNT_KEY);
  if (!isAccount(account)) {
    // The iOS keychain survives a reinstall, so it can hold a token of the previous installation.
    await clearSession(platform);
    return null;
  }
  const token = await platform.tokenStore.loadToken();
  return token === null ? null : { token, account };
}
