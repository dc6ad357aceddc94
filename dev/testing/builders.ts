import { v4 as createUuid } from 'uuid';
import type { BagFields, BagRecord, BrewFields, BrewRecord } from '../../domain/records';
import type { User } from '../../services/api/generated';

const DEFAULT_BAG_ID = '00000000-0000-4000-8000-0000000000b1';

const SYNCED_FIELDS = {
  version: 1,
  updatedAt: '2026-03-10T08:00:00.000Z',
  syncState: 'synced',
  rejection: null,
} as const;

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    email: 'robin@example.com',
    handle: 'robin',
    displayName: 'Robin Vale',
    avatarKey: null,
    role: 'user',
    defaultVisibility: 'private',
    hasPassword: true,
    createdAt: '2026-01-01T08:00:00.000Z',
    ...overrides,
  };
}

/** Has the same id on every call. Give a second bag its own `id`. */
export function buildBagFields(overrides: Partial<BagFields> = {}): BagFields {
  return {
    id: DEFAULT_BAG_ID,
    roasterName: 'Ridge Roasters',
    beanName: 'Guji Highlands',
    originCountry: 'Ethiopia',
    originRegion: null,
    process: null,
    roastLevel: null,
    barcode: null,
    roastDate: null,
    weightG: null,
    weightAdjustmentG: 0,
    finishedAt: null,
    photoKey: null,
    localPhoto: null,
    ...overrides,
  };
}

/** Has a new id on every call, and belongs to the default bag. */
export function buildBrewFields(overrides: Partial<BrewFields> = {}): BrewFields {
  return {
    id: createUuid(),
    bagId: DEFAULT_BAG_ID,
    method: 'pour_over',
    brewedAt: '2026-03-10T08:00:00.000Z',
    doseG: 18,
    waterG: 280,
    grind: null,
    tempC: null,
    timeSec: null,
    rating: null,
    tags: [],
    notes: null,
    visibility: 'private',
    photoKey: null,
    localPhoto: null,
    ...overrides,
  };
}

/** Builds a synced bag. */
export function buildBag(overrides: Partial<BagRecord> = {}): BagRecord {
  const fields = buildBagFields(overrides);
  return { ...SYNCED_FIELDS, coffeeId: `coffee-of-${fields.id}`, ...fields };
}

/** Builds a synced brew. */
export function buildBrew(overrides: Partial<BrewRecord> = {}): BrewRecord {
  const fields = buildBrewFields(overrides);
  return {
    ...SYNCED_FIELDS,
    serverVisibility: fields.visibility,
    isVisibilityPending: false,
    ...fields,
  };
}
