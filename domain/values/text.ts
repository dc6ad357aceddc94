import { formatInteger } from './numbers';

/** Returns the length that text limits apply to: code points after trimming. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}

/** Formats `1 brew` or `1,204 brews`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Puts a no-break space between each number and its unit, so that `94 °C` wraps as one word. */
export function attachUnits(text: string): string {
  return text.replace(/(\d) (?=[a-z°])/g, '$1\u00A0');
}

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(details: readonly (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
