import type { BrewRecord, LocalPhoto, LogbookRecord } from '../../domain/records';
import type { SyncBatch } from '../records/actions';
import { selectBagById, selectBags, selectBrews, selectTombstones } from '../records/selectors';
import type { RootState } from '../types';

const MAX_BATCH_SIZE = 200;

function isSendable(record: LogbookRecord): boolean {
  return record.syncState === 'local' && record.rejection === null;
}

/** The server would reject a brew whose bag it has never accepted. */
function isWaitingForBag(state: RootState, brew: BrewRecord): boolean {
  const bag = selectBagById(state, brew.bagId);
  return bag !== undefined && bag.version === 0 && bag.rejection !== null;
}

/**
 * Fills the batch in the order in which the server applies it: bags, brews, brew deletions, bag
 * deletions. A change therefore never arrives before one that it depends on.
 */
export function selectNextBatch(state: RootState): SyncBatch {
  const bags = selectBags(state).filter(isSendable).slice(0, MAX_BATCH_SIZE);
  const brews = selectBrews(state)
    .filter(isSendable)
    .filter(brew => !state.sync.heldBrewIds.includes(brew.id) && !isWaitingForBag(state, brew))
    .slice(0, MAX_BATCH_SIZE - bags.length);
  const deletions = selectTombstones(state).filter(({ syncState }) => syncState === 'local');
  const tombstones = [
    ...deletions.filter(({ kind }) => kind === 'brew'),
    ...deletions.filter(({ kind }) => kind === 'bag'),
  ].slice(0, MAX_BATCH_SIZE - bags.length - brews.length);
  return { bags, brews, tombstones };
}

export function isBatchEmpty({ bags, brews, tombstones }: SyncBatch): boolean {
  return bags.length + brews.length + tombstones.length === 0;
}

function isUploadable(photo: LocalPhoto | null): photo is LocalPhoto {
  return photo !== null && photo.mediaKey === null && photo.rejection === undefined;
}

export function selectUploadableFileNames(state: RootState): string[] {
  const photos = [...selectBags(state), ...selectBrews(state)].map(record => record.localPhoto);
  return [...new Set(photos.filter(isUploadable).map(photo => photo.fileName))];
}
