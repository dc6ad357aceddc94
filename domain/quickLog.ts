import type { Visibility } from '../services/api/generated';
import { METHOD_LABELS } from './brew';
import { getDefaultMethod, getDefaultRecipe } from './recipeDefaults';
import { formatGrams, formatGrind } from './recipeFormat';
import { joinDetails } from './text';
import type { BrewFields, BrewRecord } from './records';

const MAX_PAIR_COUNT = 4;

/** The fields that Quick Log copies. */
export type QuickLogTemplate = Pick<BrewRecord, 'bagId' | 'method' | 'doseG' | 'waterG' | 'grind'>;

/**
 * Returns the last brew of each of the most recent bag and method pairs. The first is always the
 * latest brew; the others belong to open bags. `brews` is ordered newest first.
 */
export function listQuickLogTemplates(
  brews: readonly BrewRecord[],
  openBagIds: ReadonlySet<string>,
): QuickLogTemplate[] {
  const templates = brews.slice(0, 1);
  for (const brew of brews) {
    if (templates.length === MAX_PAIR_COUNT) {
      break;
    }
    if (
      openBagIds.has(brew.bagId) &&
      !templates.some(({ bagId, method }) => bagId === brew.bagId && method === brew.method)
    ) {
      templates.push(brew);
    }
  }
  return templates;
}

/** Returns what a Quick Log of one bag copies. `brews` is ordered newest first. */
export function buildBagTemplate(brews: readonly BrewRecord[], bagId: string): QuickLogTemplate {
  const method = getDefaultMethod(brews, bagId);
  const { doseG, waterG, grind } = getDefaultRecipe(brews, bagId, method);
  return { bagId, method, doseG, waterG, grind };
}

export function buildQuickLogBrew(
  { bagId, method, doseG, waterG, grind }: QuickLogTemplate,
  defaultVisibility: Visibility,
  now: Date,
): Omit<BrewFields, 'id'> {
  return {
    bagId,
    method,
    doseG,
    waterG,
    grind,
    tempC: null,
    timeSec: null,
    rating: null,
    tags: [],
    notes: null,
    photoKey: null,
    localPhoto: null,
    visibility: defaultVisibility,
    brewedAt: now.toISOString(),
  };
}

/** Formats `Pour over · 18 g · 280 g · 22 clicks`. */
export function formatQuickLogTemplate({ method, doseG, waterG, grind }: QuickLogTemplate): string {
  return joinDetails([
    METHOD_LABELS[method],
    formatGrams(doseG),
    formatGrams(waterG),
    formatGrind(grind),
  ]);
}
