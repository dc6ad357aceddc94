import type { KeyValueStorage } from '../../platform/keyValueStorage';
import type { TokenStore } from '../../platform/tokenStore';
import { getSettingKey, readSetting, writeSetting } from './deviceSettings';

export function openStorage(namespace: string): KeyValueStorage {
  const prefix = `storage.${namespace}/`;
  const removeKey = (key: string): void => localStorage.removeItem(prefix + key);
  const listKeys = (): string[] =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey,
    listKeys,
    clearAll: () => listKeys().forEach(removeKey),
  };
}

export const tokenStore: TokenStore = {
  loadToken: async () => readSetting('sessionToken'),
  saveToken: async token => writeSetting('sessionToken', token),
  clearToken: async () => localStorage.removeItem(getSettingKey('sessionToken')),
};
