import { TurboModuleRegistry, type TurboModule } from 'react-native';
import { version } from '../package.json';
import type { AppConfig } from '../platform/appConfig';

const DEFAULT_API_PORT = '8080';

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string };
}

// The host that served the bundle is reachable from simulators, emulators and real phones alike.
function getDebugApiUrl(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const { hostname } = new URL(sourceCode.getConstants().scriptURL);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT}`;
}

function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (__DEV__) {
    return apiUrl || getDebugApiUrl();
  }
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build: ${apiUrl}`);
  }
  return apiUrl;
}

export function readAppConfig(): AppConfig {
  return {
    apiUrl: getApiUrl(),
    appVersion: version,
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
  };
}
