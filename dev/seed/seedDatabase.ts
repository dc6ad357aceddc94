import { runServerCommand } from '../runner/apiServer';
import { withDatabase } from '../runner/database';
import type { Stack } from '../runner/stack';
import collections from './collections.json';
import { seedAccounts, type GetAccount } from './seedAccounts';
import { seedPosts } from './seedPosts';
import { deriveId, formatDateFromToday } from './seedValues';
import { getTestEmail } from './testLogins';

const COMPLETION_TABLE = 'dev_seed_completed';

async function seedCollections(getAccount: GetAccount): Promise<void> {
  const { coffeesByBeanName } = getAccount('maya');
  for (const { title, startsInDays, endsInDays, beanNames } of collections) {
    await getAccount('curator').api.request('PUT', `/curation/collections/${deriveId(title)}`, {
      title,
      startsOn: formatDateFromToday(startsInDays),
      endsOn: formatDateFromToday(endsInDays),
      coffeeIds: beanNames.map(beanName => coffeesByBeanName.get(beanName)?.coffeeId),
    });
  }
}

/** Fills the database through the running API. Does nothing once a seed has completed. */
export async function seedDatabase(stack: Stack): Promise<void> {
  await withDatabase(stack.databaseUrl, async database => {
    const { rowCount } = await database.query('SELECT FROM pg_tables WHERE tablename = $1', [
      COMPLETION_TABLE,
    ]);
    if (rowCount !== 0) {
      return;
    }
    const getAccount = await seedAccounts(stack);
    // A code sign-in to an unverified account would clear the printed test password.
    await database.query('UPDATE users SET email_verified_at = now()');
    await runServerCommand(stack, 'grant-curator', getTestEmail('curator'));
    await seedCollections(getAccount);
    await seedPosts(database, getAccount);
    await database.query(`CREATE TABLE ${COMPLETION_TABLE} ()`);
  });
}
