import { validate as isUuid } from 'uuid';
import { RATING_RANGE } from '../limits';
import type { RecordKind } from '../records';
import type { JsonObject } from '../values/json';
import { ImportError } from './importError';
import type { SourceLogbook } from './types';
import { deriveRecordId, readNumber, readObjects, readText } from './values';

const SUPPORTED_FORMAT_VERSION = 1;

export function isPeaberryExport(document: JsonObject): boolean {
  return 'formatVersion' in document && ('bags' in document || 'brews' in document);
}

export function readPeaberryExport(document: JsonObject, userId: string): SourceLogbook {
  if ((readNumber(document.formatVersion) ?? 0) > SUPPORTED_FORMAT_VERSION) {
    throw new ImportError('newerFormat');
  }

  /** Keeps a valid id. In an edited file without one, `content` identifies the record. */
  function readId(kind: RecordKind, value: unknown, content: unknown): string {
    const id = readText(value).toLowerCase();
    return isUuid(id) ? id : deriveRecordId(userId, kind, id || readText(content));
  }

  const bags = readObjects(document.bags).map(bag => ({ ...bag, id: readId('bag', bag.id, bag) }));
  const brews = readObjects(document.brews).map(({ roasterName, beanName, ...brew }) => ({
    ...brew,
    id: readId('brew', brew.id, brew),
    bagId: readId('bag', brew.bagId, [roasterName, beanName]),
    bagNames: { roasterName, beanName },
    detailLines: [],
  }));
  // Each brew repeats its bag's names, which replace a missing bag: the first bag of an id is used.
  const impliedBags = brews.map(brew => ({ id: brew.bagId, ...brew.bagNames }));
  return {
    bags: [...bags, ...impliedBags],
    brews,
    maxRating: RATING_RANGE.max,
    mayBeIncomplete: false,
  };
}
