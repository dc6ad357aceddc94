import type { Session } from '../../services/api/generated';
import { ApiClient } from '../apiClient';
import { withDatabase } from '../runner/database';
import { getApiUrl, type Stack } from '../runner/stack';
import { buildLongLogbook, buildMemberLogbook, type BagHistory } from './buildLogbook';
import members from './members.json';
import posts from './posts.json';
import { getTestEmail, TEST_LOGINS, TEST_PASSWORD } from './testLogins';

interface Profile {
  handle: string;
  displayName: string;
}

interface LoggedCoffee {
  coffeeId: string | undefined;
  latestBrewId: string | undefined;
}

export interface SeedAccount {
  api: ApiClient;
  coffeesByBeanName: Map<string, LoggedCoffee>;
}

export type GetAccount = (handle: string) => SeedAccount;

async function openAccount(stack: Stack, { handle, displayName }: Profile): Promise<ApiClient> {
  const apiUrl = getApiUrl(stack);
  const credentials = { email: getTestEmail(handle), password: TEST_PASSWORD };
  const { rowCount } = await withDatabase(stack.databaseUrl, client =>
    client.query('SELECT FROM users WHERE email = $1', [credentials.email]),
  );
  const path = rowCount === 0 ? '/auth/signup' : '/auth/signin';
  const { token } = await new ApiClient(apiUrl).request<Session>('POST', path, credentials);
  const api = new ApiClient(apiUrl, token);
  await api.request('PATCH', '/me', { handle, displayName });
  return api;
}

function buildLogbook(handle: string): BagHistory[] {
  if (handle === 'newcomer') {
    return [];
  }
  if (handle === 'maya') {
    return buildLongLogbook(handle);
  }
  const ownPosts = posts.filter(post => post.author === handle);
  const postedBeanNames = ownPosts.flatMap(post => post.beanName ?? []);
  return buildMemberLogbook(handle, postedBeanNames);
}

async function seedAccount(stack: Stack, profile: Profile): Promise<SeedAccount> {
  const api = await openAccount(stack, profile);
  const coffeesByBeanName = new Map<string, LoggedCoffee>();
  for (const { bag, brews } of buildLogbook(profile.handle)) {
    const { bags } = await api.syncLogbook({ bags: [bag], brews });
    coffeesByBeanName.set(bag.beanName, {
      coffeeId: bags.find(({ id }) => id === bag.id)?.coffeeId,
      latestBrewId: brews[0]?.id,
    });
  }
  return { api, coffeesByBeanName };
}

/** Creates the test logins and the community members, each with a logbook. */
export async function seedAccounts(stack: Stack): Promise<GetAccount> {
  const accounts = new Map<string, SeedAccount>();
  for (const profile of [...TEST_LOGINS, ...members]) {
    accounts.set(profile.handle, await seedAccount(stack, profile));
  }
  return handle => {
    const account = accounts.get(handle);
    if (account === undefined) {
      throw new Error(`handle ${handle} is in neither members.json nor TEST_LOGINS`);
    }
    return account;
  };
}
