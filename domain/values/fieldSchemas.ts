import { z } from 'zod';
import { isInRange, type NumberRange } from '../limits';
import { formatInteger, isAmbiguousDecimal, parseDecimal } from './numbers';
import { countCodePoints } from './text';

/** A text field of at most `maxLength` code points. The output is trimmed. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => countCodePoints(text) <= maxLength,
      `Use up to ${formatInteger(maxLength)} characters.`,
    );
}

/** Like `buildTextSchema`, but an empty field gives null. */
export function buildOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return buildTextSchema(maxLength).transform(text => (text === '' ? null : text));
}

/** A text field that holds a number in `range`. An empty field gives null. */
export function buildDecimalSchema(
  range: NumberRange,
  unit: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .refine(text => text === '' || parseDecimal(text) !== null, 'Enter a number.')
    .refine(text => !isAmbiguousDecimal(text), 'Use up to two decimals and no thousands separator.')
    .transform(parseDecimal)
    .refine(
      value => value === null || isInRange(value, range),
      `Enter ${range.min} to ${range.max} ${unit}.`,
    );
}
