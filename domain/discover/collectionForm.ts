import { addMonths } from 'date-fns/addMonths';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { Collection } from '../../services/api/generated';
import { toCalendarDate } from '../values/dates';
import { buildTextSchema } from '../values/fieldSchemas';

export const MAX_TITLE_LENGTH = 60;
const DEFAULT_DURATION_MONTHS = 3;

export const MAX_COLLECTION_COFFEE_COUNT = 50;

const coffeeSchema = z.object({ id: z.string(), roasterName: z.string(), beanName: z.string() });

/** The stored form of a draft, which need not be valid. Dates are `YYYY-MM-DD`. */
export const collectionDraftSchema = z.object({
  id: z.string(),
  title: z.string(),
  startsOn: z.iso.date(),
  endsOn: z.iso.date(),
  coffees: z.array(coffeeSchema),
});

export const collectionFormSchema = collectionDraftSchema
  .extend({
    title: buildTextSchema(MAX_TITLE_LENGTH).min(1, 'Enter a title.'),
    coffees: z.array(coffeeSchema).min(1, 'Add at least one coffee.'),
  })
  .refine(({ startsOn, endsOn }) => endsOn >= startsOn, {
    path: ['endsOn'],
    message: 'End on or after the start date.',
  });

export type CollectionFormValues = z.infer<typeof collectionDraftSchema>;
export type CollectionCoffee = z.infer<typeof coffeeSchema>;

export type CollectionPhase = 'upcoming' | 'current' | 'ended';

export function buildCollectionFormValues(
  collection: Collection | undefined,
  today: Date,
): CollectionFormValues {
  if (collection !== undefined) {
    return collectionDraftSchema.parse(collection);
  }
  return {
    id: createUuid(),
    title: '',
    startsOn: toCalendarDate(today),
    endsOn: toCalendarDate(addMonths(today, DEFAULT_DURATION_MONTHS)),
    coffees: [],
  };
}

/** Both ends of the date range are inclusive. */
export function getCollectionPhase(
  { startsOn, endsOn }: Pick<Collection, 'startsOn' | 'endsOn'>,
  today: Date,
): CollectionPhase {
  const date = toCalendarDate(today);
  if (date < startsOn) {
    return 'upcoming';
  }
  return date > endsOn ? 'ended' : 'current';
}
