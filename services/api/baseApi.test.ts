import { UNAUTHENTICATED, type Failure } from '../../dev/api/inMemoryApi';
import { createTestStore, type TestDevice } from '../../dev/testing/createTestStore';
import { REQUEST_TIMEOUT_MS } from './baseApi';
import { getErrorText, getFieldErrorTexts } from './errorText';
import { generatedApi } from './generated';
import { uploadApi } from './uploadApi';

async function requestProfileUpdate({ store }: TestDevice) {
  const { error } = await store.dispatch(
    generatedApi.endpoints.updateMe.initiate({ userUpdate: {} }),
  );
  return error;
}

async function getErrorFor(failure: Failure) {
  const device = await createTestStore();
  device.api.failRequests('PATCH /me', failure);
  return requestProfileUpdate(device);
}

const rejectOnAbort: typeof fetch = input =>
  new Promise((_resolve, reject) => {
    const { signal } = input instanceof Request ? input : new Request(input);
    signal.addEventListener('abort', () => reject(new Error('fetch failed')));
  });

describe('error texts', () => {
  test.each<[Failure, string]>([
    ['network', "Can't reach Peaberry. Check your connection."],
    [{ status: 500, code: 'internal_error' }, 'Something went wrong. Try again.'],
    [
      { status: 429, code: 'rate_limited', retryAfterSec: 661 },
      "You've reached the limit for now. Try again in 12 minutes.",
    ],
  ])('%j reads "%s"', async (failure, expected) => {
    expect(getErrorText(await getErrorFor(failure))).toBe(expected);
  });

  test('a request without a connection reads "You\'re offline"', async () => {
    const device = await createTestStore();
    device.platform.networkStatus.setOnline(false);

    expect(getErrorText(await requestProfileUpdate(device))).toBe("You're offline");
  });

  test.each([
    [502, 'service_unavailable'],
    [200, 'unreachable'],
  ])('an HTML page with status %d is %s', async (status, code) => {
    const device = await createTestStore({ user: null });
    globalThis.fetch = async () => new Response('<html></html>', { status });

    expect(await requestProfileUpdate(device)).toMatchObject({ code });
  });

  test.each<[string, typeof fetch]>([
    ['rejects without the abort reason', rejectOnAbort],
    ['never settles', () => new Promise(() => {})],
  ])('a request times out when fetch %s', async (_behaviour, stalledFetch) => {
    const device = await createTestStore({ user: null });
    globalThis.fetch = stalledFetch;

    const error = requestProfileUpdate(device);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await error).toMatchObject({ code: 'timeout' });
  });

  test('a technical message never reaches the user', () => {
    expect(getErrorText(new TypeError('undefined is not a function'))).toBe(
      'Something went wrong. Try again.',
    );
  });

  test('a refused field gets its own text', async () => {
    const fields = [{ field: 'displayName', code: 'too_long' as const, message: 'exceeds 50' }];

    const error = await getErrorFor({ status: 422, code: 'validation_failed', fields });

    expect(getFieldErrorTexts(error)).toEqual({ displayName: 'This is too long.' });
  });

  test('a taken handle is an error of the handle field', async () => {
    const error = await getErrorFor({ status: 409, code: 'handle_taken' });

    expect(getFieldErrorTexts(error)).toEqual({ handle: 'That handle is taken.' });
  });
});

describe('uploads', () => {
  const scanPhoto = uploadApi.endpoints.scanPhoto.initiate({
    imageUri: 'file:///bag.jpg',
    barcode: '4006381333931',
  });

  test('a scan carries the token, the barcode and the locale', async () => {
    const { store, api } = await createTestStore();

    await store.dispatch(scanPhoto);

    expect(api.listRequests('POST /scans')).toMatchObject([
      { token: 'token-1', body: { barcode: '4006381333931', locale: 'en-GB' } },
    ]);
  });

  test('a scan has a timeout of 15 seconds', async () => {
    const { store, platform } = await createTestStore();

    await store.dispatch(scanPhoto);

    expect(platform.uploader.uploadImage).toHaveBeenCalledWith(
      expect.objectContaining({ timeoutMs: 15_000 }),
    );
  });

  test.each<[Failure, object]>([
    ['timeout', { code: 'timeout' }],
    ['network', { code: 'unreachable' }],
    [
      { status: 429, code: 'rate_limited', retryAfterSec: 30 },
      { code: 'rate_limited', retryAfterSec: 30 },
    ],
  ])('%j gives the error %j', async (failure, expected) => {
    const { store, api } = await createTestStore();
    api.failRequests('POST /scans', failure);

    expect((await store.dispatch(scanPhoto)).error).toMatchObject(expected);
  });

  test('a 401 ends the session', async () => {
    const { store, api } = await createTestStore();
    api.failRequests('POST /scans', UNAUTHENTICATED);

    await store.dispatch(scanPhoto);

    expect(store.getState().session).toMatchObject({ token: null, isExpired: true });
  });
});
