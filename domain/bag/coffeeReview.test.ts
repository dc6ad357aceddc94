import { buildBag } from '../../dev/testing/builders';
import { buildRatedCoffee, buildScanResult } from '../../dev/testing/catalogBuilders';
import {
  findReviewedBag,
  listAlternatives,
  listCoffeeMatches,
  mergeBagDetails,
} from './coffeeReview';

describe('findReviewedBag', () => {
  const bag = buildBag({ roasterName: 'Ridge Roasters', roastDate: '2026-03-01' });

  test('matches names regardless of case and spacing', () => {
    expect(findReviewedBag([bag], { ...bag, roasterName: 'ridge  roasters ' })).toBe(bag);
  });

  test('matches the open bag when the review has no roast date', () => {
    expect(findReviewedBag([bag], { ...bag, roastDate: null })).toBe(bag);
  });

  test('prefers the bag with the same roast date to an undated one', () => {
    expect(findReviewedBag([buildBag({ id: 'undated' }), bag], bag)).toBe(bag);
  });

  test('does not match another roast date', () => {
    expect(findReviewedBag([bag], { ...bag, roastDate: '2026-04-01' })).toBeUndefined();
  });

  test('does not match a finished bag', () => {
    const finishedBag = { ...bag, finishedAt: '2026-03-20T08:00:00.000Z' };

    expect(findReviewedBag([finishedBag], bag)).toBeUndefined();
  });
});

test('mergeBagDetails keeps stored values that the review left empty', () => {
  const changes = mergeBagDetails(buildBag({ weightG: 250 }), buildBag({ process: 'honey' }));

  expect(changes).toMatchObject({ weightG: 250, process: 'honey' });
});

describe('listCoffeeMatches', () => {
  test("lists a coffee once when both the user's bags and the server have it", () => {
    const coffee = buildRatedCoffee();
    const bag = buildBag({ roasterName: 'small hours', beanName: coffee.beanName });

    const matches = listCoffeeMatches([bag], [coffee], { ...coffee, barcode: null });

    expect(matches.map(match => match.publicBrewCount)).toEqual([null]);
  });

  test('finds a bag by barcode when no name was read', () => {
    const query = { roasterName: '', beanName: '', barcode: '4006381333931' };

    expect(listCoffeeMatches([buildBag({ barcode: query.barcode })], [], query)).toHaveLength(1);
  });

  test('finds nothing for an empty form', () => {
    const query = { roasterName: '', beanName: '', barcode: null };

    expect(listCoffeeMatches([buildBag()], [], query)).toEqual([]);
  });
});

test('listAlternatives offers the first reading again after another was chosen', () => {
  const result = buildScanResult({ alternatives: { roaster: [], beanName: ['Lot 7', 'SL28'] } });

  expect(listAlternatives([result], 'beanName', 'lot 7')).toEqual(['Gatomboya AA', 'SL28']);
});
