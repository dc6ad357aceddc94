import type { Visibility } from '../../services/api/generated';
import { getCurrentBagId, isBagOpen } from '../bag/bag';
import type { BagSummary } from '../bag/bagInventory';
import { METHOD_LABELS } from '../brew/brew';
import { getDefaultMethod, getDefaultRecipe } from '../brew/recipeDefaults';
import { formatGrams, formatGrind } from '../brew/recipeFormat';
import type { BrewFields, BrewRecord } from '../records';
import { joinDetails } from '../values/text';

const MAX_PAGE_COUNT = 4;

/** The fields that Quick Log copies. */
export type QuickLogTemplate = Pick<BrewRecord, 'bagId' | 'method' | 'doseG' | 'waterG' | 'grind'>;

export interface QuickLogPage {
  /** Identifies the bag and method pair. */
  key: string;
  template: QuickLogTemplate;
  summary: BagSummary;
}

/** Maps the bag of `latestBrew`, if it is finished, to the open bag of the same coffee. */
function indexSummaries(
  summaries: readonly BagSummary[],
  latestBrew: BrewRecord | undefined,
): Map<string, BagSummary | undefined> {
  const summariesByBagId = new Map<string, BagSummary | undefined>(
    summaries.map(summary => [summary.bag.id, summary]),
  );
  if (latestBrew !== undefined) {
    const bags = summaries.map(summary => summary.bag);
    const currentBagId = getCurrentBagId(bags, latestBrew.bagId);
    summariesByBagId.set(latestBrew.bagId, summariesByBagId.get(currentBagId));
  }
  return summariesByBagId;
}

/**
 * Returns the most recent bag and method pairs, each with its last recipe. The first page is always
 * the latest brew; the others belong to open bags. `brews` is ordered newest first.
 */
export function listQuickLogPages(
  brews: readonly BrewRecord[],
  summaries: readonly BagSummary[],
): QuickLogPage[] {
  const summariesByBagId = indexSummaries(summaries, brews[0]);
  const pages: QuickLogPage[] = [];
  for (const brew of brews) {
    const summary = summariesByBagId.get(brew.bagId);
    if (summary === undefined || (pages.length > 0 && !isBagOpen(summary.bag))) {
      continue;
    }
    if (!pages.some(page => page.summary === summary && page.template.method === brew.method)) {
      const bagId = summary.bag.id;
      pages.push({ key: `${bagId}:${brew.method}`, template: { ...brew, bagId }, summary });
    }
    if (pages.length === MAX_PAGE_COUNT) {
      break;
    }
  }
  return pages;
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
