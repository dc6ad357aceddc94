import type { KeyValueStorage } from '../../platform/keyValueStorage';
import type { TokenStore } from '../../platform/tokenStore';

const TOKEN_KEY = 'keystore.token';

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
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
