// The PostgreSQL on which `npm run dev`, the tests and the benchmark make databases of their own.
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const { env } = process;
const role = env.PGUSER ?? userInfo().username;

/** pg would try TCP, where a stock install wants a password; psql uses the local socket. */
function localServer() {
  const port = env.PGPORT ?? 5432;
  const socket = ['/var/run/postgresql', '/tmp'].find((folder) =>
    existsSync(`${folder}/.s.PGSQL.${port}`),
  );
  const query = new URLSearchParams({
    host: env.PGHOST ?? socket ?? 'localhost',
    port,
    user: role,
  });
  return `postgresql:///${env.PGDATABASE ?? 'postgres'}?${query}`;
}

const serverUrl = env.DATABASE_URL || localServer();

/** The address of the database `name` on that server. */
export const databaseUrl = (name) => serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** A failure to use PostgreSQL, said in two lines: what happened, and what to do. */
export class PostgresUnusable extends Error {
  constructor(cause) {
    const remedy =
      cause instanceof pg.DatabaseError
        ? `Make a role that may create databases (sudo -u postgres createuser --createdb ${role}), or set DATABASE_URL to one.`
        : 'Install and start PostgreSQL 15 or later, or set DATABASE_URL to one that runs.';
    super(`PostgreSQL cannot be used: ${cause.message || cause.code}.\n${remedy}`);
  }
}

async function ask(text, values) {
  const client = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } catch (error) {
    throw new PostgresUnusable(error);
  } finally {
    await client.end();
  }
}

export const databaseExists = async (name) =>
  (await ask('select from pg_database where datname = $1', [name])).length > 0;

export async function createDatabase(name, template = 'template0', strategy = 'wal_log') {
  await ask(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8' strategy ${strategy}`,
  );
  return databaseUrl(name);
}

export const dropDatabase = (name) => ask(`drop database if exists ${pg.escapeIdentifier(name)}`);
