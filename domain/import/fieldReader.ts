import { formatInteger } from '../values/numbers';
import type { Adjustment, AdjustmentKind } from './types';
import { exceedsLength, readText } from './values';

const MAX_QUOTED_VALUE_LENGTH = 200;

function truncateText(text: string, maxLength: number): string {
  // A code point has at most two UTF-16 units, so the first slice bounds the work on huge values.
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('')
    .trimEnd();
}

/** Reads the fields of one record and collects what it had to change. */
export class FieldReader {
  readonly adjustments: Adjustment[] = [];
  private readonly invalidValueKind: AdjustmentKind;

  constructor(invalidValueKind: AdjustmentKind) {
    this.invalidValueKind = invalidValueKind;
  }

  addAdjustment(kind: AdjustmentKind, description: string): void {
    this.adjustments.push({ kind, description });
  }

  rejectValue(label: string, value: unknown): void {
    const text = truncateText(readText(value), MAX_QUOTED_VALUE_LENGTH);
    this.addAdjustment(this.invalidValueKind, `${label}: ${text}`);
  }

  /** Returns null for an empty value, and rejects any other value for which `parse` returns null. */
  readField<Value>(
    label: string,
    value: unknown,
    parse: (value: unknown) => Value | null,
  ): Value | null {
    if (readText(value) === '') {
      return null;
    }
    const parsedValue = parse(value);
    if (parsedValue === null) {
      this.rejectValue(label, value);
    }
    return parsedValue;
  }

  /** Returns null for empty text, and cuts text that is longer than `maxLength`. */
  readLimitedText(label: string, value: unknown, maxLength: number): string | null {
    const text = readText(value);
    if (!exceedsLength(text, maxLength)) {
      return text === '' ? null : text;
    }
    this.addAdjustment('shortened', `${label} cut to ${formatInteger(maxLength)} characters`);
    return truncateText(text, maxLength);
  }
}
