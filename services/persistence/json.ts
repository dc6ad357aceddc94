import { parseJson } from '../../domain/values/json';
import type { KeyValueStorage } from '../../platform/keyValueStorage';

/** Returns undefined when `key` is missing or its value is not valid JSON. */
export function readJson(storage: KeyValueStorage, key: string): unknown {
  const text = storage.getString(key);
  return text === undefined ? undefined : parseJson(text);
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.setString(key, JSON.stringify(value));
}
