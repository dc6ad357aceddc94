import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('./temporaryFiles', () => ({
  moveToTemporaryDirectory: async uri => uri.replace('/tmp/', '/temporary/'),
}));

test('pickPhoto resolves to a temporary copy of the chosen photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo.jpg' }] });

  await expect(photoPicker.pickPhoto()).resolves.toBe('file:///temporary/photo.jpg');
});

test('pickPhoto resolves to null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await expect(photoPicker.pickPhoto()).resolves.toBeNull();
});

test('pickPhoto rejects when the picker fails', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(photoPicker.pickPhoto()).rejects.toThrow('errorCode permission');
});
