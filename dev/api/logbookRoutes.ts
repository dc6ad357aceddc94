import type {
  Bag,
  BagWrite,
  Brew,
  BrewWrite,
  Photo,
  SyncRejection,
  SyncRequest,
} from '../../services/api/generated';
import type { InMemoryApi } from './inMemoryApi';

const PAGE_SIZE = 200;

type StoredRow<Write> = Omit<Write, 'baseVersion'> & { version: number };

interface Table<Write> {
  rows: Map<string, StoredRow<Write> & Partial<Pick<Bag & Brew, 'coffeeId'>>>;
  tombstones: Map<string, { id: string; version: number }>;
}

/**
 * Stores every write and serves the change log. It has no validation and no conflict rule: tests
 * of those use the real server. A test calls the methods directly to act as another device.
 */
export class InMemoryLogbook {
  readonly bags: Table<BagWrite> = { rows: new Map(), tombstones: new Map() };
  readonly brews: Table<BrewWrite> = { rows: new Map(), tombstones: new Map() };
  /** Pushed records with these ids are rejected. */
  readonly rejections = new Map<string, Omit<SyncRejection, 'id'>>();
  private latestVersion = 0;

  saveBag(bag: Omit<BagWrite, 'baseVersion'> & { coffeeId?: string | null }): void {
    const coffeeId = bag.coffeeId ?? this.bags.rows.get(bag.id)?.coffeeId ?? `coffee-of-${bag.id}`;
    this.bags.tombstones.delete(bag.id);
    this.bags.rows.set(bag.id, { ...bag, coffeeId, version: this.incrementVersion() });
  }

  saveBrew(brew: Omit<BrewWrite, 'baseVersion'>): void {
    const stored = this.brews.rows.get(brew.id);
    this.brews.tombstones.delete(brew.id);
    this.brews.rows.set(brew.id, { ...stored, ...brew, version: this.incrementVersion() });
  }

  deleteRecord(tableName: 'bags' | 'brews', id: string): void {
    this[tableName].rows.delete(id);
    this[tableName].tombstones.set(id, { id, version: this.incrementVersion() });
  }

  sync({
    cursor,
    bags = [],
    brews = [],
    deletedBagIds = [],
    deletedBrewIds = [],
  }: SyncRequest): object {
    const isAccepted = ({ id }: { id: string }): boolean => !this.rejections.has(id);
    bags.filter(isAccepted).forEach(({ baseVersion: _version, ...bag }) => this.saveBag(bag));
    brews.filter(isAccepted).forEach(({ baseVersion: _version, ...brew }) => this.saveBrew(brew));
    deletedBrewIds.forEach(id => this.deleteRecord('brews', id));
    deletedBagIds.forEach(id => this.deleteRecord('bags', id));

    const writtenIds = [...bags, ...brews].map(({ id }) => id);
    const pushedIds = new Set([...writtenIds, ...deletedBagIds, ...deletedBrewIds]);
    const nextCursor = Math.min(cursor + PAGE_SIZE, this.latestVersion);
    const isInResponse = ({ id, version }: { id: string; version: number }): boolean =>
      pushedIds.has(id) || (version > cursor && version <= nextCursor);
    return {
      cursor: nextCursor,
      hasMore: nextCursor < this.latestVersion,
      latestVersion: this.latestVersion,
      bags: [...this.bags.rows.values()].filter(isInResponse),
      brews: [...this.brews.rows.values()].filter(isInResponse),
      deletedBagIds: [...this.bags.tombstones.values()].filter(isInResponse).map(({ id }) => id),
      deletedBrewIds: [...this.brews.tombstones.values()].filter(isInResponse).map(({ id }) => id),
      rejections: [...this.rejections]
        .filter(([id]) => pushedIds.has(id))
        .map(([id, rejection]) => ({ id, ...rejection })),
    };
  }

  private incrementVersion(): number {
    this.latestVersion += 1;
    return this.latestVersion;
  }
}

export function addLogbookRoutes(api: InMemoryApi): InMemoryLogbook {
  const logbook = new InMemoryLogbook();
  let mediaCount = 0;
  api.setHandler<SyncRequest>('POST /brews/sync', ({ body }) => logbook.sync(body));
  api.setHandler('POST /media', (): Photo => {
    mediaCount += 1;
    return { key: `media-${mediaCount}`, width: 1200, height: 1600 };
  });
  return logbook;
}
