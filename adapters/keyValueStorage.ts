import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../platform/keyValueStorage';

// Every createMMKV call adds AppState listeners, so each namespace is created once.
const instances = new Map<string, MMKV>();

export function openStorage(namespace: string): KeyValueStorage {
  const mmkv = instances.get(namespace) ?? createMMKV({ id: namespace });
  instances.set(namespace, mmkv);
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => void mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
    clearAll: () => mmkv.clearAll(),
  };
}
