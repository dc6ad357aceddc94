import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../limits';
import type { BrewRecord } from '../records';
import { deduplicateBy } from '../values/deduplicateBy';
import { buildNameKey } from '../values/names';
import { countCodePoints } from '../values/text';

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
  return deduplicateBy(tags, buildNameKey);
}

/** Returns the text for the user when `tags` exceed a limit, otherwise undefined. */
export function getTagsError(tags: readonly string[]): string | undefined {
  if (tags.length > MAX_TAG_COUNT) {
    return `A brew can have up to ${MAX_TAG_COUNT} flavours.`;
  }
  if (tags.some(tag => countCodePoints(tag) > MAX_TAG_LENGTH)) {
    return `Use up to ${MAX_TAG_LENGTH} characters for each flavour.`;
  }
  return undefined;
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

/**
 * Lists `suggestedTags` in a fixed order, so that a chip does not move when it is selected, then
 * the other `selectedTags`. A selected tag keeps its own spelling.
 */
export function listTagChoices(
  suggestedTags: readonly string[],
  selectedTags: readonly string[],
): string[] {
  const tagsByKey = new Map(
    [...suggestedTags, ...selectedTags].map(tag => [buildNameKey(tag), tag]),
  );
  return [...tagsByKey.values()];
}
