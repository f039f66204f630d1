import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL = 'postgresql:///evenday';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNDEFINED_DATABASE_CODE = '3D000';

export function getConfiguredDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Adds the defaults that libpq has and `pg` lacks: the Unix socket and the system user. */
function addLibpqDefaults(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.hostname && !url.searchParams.has('host') && !process.env.PGHOST) {
    const port = url.searchParams.get('port') ?? process.env.PGPORT ?? '5432';
    const directory = SOCKET_DIRECTORIES.find(path => existsSync(`${path}/.s.PGSQL.${port}`));
    url.searchParams.set('host', directory ?? 'localhost');
  }
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return url.href;
}

/** The caller ends the connection. */
export async function connectToDatabase(databaseUrl: string): Promise<Client> {
  const client = new Client(addLibpqDefaults(databaseUrl));
  await client.connect();
  return client;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = await connectToDatabase(databaseUrl);
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

async function administerDatabase(
  databaseUrl: string,
  buildStatement: (identifier: string) => string,
): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await queryDatabase(maintenanceUrl, buildStatement(escapeIdentifier(databaseName)));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1').catch(error => {
      if (error.code !== UNDEFINED_DATABASE_CODE) throw error;
      return administerDatabase(databaseUrl, identifier => `CREATE DATABASE ${identifier}`);
    });
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL is not usable (${message || code}): start it, and set DATABASE_URL to a role that may create databases.`,
      { cause },
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(
    databaseUrl,
    identifier => `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`,
  );
}
