import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from '../platform/documentPicker';
import { getFileSizeBytes } from './files';

const COPY_FILE_NAME = 'document';

// Android returns a content:// URI of the user's own file, which the app must never delete.
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const documentPicker: DocumentPicker = {
  pickDocument: async () => {
    try {
      const [document] = await pick();
      const uri = await copyToCache(document.uri);
      return { name: document.name ?? COPY_FILE_NAME, sizeBytes: getFileSizeBytes(uri), uri };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
