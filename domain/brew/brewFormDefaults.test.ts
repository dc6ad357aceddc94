import { buildBag, buildBrew } from '../../dev/testing/builders';
import { applyLogbookDefaults, buildInitialValues, buildSourceKey } from './brewFormDefaults';

const finishedBag = buildBag({ id: 'finished', finishedAt: '2026-03-10T08:00:00.000Z' });
const bags = [finishedBag, buildBag({ id: 'a' }), buildBag({ id: 'b' })];

test("a new form starts with the latest brew's bag", () => {
  expect(buildInitialValues({ kind: 'new' }, bags, [buildBrew({ bagId: 'b' })]).bagId).toBe('b');
});

test('a new form does not start with a finished bag', () => {
  expect(buildInitialValues({ kind: 'new' }, bags, [buildBrew({ bagId: 'finished' })]).bagId).toBe(
    'a',
  );
});

test('a catalog coffee does not reuse a finished bag', () => {
  const values = buildInitialValues(
    { kind: 'catalog', coffee: finishedBag, recipe: null },
    [finishedBag],
    [],
  );

  expect(values.bagId).toBeNull();
});

test('repeating an older brew uses its recipe, not the latest', () => {
  const brew = buildBrew({ grind: '12' });

  expect(
    buildInitialValues({ kind: 'repeat', brew }, bags, [buildBrew({ grind: '24' }), brew]).grind,
  ).toBe('12');
});

test("a bag that was bought again starts with the finished bag's recipe", () => {
  const otherCoffeeBag = buildBag({ id: 'other', beanName: 'Tarrazú' });
  const brews = [
    buildBrew({ bagId: 'other', method: 'espresso', grind: '9' }),
    buildBrew({ bagId: 'finished', method: 'espresso', grind: '12' }),
  ];

  const values = buildInitialValues({ kind: 'bag', bagId: 'a' }, [otherCoffeeBag, ...bags], brews);

  expect(values.grind).toBe('12');
});

test('repeating a brew of a finished bag uses the open bag of that coffee', () => {
  const brew = buildBrew({ bagId: 'finished' });

  expect(buildInitialValues({ kind: 'repeat', brew }, bags, [brew]).bagId).toBe('a');
});

test('a chosen method is kept when the bag changes', () => {
  const values = buildInitialValues({ kind: 'new' }, bags, []);

  const actual = applyLogbookDefaults(
    { ...values, bagId: 'b', method: 'moka', editedFields: ['method'] },
    bags,
    [buildBrew({ bagId: 'b', method: 'espresso' })],
  );

  expect(actual.method).toBe('moka');
});

test('the draft of an edit does not match a later version of the brew', () => {
  const brew = buildBrew();
  const laterBrew = { ...brew, updatedAt: '2026-03-12T08:00:00.000Z' };

  expect(buildSourceKey({ kind: 'edit', brew })).not.toBe(
    buildSourceKey({ kind: 'edit', brew: laterBrew }),
  );
});
