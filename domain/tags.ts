import { buildNameKey, collapseWhitespace } from './names';
import type { BrewRecord } from './records';

const BUILT_IN_TAGS = [
  'Chocolate',
  'Caramel',
  'Berry',
  'Citrus',
  'Floral',
  'Nutty',
  'Stone fruit',
  'Tropical',
  'Honey',
  'Black tea',
  'Sour',
  'Bitter',
];

/** Removes tags that repeat an earlier tag in another letter case or spacing. */
export function deduplicateTags(tags: readonly string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of tags) {
    const key = buildNameKey(tag);
    tagsByKey.set(key, tagsByKey.get(key) ?? tag);
  }
  return [...tagsByKey.values()];
}

/** Splits comma-separated `text` into tags. */
export function parseTags(text: string): string[] {
  return text.split(',').map(collapseWhitespace).filter(Boolean);
}

function listTagsByFrequency(brews: readonly BrewRecord[]): string[] {
  const countsByTag = new Map<string, number>();
  for (const brew of brews) {
    for (const tag of brew.tags) {
      countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
    }
  }
  return [...countsByTag].sort(([, left], [, right]) => right - left).map(([tag]) => tag);
}

/** Lists the tags of the bag's brews, then the user's other tags, then the built-in tags. */
export function listTagSuggestions(brews: readonly BrewRecord[], bagId: string | null): string[] {
  return deduplicateTags([
    ...listTagsByFrequency(brews.filter(brew => brew.bagId === bagId)),
    ...listTagsByFrequency(brews),
    ...BUILT_IN_TAGS,
  ]);
}
