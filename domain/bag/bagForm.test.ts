import { applyRescan, bagFormSchema, fillEmptyFields, toBagFormValues } from './bagForm';

const namedValues = toBagFormValues({ roasterName: 'Ridge', beanName: 'Guji' });

test('only the two names are required', () => {
  expect(bagFormSchema.parse(namedValues)).toMatchObject({ originCountry: null, weightG: null });
});

test('a name of spaces is refused', () => {
  expect(bagFormSchema.safeParse({ ...namedValues, beanName: '  ' }).success).toBe(false);
});

test('stray spaces are removed from names', () => {
  const details = bagFormSchema.parse({ ...namedValues, roasterName: ' Café  Ridge ' });

  expect(details.roasterName).toBe('Café Ridge');
});

test('the weight accepts a decimal comma', () => {
  expect(bagFormSchema.parse({ ...namedValues, weightG: '226,8' }).weightG).toBe(226.8);
});

test('fillEmptyFields changes only empty fields', () => {
  const source = toBagFormValues({ beanName: 'Brew Guide', process: 'honey' });

  expect(fillEmptyFields(namedValues, source)).toEqual({ ...namedValues, process: 'honey' });
});

test('a rescan replaces the values of the previous scan', () => {
  const nextScan = toBagFormValues({ roasterName: 'Northlight' });

  expect(applyRescan(namedValues, namedValues, nextScan)).toEqual(nextScan);
});

test('a rescan keeps a value that the user typed', () => {
  const editedValues = { ...namedValues, beanName: 'Guji Hambela' };
  const nextScan = toBagFormValues({ beanName: 'Whole Bean' });

  expect(applyRescan(editedValues, namedValues, nextScan).beanName).toBe('Guji Hambela');
});
