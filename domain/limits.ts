/** Both ends are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

export const DOSE_RANGE_G: NumberRange = { min: 1, max: 100 };
export const WATER_RANGE_G: NumberRange = { min: 1, max: 2000 };
export const TEMPERATURE_RANGE_C: NumberRange = { min: 0, max: 100 };
export const TIME_RANGE_SEC: NumberRange = { min: 0, max: 86_400 };
export const RATING_RANGE: NumberRange = { min: 0.5, max: 5 };
export const RATING_STEP = 0.5;
export const BAG_WEIGHT_RANGE_G: NumberRange = { min: 1, max: 100_000 };

export const MAX_TAG_COUNT = 10;

// Lengths count Unicode code points after trimming, as the server does.
export const MAX_TAG_LENGTH = 24;
export const MAX_GRIND_LENGTH = 40;
export const MAX_NOTES_LENGTH = 2000;
/** Applies to roaster names, bean names, countries and regions. */
export const MAX_NAME_LENGTH = 100;
export const MAX_BARCODE_LENGTH = 32;

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

export function clampToRange(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}
