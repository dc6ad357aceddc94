import { formatRatio } from './ratio';

test.each([
  [18, 280, '1:15.6'],
  [18.5, 300, '1:16.2'],
  [18, 36, '1:2.0'],
])('%d g and %d g give %s', (doseG, waterG, expected) => {
  expect(formatRatio({ doseG, waterG })).toBe(expected);
});

test('a ratio halfway between two tenths rounds up', () => {
  expect(formatRatio({ doseG: 20, waterG: 307 })).toBe('1:15.4');
});

test.each([
  [null, 280],
  [18, null],
  [0, 280],
])('dose %p and water %p have no ratio', (doseG, waterG) => {
  expect(formatRatio({ doseG, waterG })).toBeNull();
});
