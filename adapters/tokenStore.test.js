import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { tokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});

test('loadToken returns the stored token', async () => {
  getGenericPassword.mockResolvedValue({ username: 'token', password: 'session-token' });

  await expect(tokenStore.loadToken()).resolves.toBe('session-token');
});

test('loadToken returns null when the keychain is empty', async () => {
  getGenericPassword.mockResolvedValue(false);

  await expect(tokenStore.loadToken()).resolves.toBeNull();
});

test('saveToken restricts the token to this device', async () => {
  await tokenStore.saveToken('session-token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'token',
    'session-token',
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
  );
});
