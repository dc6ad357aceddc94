import type { KeyValueStorage, OpenStorage } from '../../platform/keyValueStorage';
import type { TokenStore } from '../../platform/tokenStore';

function createNamespace(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => void values.set(key, value),
    removeKey: key => void values.delete(key),
    listKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}

/** A namespace is the same object on every call, so a test can spy on its methods. */
export function createMemoryStorage(): OpenStorage {
  const namespaces = new Map<string, KeyValueStorage>();
  return namespace => {
    const storage = namespaces.get(namespace) ?? createNamespace();
    namespaces.set(namespace, storage);
    return storage;
  };
}

export function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    loadToken: async () => storedToken,
    saveToken: async token => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
}
