import type { NumberRange } from '../../limits';
import type { JsonObject } from '../../values/json';
import type { SourceLogbook } from '../types';
import { deriveRecordId, readNumberInRange, readObject, readObjects, readText } from '../values';
import type { Backup } from './archive';
import { readBean } from './beans';
import { readBrew } from './brews';

/** The scales that a user can choose. The smallest is the default. */
const MAX_RATING_RANGE: NumberRange = { min: 5, max: 100 };

export function isBeanconquerorBackup(document: JsonObject): boolean {
  return ['BEANS', 'BREWS', 'PREPARATION', 'SETTINGS'].some(key => Array.isArray(document[key]));
}

/** Backups can repeat a record. One without an id is identified by its content. */
function indexBySourceId(collection: unknown): Map<string, JsonObject> {
  return new Map(
    readObjects(collection).map(record => [
      readText(readObject(record.config).uuid) || JSON.stringify(record),
      record,
    ]),
  );
}

/** Reads only the listed fields: locations, device ids and API keys stay in the file. */
export function readBeanconquerorBackup(
  { document, mayBeIncomplete }: Backup,
  userId: string,
): SourceLogbook {
  const beans = indexBySourceId(document.BEANS);
  const preparations = indexBySourceId(document.PREPARATION);
  const mills = indexBySourceId(document.MILL);

  // A brew's bean can be missing from BEANS, and a bean can have no brews.
  const brewsByBeanId = new Map([...beans.keys()].map(id => [id, new Map<string, JsonObject>()]));
  for (const [brewId, brew] of indexBySourceId(document.BREWS)) {
    const beanId = readText(brew.bean);
    brewsByBeanId.set(beanId, (brewsByBeanId.get(beanId) ?? new Map()).set(brewId, brew));
  }

  const scale = readObjects(document.SETTINGS)[0]?.brew_rating;
  const maxRating = readNumberInRange(scale, MAX_RATING_RANGE) ?? MAX_RATING_RANGE.min;
  const logbook: SourceLogbook = { bags: [], brews: [], maxRating, mayBeIncomplete };
  for (const [beanId, brews] of brewsByBeanId) {
    const bagId = deriveRecordId(userId, 'bag', beanId);
    logbook.bags.push(readBean(bagId, beans.get(beanId) ?? {}, [...brews.values()]));
    for (const [brewId, brew] of brews) {
      const id = deriveRecordId(userId, 'brew', brewId);
      const preparation = preparations.get(readText(brew.method_of_preparation));
      const mill = mills.get(readText(brew.mill));
      logbook.brews.push(readBrew(brew, { id, bagId, preparation, mill }));
    }
  }
  return logbook;
}
