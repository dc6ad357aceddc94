import { buildCoffeeKey, findOpenBag, isBagOpen, type CoffeeFields } from './bag';
import type { BrewParameters, Recipe } from './brew';
import { DEFAULTED_FIELDS, type BrewFormValues } from './brewForm';
import { formatDecimal } from './numbers';
import { getDefaultMethod, getDefaultRecipe, type RecipeSource } from './recipeDefaults';
import { formatBrewTime } from './recipeFormat';
import type { BagRecord, BrewRecord } from './records';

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
export function applyDefaults(
  values: BrewFormValues,
  history: readonly RecipeSource[],
): BrewFormValues {
  const { bagId, editedFields } = values;
  const method = editedFields.includes('method') ? values.method : getDefaultMethod(history, bagId);
  return {
    ...values,
    method,
    ...formatRecipeValues(getDefaultRecipe(history, bagId, method)),
    ...Object.fromEntries(editedFields.map(field => [field, values[field]])),
  };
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
      return applyDefaults({ ...EMPTY_VALUES, bagId: getDefaultBagId(bags, brews) }, brews);
    case 'bag':
      return applyDefaults({ ...EMPTY_VALUES, bagId: source.bagId }, brews);
    case 'repeat':
      return applyDefaults({ ...EMPTY_VALUES, bagId: source.brew.bagId }, [source.brew]);
    case 'edit':
      return buildEditValues(source.brew);
    case 'catalog': {
      const bagId = findOpenBag(bags, source.coffee)?.id ?? null;
      const history = source.recipe === null ? brews : [{ ...source.recipe, bagId }];
      return applyDefaults({ ...EMPTY_VALUES, bagId, catalogCoffee: source.coffee }, history);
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
