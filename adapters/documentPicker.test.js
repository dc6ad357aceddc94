import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ name: 'backup.zip', uri: 'content://downloads/7' }]),
}));
jest.mock('./files', () => ({ getFileSizeBytes: () => 2048 }));

test('pickDocument returns a local copy under the original name', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/document' }]);

  const document = await documentPicker.pickDocument();

  expect(document).toEqual({ name: 'backup.zip', sizeBytes: 2048, uri: 'file:///cache/document' });
});

test('pickDocument resolves to null when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  await expect(documentPicker.pickDocument()).resolves.toBeNull();
});

test('pickDocument rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(documentPicker.pickDocument()).rejects.toThrow('No space left');
});
