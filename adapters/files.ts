import { Directory, File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';
import type { Files } from '../platform/files';
import { downloadFile } from './fileTransfer';
import { clearTemporaryFiles } from './temporaryFiles';

// The system may empty the cache directory at any time, but never the document directory.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function deleteIfExists(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

export function getFileSizeBytes(uri: string): number {
  return new File(uri).size;
}

export const files: Files = {
  persistPhoto: async uri => {
    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
    const fileName = `${createUuid()}.jpg`;
    await new File(uri).copy(new File(directory, fileName));
    return fileName;
  },
  getPhotoUri: fileName => new File(getPhotoDirectory(), fileName).uri,
  deletePhoto: async fileName => deleteIfExists(new File(getPhotoDirectory(), fileName)),
  downloadFile,
  readBytes: uri => new File(uri).bytes(),
  deleteTemporaryFile: async uri => deleteIfExists(new File(uri)),
  clearTemporaryFiles,
};
