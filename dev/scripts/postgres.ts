import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';
import { SetupError } from './setup-error';

const DEFAULT_DATABASE_URL = 'postgresql://127.0.0.1:5432/tapaboard_dev';

export function readDatabaseUrl(): string {
  const value = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(value) || !URL.canParse(value)) {
    throw new SetupError('DATABASE_URL must be a postgresql:// URL.');
  }
  const url = new URL(value);
  // libpq's default user. pg reads USER instead, which containers do not set.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(url: string, databaseName: string): string {
  const databaseUrl = new URL(url);
  databaseUrl.pathname = databaseName;
  return databaseUrl.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs one statement on a new connection and returns its rows. */
export async function runSql<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const rows = await runSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    'SELECT FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rows.length > 0;
}

/** Creates an empty database, or a copy of the one at `templateUrl`. */
export async function createDatabase(
  databaseUrl: string,
  templateUrl = replaceDatabaseName(databaseUrl, 'template0'),
): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const templateName = escapeIdentifier(getDatabaseName(templateUrl));
  await runSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${name} TEMPLATE ${templateName}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
