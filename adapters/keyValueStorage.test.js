import { openStorage } from './keyValueStorage';

// Under Jest, MMKV keeps its values in memory.
jest.mock('react-native-nitro-modules', () => ({}));

test('a reopened namespace keeps its values', () => {
  openStorage('first').setString('brew', 'espresso');

  expect(openStorage('first').getString('brew')).toBe('espresso');
});

test('namespaces share no keys', () => {
  openStorage('first').setString('brew', 'espresso');

  expect(openStorage('second').listKeys()).toEqual([]);
});
