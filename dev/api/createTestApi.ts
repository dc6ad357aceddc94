import { buildUser } from '../testing/builders';
import { addAccountRoutes, type InMemoryAccount } from './accountRoutes';
import { InMemoryApi } from './inMemoryApi';
import { addLogbookRoutes, type InMemoryLogbook } from './logbookRoutes';

export interface TestApi extends InMemoryApi {
  account: InMemoryAccount;
  logbook: InMemoryLogbook;
}

/** Has the routes that every session uses. Any other route responds with 404 until it is added. */
export function createTestApi(): TestApi {
  const api = new InMemoryApi();
  return Object.assign(api, {
    account: addAccountRoutes(api, buildUser()),
    logbook: addLogbookRoutes(api),
  });
}
