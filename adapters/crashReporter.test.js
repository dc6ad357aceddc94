const API_KEY = '0123456789abcdef0123456789abcdef';
const USER_TEXT = 'Tastes like blueberry jam';

// Runs Bugsnag's own JavaScript client and returns the native function that receives its reports.
function startWithNativeClient(apiKey) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = apiKey;
  globalThis.RN$Bridgeless = true;
  const nativeClient = {
    configure: () => ({
      apiKey,
      autoTrackSessions: false,
      releaseStage: 'production',
      logger: null,
    }),
    dispatch: jest.fn(),
    getPayloadInfo: () => ({ breadcrumbs: [], threads: [] }),
    leaveBreadcrumb: jest.fn(),
  };
  Object.assign(require('react-native').NativeModules, {
    BugsnagReactNative: nativeClient,
    BugsnagReactNativeEmitter: { addListener: jest.fn(), removeListeners: jest.fn() },
  });
  const crashReporter = require('./crashReporter').startCrashReporter();
  const report = new Promise(resolve => nativeClient.dispatch.mockImplementation(resolve));
  return { crashReporter, nativeClient, report };
}

beforeEach(() => {
  console.error = jest.fn();
  globalThis.ErrorUtils.setGlobalHandler(jest.fn());
});

test('a report names the class of the error', async () => {
  const { crashReporter, report } = startWithNativeClient(API_KEY);

  crashReporter.reportError(new RangeError(USER_TEXT));

  expect(await report).toMatchObject({ errors: [{ errorClass: 'RangeError' }] });
});

describe.each([
  ['an error message', new Error(USER_TEXT)],
  ['the cause of an error', new Error('failed', { cause: { notes: USER_TEXT } })],
  ['a thrown object', { notes: USER_TEXT }],
  ['a thrown string', USER_TEXT],
])('user text in %s', (_name, thrownValue) => {
  test('is absent from the report of a handled error', async () => {
    const { crashReporter, report } = startWithNativeClient(API_KEY);

    crashReporter.reportError(thrownValue);

    expect(JSON.stringify(await report)).not.toContain(USER_TEXT);
  });

  test('is absent from the report of an unhandled error', async () => {
    const { report } = startWithNativeClient(API_KEY);

    globalThis.ErrorUtils.reportFatalError(thrownValue);

    expect(JSON.stringify(await report)).not.toContain(USER_TEXT);
  });
});

test('console output leaves no breadcrumb', () => {
  const { nativeClient } = startWithNativeClient(API_KEY);

  console.error(USER_TEXT);

  expect(nativeClient.leaveBreadcrumb).not.toHaveBeenCalled();
});

test('Bugsnag stays off without an API key', () => {
  startWithNativeClient('');

  expect(require('@bugsnag/react-native').isStarted()).toBe(false);
});
