import type { PlatformServices } from '../../platform/platformServices';
import { saveSession } from '../../services/persistence/sessionStorage';
import { getSettingKey, readSetting } from './deviceSettings';

/** Turns the `sessionToken` setting into a stored session, so that a test can skip Sign in. */
export async function adoptSessionToken(platform: PlatformServices): Promise<void> {
  const token = readSetting('sessionToken');
  if (token === null) {
    return;
  }
  localStorage.removeItem(getSettingKey('sessionToken'));
  const response = await fetch(`${platform.config.apiUrl}/me`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  if (!response.ok) {
    throw new Error(`GET /me with sessionToken responded with status ${response.status}`);
  }
  const account = { user: await response.json(), needsPassword: false };
  await saveSession(platform, { token, account });
}
