import {
  buildCoffeeKey,
  findOpenBag,
  getCurrentBagId,
  isBagOpen,
  type CoffeeFields,
} from '../bag/bag';
import type { BagRecord, BrewRecord } from '../records';
import { formatDecimal } from '../values/numbers';
import type { BrewParameters, Recipe } from './brew';
import { DEFAULTED_FIELDS, type BrewFormValues } from './brewForm';
import {
  buildRecipeHistory,
  getDefaultMethod,
  getDefaultRecipe,
  type RecipeSource,
} from './recipeDefaults';
import { formatBrewTime } from './recipeFormat';

/** What the form was opened for. */
export type BrewFormSource =
  | { kind: 'new' }
  | { kind: 'bag'; bagId: string }
  | { kind: 'repeat'; brew: BrewRecord }
  | { kind: 'edit'; brew: BrewRecord }
  | { kind: 'catalog'; coffee: CoffeeFields; recipe: BrewParameters | null };

const EMPTY_VALUES: BrewFormValues = {
  bagId: null,
  catalogCoffee: null,
  method: 'other',
  doseG: '',
  waterG: '',
  grind: '',
  tempC: '',
  timeSec: '',
  rating: '',
  tags: [],
  notes: '',
  brewedAt: null,
  visibility: null,
  photoChange: null,
  timerStartedAtMs: null,
  editedFields: [],
};

function formatRecipeValues(recipe: Recipe): Pick<BrewFormValues, keyof Recipe> {
  return {
    doseG: formatDecimal(recipe.doseG),
    waterG: formatDecimal(recipe.waterG),
    grind: recipe.grind ?? '',
    tempC: formatDecimal(recipe.tempC),
  };
}

/** Fills the method and recipe for the selected bag, except for the `editedFields`. */
function applyDefaults(values: BrewFormValues, history: readonly RecipeSource[]): BrewFormValues {
  const { bagId, editedFields } = values;
  const method = editedFields.includes('method') ? values.method : getDefaultMethod(history, bagId);
  return {
    ...values,
    method,
    ...formatRecipeValues(getDefaultRecipe(history, bagId, method)),
    ...Object.fromEntries(editedFields.map(field => [field, values[field]])),
  };
}

/** Applies the defaults that the logbook gives for the selected coffee. */
export function applyLogbookDefaults(
  values: BrewFormValues,
  bags: readonly BagRecord[],
  brews: readonly BrewRecord[],
): BrewFormValues {
  const coffee = bags.find(bag => bag.id === values.bagId) ?? values.catalogCoffee;
  return applyDefaults(values, buildRecipeHistory(brews, bags, coffee));
}

function buildEditValues(brew: BrewRecord): BrewFormValues {
  return {
    ...EMPTY_VALUES,
    ...formatRecipeValues(brew),
    bagId: brew.bagId,
    method: brew.method,
    timeSec: formatBrewTime(brew.timeSec) ?? '',
    rating: formatDecimal(brew.rating),
    tags: brew.tags,
    notes: brew.notes ?? '',
    // Correcting the bag or method of a recorded brew must not rewrite its recipe.
    editedFields: [...DEFAULTED_FIELDS],
  };
}

/** Returns the latest brew's bag unless it is finished, else the first open bag. */
function getDefaultBagId(bags: readonly BagRecord[], brews: readonly BrewRecord[]): string | null {
  const openBags = bags.filter(isBagOpen);
  return (openBags.find(bag => bag.id === brews[0]?.bagId) ?? openBags[0])?.id ?? null;
}

/** `bags` and `brews` are ordered most recent first. */
export function buildInitialValues(
  source: BrewFormSource,
  bags: readonly BagRecord[],
  brews: readonly BrewRecord[],
): BrewFormValues {
  switch (source.kind) {
    case 'new':
      return applyLogbookDefaults(
        { ...EMPTY_VALUES, bagId: getDefaultBagId(bags, brews) },
        bags,
        brews,
      );
    case 'bag':
      return applyLogbookDefaults({ ...EMPTY_VALUES, bagId: source.bagId }, bags, brews);
    case 'repeat':
      return applyDefaults({ ...EMPTY_VALUES, bagId: getCurrentBagId(bags, source.brew.bagId) }, [
        source.brew,
      ]);
    case 'edit':
      return buildEditValues(source.brew);
    case 'catalog': {
      const bagId = findOpenBag(bags, source.coffee)?.id ?? null;
      const values = { ...EMPTY_VALUES, bagId, catalogCoffee: source.coffee };
      return source.recipe === null
        ? applyLogbookDefaults(values, bags, brews)
        : applyDefaults(values, [{ ...source.recipe, bagId }]);
    }
  }
}

/** Equal for sources that start the same form, so that a draft of one applies to the other. */
export function buildSourceKey(source: BrewFormSource): string {
  switch (source.kind) {
    case 'new':
      return source.kind;
    case 'bag':
      return source.bagId;
    case 'repeat':
      return source.brew.id;
    case 'edit':
      return source.brew.updatedAt;
    case 'catalog':
      return JSON.stringify([buildCoffeeKey(source.coffee), source.recipe]);
  }
}
