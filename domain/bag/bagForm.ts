import { z } from 'zod';
import type { ScanResult } from '../../services/api/generated';
import { BAG_WEIGHT_RANGE_G, MAX_NAME_LENGTH } from '../limits';
import {
  buildDecimalSchema,
  buildOptionalTextSchema,
  buildTextSchema,
} from '../values/fieldSchemas';
import { collapseWhitespace } from '../values/names';
import { formatDecimal } from '../values/numbers';
import { PROCESSES, ROAST_LEVELS } from './bag';

function buildNameSchema(requiredMessage: string): z.ZodType<string, string> {
  return buildTextSchema(MAX_NAME_LENGTH).min(1, requiredMessage).transform(collapseWhitespace);
}

/** The form's values as typed, valid or not. */
export const bagDraftSchema = z.object({
  roasterName: z.string(),
  beanName: z.string(),
  originCountry: z.string(),
  originRegion: z.string(),
  process: z.enum(PROCESSES).nullable(),
  roastLevel: z.enum(ROAST_LEVELS).nullable(),
  roastDate: z.string().nullable(),
  weightG: z.string(),
});

export const bagFormSchema = bagDraftSchema.extend({
  roasterName: buildNameSchema('Enter the roaster.'),
  beanName: buildNameSchema('Enter the bean name.'),
  originCountry: buildOptionalTextSchema(MAX_NAME_LENGTH),
  originRegion: buildOptionalTextSchema(MAX_NAME_LENGTH),
  weightG: buildDecimalSchema(BAG_WEIGHT_RANGE_G, 'g'),
});

export type BagFormValues = z.input<typeof bagFormSchema>;
export type BagFormField = keyof BagFormValues;
export type BagDetails = z.output<typeof bagFormSchema>;

const BAG_FORM_FIELDS = bagDraftSchema.keyof().options;

export function toBagFormValues(details: Partial<BagDetails>): BagFormValues {
  return {
    roasterName: details.roasterName ?? '',
    beanName: details.beanName ?? '',
    originCountry: details.originCountry ?? '',
    originRegion: details.originRegion ?? '',
    process: details.process ?? null,
    roastLevel: details.roastLevel ?? null,
    roastDate: details.roastDate ?? null,
    weightG: formatDecimal(details.weightG ?? null),
  };
}

export function getScannedValues(result: ScanResult): BagFormValues {
  return toBagFormValues({
    ...result,
    roasterName: result.roaster ?? '',
    beanName: result.beanName ?? '',
  });
}

export function listEmptyFields(values: BagFormValues): BagFormField[] {
  return BAG_FORM_FIELDS.filter(field => !values[field]?.trim());
}

function copyFields(
  values: BagFormValues,
  source: BagFormValues,
  fields: readonly BagFormField[],
): BagFormValues {
  return { ...values, ...Object.fromEntries(fields.map(field => [field, source[field]])) };
}

/** Returns `values` with each empty field taken from `source`. */
export function fillEmptyFields(values: BagFormValues, source: BagFormValues): BagFormValues {
  return copyFields(values, source, listEmptyFields(values));
}

/** Replaces the previous scan's values with the next scan's, and keeps what the user changed. */
export function applyRescan(
  values: BagFormValues,
  previousScan: BagFormValues,
  nextScan: BagFormValues,
): BagFormValues {
  const unchangedFields = BAG_FORM_FIELDS.filter(field => values[field] === previousScan[field]);
  return copyFields(values, nextScan, [...unchangedFields, ...listEmptyFields(values)]);
}

/** Counts the fields that at least one of `results` filled. */
export function countScannedFields(results: readonly ScanResult[]): number {
  const values = results.map(getScannedValues).reduce(fillEmptyFields, toBagFormValues({}));
  return BAG_FORM_FIELDS.length - listEmptyFields(values).length;
}
