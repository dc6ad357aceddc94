import { readServiceUrl } from './stack';

const DEFAULT_URL = 'redis://127.0.0.1:6379';

test.each([undefined, ''])('a variable with the value %p selects the default URL', value => {
  expect(readServiceUrl('REDIS_URL', DEFAULT_URL, { REDIS_URL: value })).toBe(DEFAULT_URL);
});

test('a variable overrides the default URL', () => {
  const url = 'redis://:p%23ss@localhost:7000';

  expect(readServiceUrl('REDIS_URL', DEFAULT_URL, { REDIS_URL: url })).toBe(url);
});

test.each(['localhost:6379', 'redis://:p#ss@localhost'])(
  'the error for the malformed URL %s names the variable',
  url => {
    expect(() => readServiceUrl('REDIS_URL', DEFAULT_URL, { REDIS_URL: url })).toThrow(
      'REDIS_URL must be a URL',
    );
  },
);
