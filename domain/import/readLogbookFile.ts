import { readBackupArchive, readBareBackup } from './beanconqueror/archive';
import { isBeanconquerorBackup, readBeanconquerorBackup } from './beanconqueror/backup';
import { decodeJson, startsLikeJson } from './decodeJson';
import { assertImportSize, ImportError } from './importError';
import { isPeaberryExport, readPeaberryExport } from './peaberryExport';
import type { SourceLogbook } from './types';
import { readObject, readObjects } from './values';

const ZIP_SIGNATURE = [0x50, 0x4b];

/** Detects a chunk file, and the file that Beanconqueror writes for a single brew. */
function isPartOfBackup(content: unknown): boolean {
  const isChunk = readObjects(content).some(row => 'config' in row);
  return isChunk || ['bean', 'brew'].every(key => key in readObject(content));
}

function readJsonFile(bytes: Uint8Array, userId: string): SourceLogbook {
  const content = decodeJson(bytes);
  const document = readObject(content);
  if (isPeaberryExport(document)) {
    return readPeaberryExport(document, userId);
  }
  if (isBeanconquerorBackup(document)) {
    return readBeanconquerorBackup(readBareBackup(document), userId);
  }
  throw new ImportError(isPartOfBackup(content) ? 'partialBackup' : 'unknownFormat');
}

/** Detects the format from the content, not the file name. Throws an ImportError. */
export function readLogbookFile(bytes: Uint8Array, userId: string): SourceLogbook {
  assertImportSize(bytes.length);
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return readBeanconquerorBackup(readBackupArchive(bytes), userId);
  }
  if (startsLikeJson(bytes)) {
    return readJsonFile(bytes, userId);
  }
  throw new ImportError(bytes.length === 0 ? 'empty' : 'unknownFormat');
}
