import { buildCoffee } from '../../dev/testing/catalogBuilders';
import { parseCalendarDate } from '../values/dates';
import { collectionFormSchema, getCollectionPhase } from './collectionForm';

const values = {
  id: 'collection-1',
  title: 'Winter warmers',
  startsOn: '2026-12-01',
  endsOn: '2027-02-28',
  coffees: [buildCoffee()],
};

test.each([
  ['2026-11-30', 'upcoming'],
  ['2026-12-01', 'current'],
  ['2027-02-28', 'current'],
  ['2027-03-01', 'ended'],
])('on %s the collection is %s', (date, expected) => {
  expect(getCollectionPhase(values, parseCalendarDate(date))).toBe(expected);
});

test('accepts a collection that lasts one day', () => {
  expect(collectionFormSchema.safeParse({ ...values, endsOn: values.startsOn }).success).toBe(true);
});

test.each([
  ['title', '  '],
  ['title', 'a'.repeat(61)],
  ['endsOn', '2026-11-30'],
  ['coffees', []],
])('refuses %s %j', (field, value) => {
  const { error } = collectionFormSchema.safeParse({ ...values, [field]: value });

  expect(error?.issues).toMatchObject([{ path: [field] }]);
});
