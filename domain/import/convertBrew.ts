import { BREW_METHODS, getWaterLabel } from '../brew/brew';
import { deduplicateTags } from '../brew/tags';
import {
  clampToRange,
  DOSE_RANGE_G,
  MAX_GRIND_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  RATING_RANGE,
  RATING_STEP,
  TEMPERATURE_RANGE_C,
  TIME_RANGE_SEC,
  WATER_RANGE_G,
} from '../limits';
import type { BrewFields } from '../records';
import { splitNames } from '../values/names';
import { FieldReader } from './fieldReader';
import type { Converted, SourceBrew } from './types';
import {
  exceedsLength,
  readIntegerInRange,
  readNumber,
  readNumberInRange,
  readOption,
  readShortText,
  readText,
  readTimestamp,
} from './values';

const BOILING_POINT_F = 212;

export interface BrewContext {
  maxRating: number;
  /** Called for a brew without a readable date. */
  getFallbackBrewedAt: () => string;
}

/** Scales a rating to 5 stars and rounds it to the nearest step. */
function scaleRating(value: unknown, maxRating: number): number | null {
  const rating = readNumber(value);
  if (rating === null || rating <= 0 || rating > maxRating) {
    return null;
  }
  const stepCount = Math.round((rating * RATING_RANGE.max) / RATING_STEP / maxRating);
  return clampToRange(stepCount * RATING_STEP, RATING_RANGE);
}

function readTemperature(reader: FieldReader, value: unknown): number | null {
  const degrees = readNumber(value);
  if (degrees === null || degrees <= TEMPERATURE_RANGE_C.max || degrees > BOILING_POINT_F) {
    return readIntegerInRange(value, TEMPERATURE_RANGE_C);
  }
  const degreesC = Math.round(((degrees - 32) * 5) / 9);
  reader.addAdjustment('fahrenheit', `${degrees} °F became ${degreesC} °C`);
  return degreesC;
}

function readTags(reader: FieldReader, value: unknown): string[] {
  const candidates = Array.isArray(value) ? value.map(readText) : splitNames(readText(value));
  const tags: string[] = [];
  for (const tag of deduplicateTags(candidates.filter(Boolean))) {
    if (tags.length === MAX_TAG_COUNT || exceedsLength(tag, MAX_TAG_LENGTH)) {
      reader.rejectValue('Flavour', tag);
    } else {
      tags.push(tag);
    }
  }
  return tags;
}

function readBrewedAt(reader: FieldReader, value: unknown, getFallback: () => string): string {
  const brewedAt = reader.readField('Date', value, readTimestamp);
  if (brewedAt === null) {
    reader.addAdjustment('filledIn', 'Date set to that of the oldest brew');
  }
  return brewedAt ?? getFallback();
}

/** The user's own text comes first, so that it is the last to be cut. Call after every other field. */
function composeNotes(reader: FieldReader, source: SourceBrew): string | null {
  const movedLines = reader.adjustments
    .filter(adjustment => adjustment.kind === 'movedToNotes')
    .map(adjustment => adjustment.description);
  const addedText = [...movedLines, ...source.detailLines].join('\n');
  return reader.readLimitedText(
    'Notes',
    `${readText(source.notes)}\n\n${addedText}`,
    MAX_NOTES_LENGTH,
  );
}

/** Always returns a valid, private brew. An invalid value moves to the notes. */
export function convertBrew(
  source: SourceBrew,
  { maxRating, getFallbackBrewedAt }: BrewContext,
): Converted<BrewFields> {
  const reader = new FieldReader('movedToNotes');
  const method =
    reader.readField('Method', source.method, value => readOption(value, BREW_METHODS)) ?? 'other';
  const fields: BrewFields = {
    id: source.id,
    bagId: source.bagId,
    method,
    brewedAt: readBrewedAt(reader, source.brewedAt, getFallbackBrewedAt),
    doseG: reader.readField('Dose', source.doseG, value => readNumberInRange(value, DOSE_RANGE_G)),
    waterG: reader.readField(getWaterLabel(method), source.waterG, value =>
      readNumberInRange(value, WATER_RANGE_G),
    ),
    grind: reader.readField('Grind', source.grind, value => readShortText(value, MAX_GRIND_LENGTH)),
    tempC: reader.readField('Temperature', source.tempC, value => readTemperature(reader, value)),
    timeSec: reader.readField('Time', source.timeSec, value =>
      readIntegerInRange(value, TIME_RANGE_SEC),
    ),
    rating: reader.readField('Rating', source.rating, value => scaleRating(value, maxRating)),
    tags: readTags(reader, source.tags),
    notes: composeNotes(reader, source),
    visibility: 'private',
    photoKey: null,
    localPhoto: null,
  };
  return { fields, adjustments: reader.adjustments };
}
