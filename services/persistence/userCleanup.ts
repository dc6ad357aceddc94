import { isJsonObject } from '../../domain/values/json';
import type { PlatformServices } from '../../platform/platformServices';
import { readJson } from './json';
import { openUserStorage } from './userStorage';

/** Removes the user's cached values, temporary files and downloaded images. */
export async function clearUserCaches(platform: PlatformServices, userId: string): Promise<void> {
  openUserStorage(platform, userId, 'cache').clearAll();
  await Promise.all([platform.imageCache.clear(), platform.files.clearTemporaryFiles()]);
}

/** A draft refers to a persisted photo through a `fileName` property, at any depth. */
function findPhotoFileNames(value: unknown): string[] {
  if (!isJsonObject(value)) {
    return [];
  }
  return typeof value.fileName === 'string'
    ? [value.fileName]
    : Object.values(value).flatMap(findPhotoFileNames);
}

/** Removes the drafts whose key satisfies `isRemoved`, and deletes their photos. */
export async function removeDrafts(
  platform: PlatformServices,
  userId: string,
  isRemoved: (key: string) => boolean,
): Promise<void> {
  const drafts = openUserStorage(platform, userId, 'drafts');
  const keys = drafts.listKeys().filter(isRemoved);
  const photoFileNames = keys.flatMap(key => findPhotoFileNames(readJson(drafts, key)));
  keys.forEach(key => drafts.removeKey(key));
  await Promise.all(photoFileNames.map(fileName => platform.files.deletePhoto(fileName)));
}

/** Removes the user's records, caches, and drafts with their photos. */
export async function clearUserStorage(platform: PlatformServices, userId: string): Promise<void> {
  openUserStorage(platform, userId, 'records').clearAll();
  await Promise.all([
    clearUserCaches(platform, userId),
    removeDrafts(platform, userId, () => true),
  ]);
}
