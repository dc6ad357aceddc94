import { buildBrew } from '../../dev/testing/builders';
import { getTagsError, listTagChoices, listTagSuggestions } from './tags';

function buildTags(count: number) {
  return Array.from({ length: count }, (_, index) => `Tag ${index}`);
}

test("suggestions list the bag's tags, the user's tags by frequency, then built-in tags", () => {
  const brews = [
    buildBrew({ bagId: 'b', tags: ['Plum', 'Cocoa'] }),
    buildBrew({ bagId: 'b', tags: ['Cocoa'] }),
    buildBrew({ bagId: 'a', tags: ['Jasmine'] }),
  ];

  expect(listTagSuggestions(brews, 'a').slice(0, 4)).toEqual([
    'Jasmine',
    'Cocoa',
    'Plum',
    'Chocolate',
  ]);
});

test("the user's spelling replaces a built-in tag", () => {
  const suggestions = listTagSuggestions([buildBrew({ tags: ['citrus'] })], null);

  expect(suggestions.filter(tag => /citrus/i.test(tag))).toEqual(['citrus']);
});

test('a selected tag keeps the position of its suggestion', () => {
  expect(listTagChoices(['Berry', 'Citrus', 'Floral'], ['Fig', 'citrus'])).toEqual([
    'Berry',
    'citrus',
    'Floral',
    'Fig',
  ]);
});

test('ten tags of 24 code points are allowed', () => {
  expect(getTagsError([...buildTags(9), '🍒'.repeat(24)])).toBeUndefined();
});

test('an eleventh tag is refused', () => {
  expect(getTagsError(buildTags(11))).toBe('A brew can have up to 10 flavours.');
});

test('a tag of 25 characters is refused', () => {
  expect(getTagsError(['a'.repeat(25)])).toBe('Use up to 24 characters for each flavour.');
});
