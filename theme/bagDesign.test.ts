import { getBagDesign, getInitials } from './bagDesign';

test('a design ignores the case and spacing of the names', () => {
  const expected = getBagDesign({ roasterName: 'Ridge Roasters', beanName: 'Guji Hambela' });

  const actual = getBagDesign({ roasterName: ' ridge  roasters ', beanName: 'GUJI HAMBELA' });

  expect(actual).toEqual(expected);
});

test("one roaster's coffees spread over every palette and motif", () => {
  const designs = Array.from({ length: 200 }, (_, index) =>
    getBagDesign({ roasterName: 'Ridge Roasters', beanName: `Lot ${index}` }),
  );

  expect(new Set(designs.map(design => design.palette)).size).toBe(12);
  expect(new Set(designs.map(design => design.motif)).size).toBe(8);
});

test.each([
  ['Small Hours Coffee', 'SH'],
  ['Field & Kiln', 'FK'],
  ['émile', 'É'],
  ['☕ 丸山珈琲', '丸'],
  ['', ''],
])('getInitials(%p) is %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
