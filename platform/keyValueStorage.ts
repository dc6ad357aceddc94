/** Synchronous string storage that survives an app restart. */
export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  removeKey: (key: string) => void;
  listKeys: () => string[];
  clearAll: () => void;
}

/** Opens the storage of `namespace`, such as a user id. Namespaces share no keys. */
export type OpenStorage = (namespace: string) => KeyValueStorage;
