import type { KeyValueStorage } from '../../platform/keyValueStorage';
import type { PlatformServices } from '../../platform/platformServices';

/**
 * Part of every namespace, so that an app never reads values of another format. Increment it for
 * an incompatible change, and migrate the pending records and drafts of the previous version.
 */
export const STORAGE_FORMAT_VERSION = 1;

type StorageArea = 'records' | 'drafts' | 'cache';

/** Sign-out clears `cache`, keeps `drafts`, and keeps the pending part of `records`. */
export function openUserStorage(
  platform: PlatformServices,
  userId: string,
  area: StorageArea,
): KeyValueStorage {
  return platform.openStorage(`v${STORAGE_FORMAT_VERSION}.${userId}.${area}`);
}
