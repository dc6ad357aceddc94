import type { NumberRange } from '../../limits';
import type { JsonObject } from '../../values/json';
import { readNumber, readNumberInRange, readObject, readText } from '../values';

// 1e11 is the year 5138 in seconds and 1973 in milliseconds, so the unit is never ambiguous.
const UNIX_TIME_RANGE_SEC: NumberRange = { min: 1, max: 1e11 };
const UNIX_TIME_RANGE_MS: NumberRange = { min: 1e11, max: 1e14 };

/** Beanconqueror stores 0 or the empty string for a value that was not entered. */
export function readEnteredValue(value: unknown): unknown {
  return readNumber(value) === 0 || readText(value) === '' ? null : value;
}

export function readTimeSec(record: JsonObject): number | null {
  const value = readObject(record.config).unix_timestamp;
  const timeMs = readNumberInRange(value, UNIX_TIME_RANGE_MS);
  return timeMs === null ? readNumberInRange(value, UNIX_TIME_RANGE_SEC) : timeMs / 1000;
}

export function toTimestamp(timeSec: number): string {
  return new Date(timeSec * 1000).toISOString();
}

/** Returns the option of the first pattern that matches `text`. */
export function findMatchingOption<Option>(
  text: string,
  patterns: readonly [Option, RegExp][],
): Option | null {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
