import { fitPhotoSize } from './imageResizer';

test.each([
  ['a landscape photo', { width: 4032, height: 3024 }, { width: 1600, height: 1200 }],
  ['a portrait photo', { width: 3024, height: 4032 }, { width: 1200, height: 1600 }],
  ['a one-pixel strip', { width: 8000, height: 1 }, { width: 1600, height: 1 }],
])('fitPhotoSize limits the longer side of %s to 1,600 px', (_name, size, expected) => {
  expect(fitPhotoSize(size)).toEqual(expected);
});

test('fitPhotoSize does not enlarge a small photo', () => {
  expect(fitPhotoSize({ width: 800, height: 600 })).toEqual({ width: 800, height: 600 });
});
