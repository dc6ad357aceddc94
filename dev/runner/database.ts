import { Client, escapeIdentifier } from 'pg';
import { replaceDatabaseName } from './stack';

const MAINTENANCE_DATABASE = 'postgres';
const DISPOSABLE_DATABASE_PREFIX = 'peaberry_';

function describeConnectionError({ host, port, user }: Client, cause: unknown): string {
  const setting = 'DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/peaberry_dev';
  return /password/.test(String(cause))
    ? `The PostgreSQL password of role "${user}" is missing or wrong. Set ${setting}`
    : `Cannot connect to PostgreSQL at ${host}:${port} (${cause}). Start it, or set ${setting}`;
}

export async function withDatabase<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(databaseUrl);
  await client.connect().catch((cause: unknown) => {
    throw new Error(describeConnectionError(client, cause));
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (name === '') {
    throw new Error('DATABASE_URL names no database. Add /peaberry_dev after the port');
  }
  return name;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), async client => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    }
  });
}

/** Checks the name first, because the shell's DATABASE_URL may belong to another project. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if (!name.startsWith(DISPOSABLE_DATABASE_PREFIX)) {
    throw new Error(
      `Cannot reset database "${name}": its name must start with ${DISPOSABLE_DATABASE_PREFIX}`,
    );
  }
  await withDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), client =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  );
}
