import BlobUtil from 'react-native-blob-util';
import { downloadFile, uploadImage } from './fileTransfer';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn().mockReturnThis(),
  fetch: jest.fn(),
  wrap: path => `wrapped:${path}`,
}));
jest.mock('./temporaryFiles', () => ({
  getTemporaryFileUri: fileName => `file:///temporary/${fileName}`,
}));

const REQUEST = {
  url: 'https://api.peaberry.test/scans',
  headers: { Authorization: 'Bearer token' },
  imageUri: 'file:///photos/bag%201.jpg',
  timeoutMs: 15_000,
};

function mockResponse(status, headers) {
  BlobUtil.fetch.mockResolvedValue({ info: () => ({ status, headers }), text: () => '{}' });
}

// Like the library's task, the promise rejects when it is cancelled.
function mockPendingRequest() {
  let cancel;
  const task = new Promise((_resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
  });
  BlobUtil.fetch.mockReturnValue(Object.assign(task, { cancel }));
}

beforeEach(() => BlobUtil.fetch.mockReset());

test('uploadImage sends the text fields and the decoded file path as a multipart form', async () => {
  mockResponse(200);

  await uploadImage({ ...REQUEST, fields: { locale: 'en-GB' } });

  expect(BlobUtil.fetch).toHaveBeenCalledWith(
    'POST',
    REQUEST.url,
    { Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data' },
    [
      { name: 'locale', data: 'en-GB' },
      expect.objectContaining({ name: 'image', data: 'wrapped:/photos/bag 1.jpg' }),
    ],
  );
});

test('uploadImage resolves for an error status, with lowercase header names', async () => {
  mockResponse(429, { 'Retry-After': '60' });

  const response = await uploadImage(REQUEST);

  expect(response).toEqual({ status: 429, headers: { 'retry-after': '60' }, body: '{}' });
});

test('uploadImage accepts a response that arrives without its headers', async () => {
  mockResponse(200, undefined);

  await expect(uploadImage(REQUEST)).resolves.toEqual({ status: 200, headers: {}, body: '{}' });
});

test('uploadImage reports a network failure', async () => {
  BlobUtil.fetch.mockRejectedValue(new Error('connection reset'));

  await expect(uploadImage(REQUEST)).rejects.toMatchObject({ reason: 'network' });
});

test('uploadImage cancels the request after timeoutMs', async () => {
  mockPendingRequest();
  const upload = uploadImage(REQUEST);

  jest.advanceTimersByTime(REQUEST.timeoutMs);

  await expect(upload).rejects.toMatchObject({ reason: 'timeout' });
});

test('uploadImage cancels the request when the signal aborts', async () => {
  mockPendingRequest();
  const controller = new AbortController();
  const upload = uploadImage({ ...REQUEST, signal: controller.signal });

  controller.abort();

  await expect(upload).rejects.toMatchObject({ reason: 'cancelled' });
});

test('uploadImage sends nothing when the signal has already aborted', async () => {
  const upload = uploadImage({ ...REQUEST, signal: AbortSignal.abort() });

  await expect(upload).rejects.toMatchObject({ reason: 'cancelled' });
  expect(BlobUtil.fetch).not.toHaveBeenCalled();
});

test('downloadFile writes to the temporary directory and returns the file URI', async () => {
  mockResponse(200);

  const response = await downloadFile({ ...REQUEST, fileName: 'export.json' });

  expect(BlobUtil.config.mock.lastCall[0].path).toBe('/temporary/export.json');
  expect(response).toEqual({ status: 200, uri: 'file:///temporary/export.json' });
});
