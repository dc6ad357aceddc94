import { TurboModuleRegistry } from 'react-native';
import { readAppConfig } from './appConfig';

function setBuild({ isDebug, apiUrl = '' }) {
  jest.replaceProperty(globalThis, '__DEV__', isDebug);
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
}

afterEach(() => jest.restoreAllMocks());

test('a debug build calls the API on the host that served its bundle', () => {
  setBuild({ isDebug: true });
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
    getConstants: () => ({ scriptURL: 'http://laptop.test:8081/index.bundle?platform=android' }),
  });

  expect(readAppConfig().apiUrl).toBe('http://laptop.test:8080');
});

test.each([true, false])('EXPO_PUBLIC_API_URL loses its trailing slash (debug: %s)', isDebug => {
  setBuild({ isDebug, apiUrl: 'https://api.peaberry.test/' });

  expect(readAppConfig().apiUrl).toBe('https://api.peaberry.test');
});

test.each(['', 'http://api.peaberry.test'])('a release build refuses the address "%s"', apiUrl => {
  setBuild({ isDebug: false, apiUrl });

  expect(readAppConfig).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});
