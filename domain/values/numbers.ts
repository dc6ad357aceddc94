import { clampToRange, type NumberRange } from '../limits';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses `18.5` or `18,5`. Returns null for any other text, including the empty string. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** True for text such as `1,250`, which is 1250 or 1.25 depending on the locale. */
export function isAmbiguousDecimal(text: string): boolean {
  return GROUPED_THOUSANDS_PATTERN.test(text.trim());
}

/** Rounds to two decimal places, which removes the floating-point error of sums. */
export function roundDecimal(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Formats with up to two decimal places and no grouping. Null gives the empty string. */
export function formatDecimal(value: number | null): string {
  return value === null ? '' : String(roundDecimal(value));
}

/** Formats `1204` as `1,204`. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Adds `delta` to `value` without floating-point error, staying inside `range`. */
export function stepDecimal(value: number, delta: number, range: NumberRange): number {
  return clampToRange(roundDecimal(value + delta), range);
}
