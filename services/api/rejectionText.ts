import type { Rejection } from '../../domain/records';
import { getErrorCodeText } from './errorText';

const FIELD_LABELS: Record<string, string> = {
  bagId: 'coffee',
  barcode: 'barcode',
  beanName: 'coffee name',
  brewedAt: 'date',
  doseG: 'dose',
  grind: 'grind',
  method: 'method',
  notes: 'notes',
  originCountry: 'country',
  originRegion: 'region',
  process: 'process',
  rating: 'rating',
  roastDate: 'roast date',
  roasterName: 'roaster',
  roastLevel: 'roast level',
  tags: 'flavours',
  tempC: 'temperature',
  timeSec: 'brew time',
  waterG: 'water',
  weightAdjustmentG: 'amount left',
  weightG: 'weight',
};

/** Returns the text that tells users why the server refused a record or its photo. */
export function getRejectionText({ code, fields }: Rejection): string {
  const labels = new Set(fields.flatMap(({ field }) => FIELD_LABELS[field] ?? []));
  return labels.size === 0 ? getErrorCodeText(code) : `Check the ${[...labels].join(' and ')}.`;
}
