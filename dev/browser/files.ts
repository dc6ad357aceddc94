import * as indexedDb from 'idb-keyval';
import { v4 as createUuid } from 'uuid';
import type { Files } from '../../platform/files';

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

/** Photos live in IndexedDB. Their object URLs are created up front: `getPhotoUri` is synchronous. */
export async function loadFiles(): Promise<Files> {
  const photos = await indexedDb.entries<string, Blob>();
  const photoUris = new Map(
    photos.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]),
  );

  return {
    persistPhoto: async uri => {
      const fileName = `${createUuid()}.jpg`;
      const blob = await readBlob(uri);
      await indexedDb.set(fileName, blob);
      photoUris.set(fileName, URL.createObjectURL(blob));
      return fileName;
    },
    // As on a phone, a missing photo has a URI that fails to load.
    getPhotoUri: fileName => photoUris.get(fileName) ?? `blob:${fileName}`,
    deletePhoto: async fileName => {
      photoUris.delete(fileName);
      await indexedDb.del(fileName);
    },
    downloadFile: async ({ url, headers, timeoutMs }) => {
      const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
      return { status: response.status, uri: URL.createObjectURL(await response.blob()) };
    },
    readBytes: async uri => {
      const blob = await readBlob(uri);
      return new Uint8Array(await blob.arrayBuffer());
    },
    deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
    // The browser releases object URLs when the page closes.
    clearTemporaryFiles: async () => {},
  };
}
