import { buildBrew } from '../../dev/testing/builders';
import {
  formatBrewSummary,
  formatFullRecipe,
  formatSharedRecipe,
  splitQuantity,
} from './recipeFormat';

test('the summary of a filter brew has its dose and ratio', () => {
  expect(formatBrewSummary(buildBrew())).toBe('Pour over · 18 g · 1:15.6');
});

test('the summary of an espresso has its dose, yield and time', () => {
  const brew = buildBrew({ method: 'espresso', waterG: 38, timeSec: 28 });

  expect(formatBrewSummary(brew)).toBe('Espresso · 18 → 38 g · 28 s');
});

test('a summary omits missing values', () => {
  expect(formatBrewSummary(buildBrew({ method: 'espresso', doseG: null }))).toBe('Espresso');
});

test('a shared recipe keeps a temperature of 0', () => {
  expect(formatSharedRecipe(buildBrew({ method: 'cold_brew', tempC: 0 }))).toBe(
    'Cold brew · 1:15.6 · 0 °C',
  );
});

test('a full recipe labels a grind that is a bare number', () => {
  expect(formatFullRecipe(buildBrew({ grind: '12' }))).toBe('18 g · 280 g · grind 12');
});

test.each([
  ['22 clicks', { value: '22', unit: 'clicks' }],
  ['medium fine', { value: 'medium fine' }],
  ['3:05', { value: '3:05' }],
])('splitQuantity splits %j', (text, expected) => {
  expect(splitQuantity(text)).toEqual(expected);
});
