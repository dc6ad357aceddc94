import { buildBag, buildBrew } from '../../dev/testing/builders';
import {
  EMPTY_BREW_FILTER,
  filterBrews,
  listDistinctCoffees,
  searchBags,
  type BrewFilter,
} from './logbookSearch';

const guji = buildBag({ id: 'guji' });
const repurchasedGuji = buildBag({ id: 'guji-2', roasterName: 'ridge roasters ' });
const tarrazu = buildBag({
  id: 'tarrazu',
  roasterName: 'Field & Kiln',
  beanName: 'Tarrazú',
  originCountry: 'Costa Rica',
});
const bags = [guji, repurchasedGuji, tarrazu];
const brews = [
  buildBrew({ id: '1', bagId: guji.id, tags: ['Crème brûlée'] }),
  buildBrew({ id: '2', bagId: repurchasedGuji.id, method: 'espresso', notes: 'Sweet (very)' }),
  buildBrew({ id: '3', bagId: tarrazu.id, notes: 'Sweet finish' }),
];

function listMatchingIds(filter: Partial<BrewFilter>) {
  return filterBrews(brews, bags, { ...EMPTY_BREW_FILTER, ...filter }).map(brew => brew.id);
}

test.each([
  ['TARRAZU', ['3']],
  ['rídge', ['1', '2']],
  ['creme', ['1']],
  ['sweet', ['2', '3']],
  [' sweet  guji ', ['2']],
  ['(very', ['2']],
  ['null', []],
  ['  ', ['1', '2', '3']],
])('the query %j matches brews %j', (query, expected) => {
  expect(listMatchingIds({ query })).toEqual(expected);
});

test('the coffee filter covers every bag of the coffee', () => {
  expect(listMatchingIds({ coffee: guji })).toEqual(['1', '2']);
});

test('a method and a query must both match', () => {
  expect(listMatchingIds({ method: 'pour_over', query: 'sweet' })).toEqual(['3']);
});

test('searchBags matches origins', () => {
  expect(searchBags(bags, 'costa')).toEqual([tarrazu]);
});

test('listDistinctCoffees keeps one bag per coffee', () => {
  expect(listDistinctCoffees(bags)).toEqual([guji, tarrazu]);
});
