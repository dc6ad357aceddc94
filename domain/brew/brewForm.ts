import { z } from 'zod';
import { PROCESSES, ROAST_LEVELS } from '../bag/bag';
import {
  DOSE_RANGE_G,
  isInRange,
  MAX_GRIND_LENGTH,
  MAX_NOTES_LENGTH,
  RATING_RANGE,
  RATING_STEP,
  TEMPERATURE_RANGE_C,
  TIME_RANGE_SEC,
  WATER_RANGE_G,
} from '../limits';
import { parseDuration } from '../values/duration';
import { buildDecimalSchema, buildOptionalTextSchema } from '../values/fieldSchemas';
import { BREW_METHODS } from './brew';
import { formatRatio } from './ratio';

/** The fields that choosing a bag or a method fills. */
export const DEFAULTED_FIELDS = ['method', 'doseG', 'waterG', 'grind', 'tempC'] as const;

export type DefaultedField = (typeof DEFAULTED_FIELDS)[number];

const coffeeFieldsSchema = z.object({
  roasterName: z.string(),
  beanName: z.string(),
  originCountry: z.string().nullable(),
  originRegion: z.string().nullable(),
  process: z.enum(PROCESSES).nullable(),
  roastLevel: z.enum(ROAST_LEVELS).nullable(),
});

/** The form's state as typed, valid or not. A draft stores it. */
export const brewFormValuesSchema = z.object({
  bagId: z.string().nullable(),
  /** Applies while `bagId` is null: saving creates a bag of this coffee. */
  catalogCoffee: coffeeFieldsSchema.nullable(),
  method: z.enum(BREW_METHODS),
  doseG: z.string(),
  waterG: z.string(),
  grind: z.string(),
  tempC: z.string(),
  timeSec: z.string(),
  rating: z.string(),
  tags: z.array(z.string()),
  notes: z.string(),
  /** Null keeps an edited brew's value, and gives a new brew the time of saving. */
  brewedAt: z.string().nullable(),
  /** Null keeps an edited brew's value, and gives a new brew the user's default. */
  visibility: z.enum(['private', 'public']).nullable(),
  /** Null keeps an edited brew's photo. A null `fileName` removes it. */
  photoChange: z.object({ fileName: z.string().nullable() }).nullable(),
  timerStartedAtMs: z.number().nullable(),
  /** Defaults never overwrite these fields. */
  editedFields: z.array(z.enum(DEFAULTED_FIELDS)),
});

export type BrewFormValues = z.infer<typeof brewFormValuesSchema>;

export const brewFormSchema = brewFormValuesSchema.extend({
  doseG: buildDecimalSchema(DOSE_RANGE_G, 'g'),
  waterG: buildDecimalSchema(WATER_RANGE_G, 'g'),
  grind: buildOptionalTextSchema(MAX_GRIND_LENGTH),
  tempC: buildDecimalSchema(TEMPERATURE_RANGE_C, '°C').refine(
    tempC => tempC === null || Number.isInteger(tempC),
    'Use whole degrees.',
  ),
  timeSec: z
    .string()
    .trim()
    .refine(text => text === '' || parseDuration(text) !== null, 'Enter a time like 3:05 or 28 s.')
    .transform(parseDuration)
    .refine(timeSec => timeSec === null || isInRange(timeSec, TIME_RANGE_SEC), 'Enter up to 24 h.'),
  rating: buildDecimalSchema(RATING_RANGE, 'stars').refine(
    rating => rating === null || rating % RATING_STEP === 0,
    'Use whole or half stars.',
  ),
  notes: buildOptionalTextSchema(MAX_NOTES_LENGTH),
  // A future brew would stay the Quick Log default until its time had passed.
  brewedAt: z
    .string()
    .refine(brewedAt => Date.parse(brewedAt) <= Date.now(), "That time hasn't come yet.")
    .nullable(),
});

export type BrewFormOutput = z.output<typeof brewFormSchema>;

const weightsSchema = brewFormSchema.pick({ doseG: true, waterG: true });

/** Returns the ratio of the typed weights, or null while either is empty or invalid. */
export function formatFormRatio(weights: Pick<BrewFormValues, 'doseG' | 'waterG'>): string | null {
  const result = weightsSchema.safeParse(weights);
  return result.success ? formatRatio(result.data) : null;
}

export const DOSE_STEP_G = 0.1;

export function getWaterStepG(method: BrewFormValues['method']): number {
  return method === 'espresso' ? 0.5 : 5;
}
