import { buildNameKey, normalizeSearchText, splitNames } from './names';

test.each([
  ['Ridge Roasters ', 'ridge  roasters'],
  ['Ｒｉｄｇｅ', 'ridge'],
  ['Straße', 'STRASSE'],
  ['Cafe\u0301', 'Café'],
])('%j and %j have the same name key', (name, otherName) => {
  expect(buildNameKey(name)).toBe(buildNameKey(otherName));
});

test('accents distinguish name keys', () => {
  expect(buildNameKey('Café')).not.toBe(buildNameKey('Cafe'));
});

test.each([
  ['Tarrazú', 'tarrazu'],
  ['Brød & Kaffe', 'brod & kaffe'],
  ['Đà Lạt', 'da lat'],
  ['Maya’s', "maya's"],
])('normalizeSearchText maps %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('splitNames splits on commas and removes stray spaces', () => {
  expect(splitNames(' Apricot,, brown  sugar ,')).toEqual(['Apricot', 'brown sugar']);
});
