import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { File } from 'expo-file-system';
import BootSplash from 'react-native-bootsplash';
import { resetGenericPassword } from 'react-native-keychain';
import { getTemporaryFileUri } from './adapters/temporaryFiles';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({ resetGenericPassword: jest.fn() }));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.peaberry.test';
  new File(getTemporaryFileUri('export.json')).write('{}');
  require('./index');
});

test('a first launch replaces the splash screen with Sign in', async () => {
  const [RootComponent] = registerRootComponent.mock.lastCall;

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
});

test('a first launch clears the token that an earlier installation left in the keychain', async () => {
  await waitFor(() => expect(resetGenericPassword).toHaveBeenCalled());
});

test('a launch deletes the temporary files of the previous run', () => {
  expect(new File(getTemporaryFileUri('export.json')).exists).toBe(false);
});
