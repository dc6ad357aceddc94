import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/peaberry_dev?sslmode=disable';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379';

/** One local installation of the API server, Metro and the SMTP sink. */
export interface Stack {
  name: 'dev' | 'e2e';
  apiPort: number;
  metroPort: number;
  smtpPort: number;
  databaseUrl: string;
  redisUrl: string;
}

/** Returns the value of `variableName`, or `defaultUrl` if it is unset or empty. */
export function readServiceUrl(
  variableName: string,
  defaultUrl: string,
  environment: Partial<NodeJS.ProcessEnv> = process.env,
): string {
  const url = environment[variableName] || defaultUrl;
  if (!URL.canParse(url) || !url.includes('://')) {
    throw new Error(
      `${variableName} must be a URL such as ${defaultUrl}, with any password percent-encoded`,
    );
  }
  return url;
}

export const DEV_STACK: Stack = {
  name: 'dev',
  apiPort: Number(process.env.PORT ?? 8080),
  metroPort: 8081,
  smtpPort: 2525,
  databaseUrl: readServiceUrl('DATABASE_URL', DEFAULT_DATABASE_URL),
  redisUrl: readServiceUrl('REDIS_URL', DEFAULT_REDIS_URL),
};

/** Shares no port, database or Redis key with DEV_STACK, so both can run at once. */
export const E2E_STACK: Stack = {
  name: 'e2e',
  apiPort: 18080,
  metroPort: 18081,
  smtpPort: 12525,
  databaseUrl: replaceDatabaseName(DEV_STACK.databaseUrl, 'peaberry_e2e'),
  redisUrl: DEV_STACK.redisUrl,
};

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

export function getApiUrl(stack: Stack): string {
  return `http://localhost:${stack.apiPort}`;
}

export function getMetroUrl(stack: Stack): string {
  return `http://localhost:${stack.metroPort}`;
}

/** Returns a path inside the stack's directory of untracked files. */
export function getDataPath(stack: Stack, ...segments: string[]): string {
  return path.join(REPOSITORY_ROOT, '.local', stack.name, ...segments);
}
