import { buildBrew } from '../../dev/testing/builders';
import { getDefaultMethod, getDefaultRecipe } from './recipeDefaults';

const brews = [
  buildBrew({ bagId: 'b', method: 'moka' }),
  buildBrew({ bagId: 'b', grind: '24' }),
  buildBrew({ bagId: 'a', grind: '12' }),
];

test('a bag and method get their own last recipe', () => {
  expect(getDefaultRecipe(brews, 'a', 'pour_over').grind).toBe('12');
});

test("a new bag gets the method's last recipe", () => {
  expect(getDefaultRecipe(brews, 'new', 'pour_over').grind).toBe('24');
});

test('an unused method gets a starting recipe', () => {
  expect(getDefaultRecipe(brews, 'a', 'espresso')).toEqual({
    doseG: 18,
    waterG: 36,
    grind: null,
    tempC: 93,
  });
});

test('the last temperature outlasts a Quick Log, which records none', () => {
  const history = [buildBrew({ bagId: 'a' }), buildBrew({ bagId: 'a', tempC: 96 })];

  expect(getDefaultRecipe(history, 'a', 'pour_over').tempC).toBe(96);
});

test('a bag gets its own last method', () => {
  expect(getDefaultMethod(brews, 'a')).toBe('pour_over');
});

test("a new bag gets the user's last method", () => {
  expect(getDefaultMethod(brews, 'new')).toBe('moka');
});
