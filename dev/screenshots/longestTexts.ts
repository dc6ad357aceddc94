import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/account/account';
import { MAX_TITLE_LENGTH } from '../../domain/discover/collectionForm';
import { MAX_POST_LENGTH } from '../../domain/feed/post';
import {
  MAX_GRIND_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  TIME_RANGE_SEC,
} from '../../domain/limits';

const FILLER = ' Huehuetenango Cooperative Reserve Double Fermented Microlot';

const MAX_LENGTHS: Record<string, number> = {
  beanName: MAX_NAME_LENGTH,
  displayName: MAX_DISPLAY_NAME_LENGTH,
  grind: MAX_GRIND_LENGTH,
  name: MAX_NAME_LENGTH,
  notes: MAX_NOTES_LENGTH,
  originCountry: MAX_NAME_LENGTH,
  originRegion: MAX_NAME_LENGTH,
  roasterName: MAX_NAME_LENGTH,
  text: MAX_POST_LENGTH,
  title: MAX_TITLE_LENGTH,
};

const WIDEST_VALUES: Record<string, unknown> = {
  commentCount: 12_480,
  doseG: 99.5,
  handle: 'washed_and_wonderful',
  likeCount: 128_400,
  postCount: 12_480,
  publicBrewCount: 12_480,
  tags: Array.from({ length: MAX_TAG_COUNT }, (_, index) => padText(`${index}`, MAX_TAG_LENGTH)),
  timeSec: TIME_RANGE_SEC.max - 1,
  userCount: 12_480,
  waterG: 1999.5,
};

export function padText(text: string, length: number): string {
  return text.padEnd(length, FILLER).trim();
}

/** A JSON reviver that replaces each user-supplied value with the longest allowed one. */
export function maximizeField(key: string, value: unknown): unknown {
  const maxLength = MAX_LENGTHS[key];
  if (typeof value === 'string' && maxLength !== undefined) {
    return padText(value, maxLength);
  }
  return WIDEST_VALUES[key] ?? value;
}
