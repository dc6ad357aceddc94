import { buildBag, buildBrew } from '../../dev/testing/builders';
import { summarizeBags } from '../bag/bagInventory';
import type { BrewRecord } from '../records';
import { buildBagTemplate, buildQuickLogBrew, listQuickLogPages } from './quickLog';

const now = new Date('2026-03-11T07:30:00.000Z');
const bags = [
  buildBag({ id: 'a' }),
  buildBag({ id: 'b' }),
  buildBag({ id: 'finished', beanName: 'Tarrazú', finishedAt: now.toISOString() }),
  buildBag({ id: 'replaced', finishedAt: now.toISOString() }),
];

function listPages(brews: BrewRecord[]) {
  return listQuickLogPages(brews, summarizeBags(bags, brews));
}

test('Quick Log copies only the bag, method, dose, water and grind', () => {
  const recipe = { bagId: 'a', method: 'espresso', doseG: 18, waterG: 38, grind: '12' } as const;
  const lastBrew = buildBrew({
    ...recipe,
    tempC: 93,
    timeSec: 28,
    rating: 4,
    tags: ['Cocoa'],
    notes: 'Sweet',
    photoKey: 'key',
  });

  expect(buildQuickLogBrew(lastBrew, 'private', now)).toEqual({
    ...recipe,
    brewedAt: '2026-03-11T07:30:00.000Z',
    visibility: 'private',
    tempC: null,
    timeSec: null,
    rating: null,
    tags: [],
    notes: null,
    photoKey: null,
    localPhoto: null,
  });
});

test('Quick Log takes the default visibility, not that of the copied brew', () => {
  expect(buildQuickLogBrew(buildBrew({ visibility: 'public' }), 'private', now).visibility).toBe(
    'private',
  );
});

test('after bag A at grind 12 and bag B at grind 24, logging A uses 12', () => {
  const brews = [buildBrew({ bagId: 'b', grind: '24' }), buildBrew({ bagId: 'a', grind: '12' })];

  expect(buildBagTemplate(brews, 'a').grind).toBe('12');
});

test('the pages are the four most recent bag and method pairs', () => {
  const pages = listPages([
    buildBrew({ bagId: 'a', method: 'espresso' }),
    buildBrew({ bagId: 'a', method: 'espresso' }),
    buildBrew({ bagId: 'b', method: 'espresso' }),
    buildBrew({ bagId: 'a', method: 'moka' }),
    buildBrew({ bagId: 'b', method: 'moka' }),
    buildBrew({ bagId: 'a', method: 'aeropress' }),
  ]);

  expect(pages.map(page => page.key)).toEqual(['a:espresso', 'b:espresso', 'a:moka', 'b:moka']);
});

test('each page has the last recipe of its pair', () => {
  const pages = listPages([
    buildBrew({ bagId: 'b', grind: '24' }),
    buildBrew({ bagId: 'a', grind: '12' }),
    buildBrew({ bagId: 'a', grind: '10' }),
  ]);

  expect(pages.map(page => page.template.grind)).toEqual(['24', '12']);
});

test('the first page is the latest brew even when its bag is finished', () => {
  const pages = listPages([
    buildBrew({ bagId: 'finished' }),
    buildBrew({ bagId: 'finished', method: 'moka' }),
  ]);

  expect(pages.map(page => page.key)).toEqual(['finished:pour_over']);
});

test('the first page moves to the open bag of a coffee that was bought again', () => {
  const [page] = listPages([buildBrew({ bagId: 'replaced', grind: '12' })]);

  expect(page?.template).toMatchObject({ bagId: 'a', grind: '12' });
});

test('later pages skip finished bags', () => {
  const pages = listPages(['a', 'finished', 'b'].map(bagId => buildBrew({ bagId })));

  expect(pages.map(page => page.template.bagId)).toEqual(['a', 'b']);
});
