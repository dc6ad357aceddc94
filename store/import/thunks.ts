import { assertImportSize } from '../../domain/import/importError';
import { buildImportPlan, type ImportPlan, type KnownIds } from '../../domain/import/importPlan';
import { readLogbookFile } from '../../domain/import/readLogbookFile';
import type { PickedDocument } from '../../platform/documentPicker';
import type { Files } from '../../platform/files';
import { recordsImported } from '../records/actions';
import { selectRequiredUserId, selectUser } from '../session/selectors';
import { syncNow } from '../sync/thunks';
import type { AppThunk, RootState } from '../types';

/** The number of brews that are written between two progress updates. */
const IMPORT_CHUNK_SIZE = 500;

function selectKnownIds({ records: { bags, brews, tombstones } }: RootState): KnownIds {
  return { existing: new Set([...bags.ids, ...brews.ids]), deleted: new Set(tombstones.ids) };
}

/** Also deletes the picker's copy, because a backup can hold locations and API keys. */
async function readDocument(files: Files, { uri, sizeBytes }: PickedDocument): Promise<Uint8Array> {
  try {
    assertImportSize(sizeBytes);
    return await files.readBytes(uri);
  } finally {
    await files.deleteTemporaryFile(uri);
  }
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Changes nothing. Rejects with an ImportError or an ApiError. */
export function prepareImport(document: PickedDocument): AppThunk<Promise<ImportPlan>> {
  return async (dispatch, getState, { platform }) => {
    const userId = selectRequiredUserId(getState());
    const source = readLogbookFile(await readDocument(platform.files, document), userId);
    // Without a completed pull, the import would overwrite records that another device imported.
    await dispatch(syncNow());
    return buildImportPlan(source, selectKnownIds(getState()), new Date());
  };
}

/** Stops early if the session ends. Importing the same file again then adds the rest. */
export function runImport(
  { bags, brews }: ImportPlan,
  onProgress: (progress: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectRequiredUserId(getState());
    dispatch(recordsImported({ bags, brews: [] }));
    for (let start = 0; start < brews.length; start += IMPORT_CHUNK_SIZE) {
      onProgress(start / brews.length);
      await yieldToEventLoop();
      if (selectUser(getState())?.id !== userId) {
        return;
      }
      dispatch(recordsImported({ bags: [], brews: brews.slice(start, start + IMPORT_CHUNK_SIZE) }));
    }
  };
}
