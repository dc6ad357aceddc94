import type { Recipe } from './brew';

const MILLIGRAMS_PER_GRAM = 1000;

/** Formats `waterG / doseG` as `1:15.6`, rounding half up. Null without both values. */
export function formatRatio({ doseG, waterG }: Pick<Recipe, 'doseG' | 'waterG'>): string | null {
  if (doseG === null || waterG === null || doseG <= 0) {
    return null;
  }
  // Integer operands keep a tie exact: (307 / 20).toFixed(1) gives 15.3, not 15.4.
  const doseMg = Math.round(doseG * MILLIGRAMS_PER_GRAM);
  const waterMg = Math.round(waterG * MILLIGRAMS_PER_GRAM);
  const ratioTenths = Math.round((waterMg * 10) / doseMg);
  return `1:${(ratioTenths / 10).toFixed(1)}`;
}
