import { Client, escapeIdentifier } from 'pg';
import { replaceDatabaseName } from './stack';

const MAINTENANCE_DATABASE = 'postgres';

export async function withDatabase<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(databaseUrl);
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause}). Start it, or ` +
        'set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/peaberry_dev',
    );
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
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

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), client =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  );
}
