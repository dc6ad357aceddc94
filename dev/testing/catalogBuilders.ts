import type { Coffee, Discovery, RatedCoffee, ScanResult } from '../../services/api/generated';

export function buildCoffee(overrides: Partial<Coffee> = {}): Coffee {
  return {
    id: 'coffee-1',
    roasterId: 'roaster-1',
    roasterName: 'Small Hours',
    beanName: 'Gatomboya AA',
    originCountry: 'Kenya',
    originRegion: 'Nyeri',
    process: 'washed',
    roastLevel: 'light',
    ...overrides,
  };
}

export function buildRatedCoffee(overrides: Partial<RatedCoffee> = {}): RatedCoffee {
  return { ...buildCoffee(), publicBrewCount: 41, averageRating: 4.56, ...overrides };
}

export function buildDiscovery(overrides: Partial<Discovery> = {}): Discovery {
  return { roasters: [], coffees: [], users: [], trending: [], collections: [], ...overrides };
}

/** A scan that read the roaster, the bean name and the country. */
export function buildScanResult(overrides: Partial<ScanResult> = {}): ScanResult {
  return {
    roaster: 'Small Hours',
    beanName: 'Gatomboya AA',
    originCountry: 'Kenya',
    originRegion: null,
    process: null,
    roastLevel: null,
    roastDate: null,
    weightG: null,
    confidence: 0.9,
    fieldConfidence: {
      roaster: 0.9,
      beanName: 0.9,
      originCountry: 0.9,
      originRegion: 0,
      process: 0,
      roastLevel: 0,
      roastDate: 0,
      weightG: 0,
    },
    alternatives: { roaster: [], beanName: [] },
    hasText: true,
    imageKey: 'scan-image-key',
    ...overrides,
  };
}
