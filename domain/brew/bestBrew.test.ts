import { buildBrew } from '../../dev/testing/builders';
import { findBestBrew, formatBestBrew } from './bestBrew';

test('the best brew is the newest of the highest rated', () => {
  const brews = [null, 3, 4.5, 4.5].map(rating => buildBrew({ rating }));

  expect(findBestBrew(brews)).toBe(brews[2]);
});

test('unrated brews have no best brew', () => {
  expect(findBestBrew([buildBrew()])).toBeUndefined();
});

test('a best brew without grind or time is described by its ratio', () => {
  expect(formatBestBrew(buildBrew())).toBe('1:15.6');
});
