import { unzipSync, type UnzipFileFilter, type UnzipFileInfo, type Unzipped } from 'fflate';
import type { JsonObject } from '../../values/json';
import { decodeJson } from '../decodeJson';
import { assertImportSize, ImportError } from '../importError';
import { readObject, readObjects } from '../values';

/** The main file of an archive holds this many brews and beans, and chunk files hold the rest. */
const CHUNK_SIZE = 500;

// Entries are at the root, or in a directory when someone has zipped an extracted backup.
const MAIN_ENTRY_PATTERN = /(?:^|\/)Beanconqueror\.json$/;
const CHUNK_ENTRY_PATTERN = /(?:^|\/)Beanconqueror_(Beans|Brews)_(\d+)\.json$/;
const SPREADSHEET_ENTRY_NAME = 'xl/workbook.xml';

export interface Backup {
  document: JsonObject;
  mayBeIncomplete: boolean;
}

function extractEntries(bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw new ImportError('damaged', { cause });
  }
}

function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  extractEntries(bytes, entry => {
    entries.push(entry);
    return false;
  });
  return entries;
}

function isLogbookEntry({ name }: UnzipFileInfo): boolean {
  return MAIN_ENTRY_PATTERN.test(name) || CHUNK_ENTRY_PATTERN.test(name);
}

function readChunks(files: Unzipped, collection: string): { rows: JsonObject[]; hasGap: boolean } {
  const chunks = Object.entries(files)
    .flatMap(([name, content]) => {
      const match = CHUNK_ENTRY_PATTERN.exec(name);
      return match?.[1] === collection ? [{ number: Number(match[2]), content }] : [];
    })
    .sort((left, right) => left.number - right.number);
  return {
    rows: chunks.flatMap(chunk => readObjects(decodeJson(chunk.content))),
    hasGap: chunks.some((chunk, index) => chunk.number !== index + 1),
  };
}

/** Joins the main file and its chunks. Checks the uncompressed size before inflating anything. */
export function readBackupArchive(bytes: Uint8Array): Backup {
  const entries = listEntries(bytes);
  assertImportSize(
    entries.filter(isLogbookEntry).reduce((sum, entry) => sum + entry.originalSize, 0),
  );
  const files = extractEntries(bytes, isLogbookEntry);
  const mainFile = Object.entries(files).find(([name]) => MAIN_ENTRY_PATTERN.test(name))?.[1];
  if (mainFile === undefined) {
    const isSpreadsheet = entries.some(entry => entry.name === SPREADSHEET_ENTRY_NAME);
    throw new ImportError(isSpreadsheet ? 'spreadsheet' : 'unknownFormat');
  }
  const document = readObject(decodeJson(mainFile));
  const beans = readChunks(files, 'Beans');
  const brews = readChunks(files, 'Brews');
  return {
    document: {
      ...document,
      BEANS: readObjects(document.BEANS).concat(beans.rows),
      BREWS: readObjects(document.BREWS).concat(brews.rows),
    },
    mayBeIncomplete: beans.hasGap || brews.hasGap,
  };
}

/** A bare file with exactly CHUNK_SIZE records was probably extracted from an archive. */
export function readBareBackup(document: JsonObject): Backup {
  const collections = [document.BEANS, document.BREWS];
  return {
    document,
    mayBeIncomplete: collections.some(rows => readObjects(rows).length === CHUNK_SIZE),
  };
}
