import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { v5 as deriveUuid } from 'uuid';
import { isInRange, type NumberRange } from '../limits';
import type { RecordKind } from '../records';
import { toCalendarDate } from '../values/dates';
import { isJsonObject, type JsonObject } from '../values/json';
import { isAmbiguousDecimal, parseDecimal } from '../values/numbers';
import { countCodePoints } from '../values/text';

/** Inside the years that the server accepts, in every time zone. */
const YEAR_RANGE: NumberRange = { min: 1901, max: 9998 };
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}/;
const OTHER_DATE_FORMATS = ['d/M/y', 'M/d/y', 'd.M.y', 'y/M/d', 'd MMMM y', 'MMMM d, y'];

export function readObject(value: unknown): JsonObject {
  return isJsonObject(value) ? value : {};
}

export function readObjects(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.filter(isJsonObject) : [];
}

/** Returns any value as trimmed text, without the NUL characters that the server refuses. */
export function readText(value: unknown): string {
  if (value === null || value === undefined) {
    return '';
  }
  return typeof value === 'string' ? value.replaceAll('\0', '').trim() : JSON.stringify(value);
}

export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

export function readShortText(value: unknown, maxLength: number): string | null {
  const text = readText(value);
  return exceedsLength(text, maxLength) ? null : text;
}

/** Reads a number, or text such as `18,5`. Returns null for `1,250`, which has two readings. */
export function readNumber(value: unknown): number | null {
  if (typeof value === 'string') {
    return isAmbiguousDecimal(value) ? null : parseDecimal(value);
  }
  return typeof value === 'number' ? value : null;
}

export function readNumberInRange(value: unknown, range: NumberRange): number | null {
  const number = readNumber(value);
  return number !== null && isInRange(number, range) ? number : null;
}

export function readIntegerInRange(value: unknown, range: NumberRange): number | null {
  const number = readNumberInRange(value, range);
  return number === null ? null : Math.round(number);
}

export function readOption<Option extends string>(
  value: unknown,
  options: readonly Option[],
): Option | null {
  const text = readText(value).toLowerCase();
  return options.find(option => option === text) ?? null;
}

function isSupportedDate(date: Date): boolean {
  return isValid(date) && isInRange(date.getFullYear(), YEAR_RANGE);
}

/** Reads an ISO 8601 date or instant, and returns it in the `toISOString` format. */
export function readTimestamp(value: unknown): string | null {
  const text = readText(value);
  const date = parseISO(text);
  return CALENDAR_DATE_PATTERN.test(text) && isSupportedDate(date) ? date.toISOString() : null;
}

/** Returns null for text such as `01/02/2024`, which has two readings. */
function parseOtherDateFormat(text: string): string | null {
  const dates = OTHER_DATE_FORMATS.map(format => parse(text, format, 0)).filter(isSupportedDate);
  const [reading = null, ...otherReadings] = new Set(dates.map(toCalendarDate));
  return otherReadings.length === 0 ? reading : null;
}

/** A UTC instant stands for a day in the device's time zone. Any other form spells out its day. */
export function readCalendarDate(value: unknown): string | null {
  const text = readText(value);
  const timestamp = readTimestamp(text);
  if (timestamp === null) {
    return parseOtherDateFormat(text);
  }
  return text.endsWith('Z')
    ? toCalendarDate(new Date(timestamp))
    : text.slice(0, 'YYYY-MM-DD'.length);
}

/** The same source record always gets the same id for one user, so a second import skips it. */
export function deriveRecordId(userId: string, kind: RecordKind, sourceId: string): string {
  return deriveUuid(new TextEncoder().encode(`${kind}:${sourceId}`), userId);
}
