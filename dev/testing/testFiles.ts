import type { Files } from '../../platform/files';

export interface TestFiles extends jest.Mocked<Files> {
  /** File names of the photos that are persisted and not yet deleted. */
  photoFileNames: Set<string>;
  /** What `readBytes` returns for each URI. */
  contentByUri: Map<string, Uint8Array>;
}

export function createTestFiles(): TestFiles {
  const photoFileNames = new Set<string>();
  const contentByUri = new Map<string, Uint8Array>();
  let photoCount = 0;

  return {
    photoFileNames,
    contentByUri,
    persistPhoto: jest.fn(async _uri => {
      photoCount += 1;
      const fileName = `photo-${photoCount}.jpg`;
      photoFileNames.add(fileName);
      return fileName;
    }),
    getPhotoUri: jest.fn(fileName => `file:///photos/${fileName}`),
    deletePhoto: jest.fn(async fileName => void photoFileNames.delete(fileName)),
    downloadFile: jest.fn(async ({ fileName }) => ({
      status: 200,
      uri: `file:///tmp/${fileName}`,
    })),
    readBytes: jest.fn(async uri => {
      const content = contentByUri.get(uri);
      if (content === undefined) {
        throw new Error(`contentByUri has no entry for uri ${uri}`);
      }
      return content;
    }),
    deleteTemporaryFile: jest.fn(async uri => void contentByUri.delete(uri)),
    clearTemporaryFiles: jest.fn(async () => contentByUri.clear()),
  };
}
