import { PROCESSES, ROAST_LEVELS } from '../bag/bag';
import {
  BAG_WEIGHT_RANGE_G,
  MAX_BARCODE_LENGTH,
  MAX_NAME_LENGTH,
  type NumberRange,
} from '../limits';
import type { BagFields } from '../records';
import { FieldReader } from './fieldReader';
import type { Converted, SourceBag } from './types';
import {
  readCalendarDate,
  readNumberInRange,
  readOption,
  readShortText,
  readText,
  readTimestamp,
} from './values';

const WEIGHT_ADJUSTMENT_RANGE_G: NumberRange = { min: -1_000_000, max: 1_000_000 };

/** Always returns a valid bag. A bag has no notes, so an invalid value is omitted. */
export function convertBag(source: SourceBag): Converted<BagFields> {
  const reader = new FieldReader('omitted');

  function readName(label: string, value: unknown, placeholder: string): string {
    const singleLine = readText(value).replace(/[\t\r\n]+/g, ' ');
    const name = reader.readLimitedText(label, singleLine, MAX_NAME_LENGTH);
    if (name === null) {
      reader.addAdjustment('filledIn', `${label} set to "${placeholder}"`);
    }
    return name ?? placeholder;
  }

  const fields: BagFields = {
    id: source.id,
    roasterName: readName('Roaster', source.roasterName, 'Unknown roaster'),
    beanName: readName('Name', source.beanName, 'Unknown coffee'),
    originCountry: reader.readLimitedText('Country', source.originCountry, MAX_NAME_LENGTH),
    originRegion: reader.readLimitedText('Region', source.originRegion, MAX_NAME_LENGTH),
    process: reader.readField('Process', source.process, value => readOption(value, PROCESSES)),
    roastLevel: reader.readField('Roast level', source.roastLevel, value =>
      readOption(value, ROAST_LEVELS),
    ),
    barcode: reader.readField('Barcode', source.barcode, value =>
      readShortText(value, MAX_BARCODE_LENGTH),
    ),
    roastDate: reader.readField('Roast date', source.roastDate, readCalendarDate),
    weightG: reader.readField('Bag size', source.weightG, value =>
      readNumberInRange(value, BAG_WEIGHT_RANGE_G),
    ),
    weightAdjustmentG:
      reader.readField('Amount correction', source.weightAdjustmentG, value =>
        readNumberInRange(value, WEIGHT_ADJUSTMENT_RANGE_G),
      ) ?? 0,
    finishedAt: reader.readField('Finish date', source.finishedAt, readTimestamp),
    photoKey: null,
    localPhoto: null,
  };
  return { fields, adjustments: reader.adjustments };
}
