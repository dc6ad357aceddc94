import type { BrewMethod, Visibility } from '../../services/api/generated';
import type { BrewFields } from '../records';

/** In display order. */
export const BREW_METHODS = [
  'pour_over',
  'espresso',
  'aeropress',
  'french_press',
  'moka',
  'cold_brew',
  'other',
] as const satisfies BrewMethod[];

export const METHOD_LABELS: Record<BrewMethod, string> = {
  pour_over: 'Pour over',
  espresso: 'Espresso',
  aeropress: 'AeroPress',
  french_press: 'French press',
  moka: 'Moka pot',
  cold_brew: 'Cold brew',
  other: 'Other',
};

export const VISIBILITY_LABELS: Record<Visibility, string> = {
  private: 'Private',
  public: 'Public',
};

/** The values chosen before brewing. Time and rating are results and are never reused. */
export type Recipe = Pick<BrewFields, 'doseG' | 'waterG' | 'grind' | 'tempC'>;

/** How a cup was brewed. The user's own brews and public brews both have these fields. */
export type BrewParameters = Recipe & Pick<BrewFields, 'method' | 'timeSec'>;

/** Espresso is measured by the weight in the cup, other methods by the water poured. */
export function getWaterLabel(method: BrewMethod): string {
  return method === 'espresso' ? 'Yield' : 'Water';
}
