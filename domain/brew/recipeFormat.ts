import { formatDuration } from '../values/duration';
import { formatDecimal } from '../values/numbers';
import { joinDetails } from '../values/text';
import { METHOD_LABELS, type BrewParameters } from './brew';
import { formatRatio } from './ratio';

// Each formatter maps a missing value to null, which joinDetails omits.

export function formatGrams(weightG: number | null): string | null {
  return weightG === null ? null : `${formatDecimal(weightG)} g`;
}

export function formatTemperature(tempC: number | null): string | null {
  return tempC === null ? null : `${tempC} °C`;
}

export function formatBrewTime(timeSec: number | null): string | null {
  return timeSec === null ? null : formatDuration(timeSec);
}

/** Prefixes a bare setting such as `12`, which is unclear among other numbers. */
export function formatGrind(grind: string | null): string | null {
  return grind !== null && /^[\d.,]+$/.test(grind) ? `grind ${grind}` : grind;
}

/** Splits `22 clicks` or `28 s` into number and unit. Any other text is all `value`. */
export function splitQuantity(text: string): { value: string; unit?: string } {
  const [, value = text, unit] = /^([\d.,]+) (\D{1,10})$/.exec(text) ?? [];
  return { value, unit };
}

function formatEspressoSummary(brew: BrewParameters): string | null {
  if (brew.method !== 'espresso' || brew.doseG === null || brew.waterG === null) {
    return null;
  }
  const weights = `${formatDecimal(brew.doseG)} → ${formatGrams(brew.waterG)}`;
  return joinDetails([METHOD_LABELS.espresso, weights, formatBrewTime(brew.timeSec)]);
}

/** Formats `Pour over · 18 g · 1:15.6` or `Espresso · 18 → 38 g · 28 s`. */
export function formatBrewSummary(brew: BrewParameters): string {
  return (
    formatEspressoSummary(brew) ??
    joinDetails([METHOD_LABELS[brew.method], formatGrams(brew.doseG), formatRatio(brew)])
  );
}

/** Formats `Pour over · 1:15.6 · 94 °C`: the values that apply to another user's equipment. */
export function formatSharedRecipe(brew: BrewParameters): string {
  return (
    formatEspressoSummary(brew) ??
    joinDetails([METHOD_LABELS[brew.method], formatRatio(brew), formatTemperature(brew.tempC)])
  );
}

/** Formats `18 g · 280 g · 22 clicks · 94 °C · 3:05`. */
export function formatFullRecipe(brew: BrewParameters): string {
  return joinDetails([
    formatGrams(brew.doseG),
    formatGrams(brew.waterG),
    formatGrind(brew.grind),
    formatTemperature(brew.tempC),
    formatBrewTime(brew.timeSec),
  ]);
}
