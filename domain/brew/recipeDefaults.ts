import type { BrewMethod } from '../../services/api/generated';
import { listCoffeeBrews, type CoffeeNames } from '../bag/bag';
import type { BagRecord, BrewRecord } from '../records';
import type { Recipe } from './brew';

/** A brew as far as defaults read it. */
export type RecipeSource = Recipe & { bagId: string | null; method: BrewMethod };

const DEFAULT_METHOD: BrewMethod = 'pour_over';

/** Grind is null because a setting is specific to one grinder. */
const STARTING_RECIPES: Record<BrewMethod, Recipe> = {
  pour_over: { doseG: 15, waterG: 250, grind: null, tempC: 94 },
  espresso: { doseG: 18, waterG: 36, grind: null, tempC: 93 },
  aeropress: { doseG: 15, waterG: 220, grind: null, tempC: 90 },
  french_press: { doseG: 30, waterG: 500, grind: null, tempC: 95 },
  moka: { doseG: 15, waterG: 150, grind: null, tempC: null },
  cold_brew: { doseG: 75, waterG: 1000, grind: null, tempC: null },
  other: { doseG: 15, waterG: 250, grind: null, tempC: null },
};

/** Puts the brews of `coffee` first, so that a new bag starts from the recipe of an earlier one. */
export function buildRecipeHistory(
  brews: readonly BrewRecord[],
  bags: readonly BagRecord[],
  coffee: CoffeeNames | null | undefined,
): readonly BrewRecord[] {
  return coffee ? [...listCoffeeBrews(brews, bags, coffee), ...brews] : brews;
}

/** Returns the bag's last method, else the user's last method. `brews` is ordered newest first. */
export function getDefaultMethod(brews: readonly RecipeSource[], bagId: string | null): BrewMethod {
  const lastBrew = brews.find(brew => brew.bagId === bagId) ?? brews[0];
  return lastBrew?.method ?? DEFAULT_METHOD;
}

/**
 * Returns the last recipe of the bag and method, else the last recipe of the method, else a
 * starting recipe. `brews` is ordered newest first.
 */
export function getDefaultRecipe(
  brews: readonly RecipeSource[],
  bagId: string | null,
  method: BrewMethod,
): Recipe {
  const methodBrews = brews.filter(brew => brew.method === method);
  const pairBrews = methodBrews.filter(brew => brew.bagId === bagId);
  const history = pairBrews.length > 0 ? pairBrews : methodBrews;
  if (history[0] === undefined) {
    return STARTING_RECIPES[method];
  }
  const { doseG, waterG, grind } = history[0];
  // Quick Log records no temperature, so it comes from the last brew that has one.
  const tempC = history.find(brew => brew.tempC !== null)?.tempC ?? null;
  return { doseG, waterG, grind, tempC };
}
