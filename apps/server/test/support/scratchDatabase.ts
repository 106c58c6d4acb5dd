// Creates and drops scratch databases on the PostgreSQL server at DATABASE_URL, or the local one.
import { randomBytes } from 'node:crypto';
import { runWithConnection } from '../../src/database/connection';
import { describeError } from '../../src/database/errors';

const MAINTENANCE_URL = process.env.DATABASE_URL || 'postgres:///postgres';

export type ScratchDatabase = Awaited<ReturnType<typeof createScratchDatabase>>;

async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const result = await runWithConnection(databaseUrl, client => client.query(text, values));
  return result.rows;
}

export async function createScratchDatabase() {
  const name = `fudemichi_test_${randomBytes(6).toString('hex')}`;
  try {
    await runQuery(MAINTENANCE_URL, `create database ${name} template template0 encoding 'UTF8'`);
  } catch (error) {
    throw new Error(
      'The tests need a running PostgreSQL server and a role that may create databases. ' +
        'Start the local server and run `sudo -u postgres createuser --createdb "$USER"`, ' +
        `or set DATABASE_URL to another server. (${describeError(error)})`,
    );
  }
  const url = new URL(MAINTENANCE_URL);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    query: (text: string, values?: unknown[]) => runQuery(url.href, text, values),
    drop: () => runQuery(MAINTENANCE_URL, `drop database ${name}`),
  };
}
