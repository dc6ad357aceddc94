import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('pickPhoto resolves to the URI of the chosen photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo.jpg' }] });

  await expect(photoPicker.pickPhoto()).resolves.toBe('file:///tmp/photo.jpg');
});

test('pickPhoto resolves to null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await expect(photoPicker.pickPhoto()).resolves.toBeNull();
});

test('pickPhoto rejects when the picker fails', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(photoPicker.pickPhoto()).rejects.toThrow('errorCode permission');
});
