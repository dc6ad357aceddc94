import { randomBytes } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { ApiClient } from '../../dev/apiClient';
import { runServerCommand } from '../../dev/runner/apiServer';
import { getCodePath } from '../../dev/runner/smtpSink';
import type { Session } from '../../services/api/generated';
import { API_URL, TARGET_STACK } from './targetStack';

export interface TestIdentity {
  email: string;
  password: string;
  handle: string;
  displayName: string;
}

export interface TestUser extends TestIdentity {
  id: string;
  token: string;
  api: ApiClient;
}

/** Tests share one database, so every name that a test searches for needs such a suffix. */
export function createUniqueSuffix(): string {
  return randomBytes(4).toString('hex');
}

/** Returns credentials and names that no account uses yet. */
export function buildIdentity(): TestIdentity {
  const suffix = createUniqueSuffix();
  return {
    email: `user_${suffix}@peaberry.test`,
    password: 'correct horse battery',
    handle: `user_${suffix}`,
    displayName: `Taster ${suffix}`,
  };
}

export async function createTestUser(): Promise<TestUser> {
  const identity = buildIdentity();
  const { email, password, ...profile } = identity;
  const guest = new ApiClient(API_URL);
  const { token, user } = await guest.request<Session>('POST', '/auth/signup', { email, password });
  const api = new ApiClient(API_URL, token);
  await api.request('PATCH', '/me', profile);
  return { ...identity, id: user.id, token, api };
}

export async function createTestCurator(): Promise<TestUser> {
  const user = await createTestUser();
  await runServerCommand(TARGET_STACK, 'grant-curator', user.email);
  return user;
}

/** Waits for the next one-time code that the server mails to `email`. */
export async function readOneTimeCode(email: string): Promise<string> {
  const codePath = getCodePath(TARGET_STACK, email);
  await expect(async () => expect(await readFile(codePath, 'utf8')).toHaveLength(6)).toPass();
  const code = await readFile(codePath, 'utf8');
  await rm(codePath);
  return code;
}
