// The connection pool, single connections and transactions.
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import { Client, type ClientConfig, Pool } from 'pg';
import { describeError, isDatabaseUnavailable } from './errors';
import { applyLibpqDefaults } from './url';

// An unresponsive database must give a 503 before the app's own 10 s timeout.
const CONNECTION_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 4000;
const POOL_SIZE = 10;

export type Database = NodePgDatabase & { $client: Pool };
/** The pool or an open transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

function createClientConfig(databaseUrl: string): ClientConfig {
  return {
    connectionString: applyLibpqDefaults(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
}

function ignoreConnectionError(): void {
  // The client's current or next query rejects too. Without a listener the process would exit.
}

export function openDatabase(databaseUrl: string, logger: FastifyBaseLogger): Database {
  const pool = new Pool({
    ...createClientConfig(databaseUrl),
    max: POOL_SIZE,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of a transaction whose connection was cut.
    idle_in_transaction_session_timeout: 2 * QUERY_TIMEOUT_MS,
  });
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  pool.on('error', error => logger.warn(`Idle database connection lost: ${describeError(error)}`));
  return drizzle(pool);
}

/** Runs `operation` on a dedicated connection that has no query timeout. */
export async function runWithConnection<T>(
  databaseUrl: string,
  operation: (client: Client) => Promise<T>,
): Promise<T> {
  const client = new Client(createClientConfig(databaseUrl));
  client.on('error', ignoreConnectionError);
  try {
    await client.connect();
    return await operation(client);
  } finally {
    await client.end();
  }
}

/**
 * Unlike `database.transaction`, discards a connection that failed or timed out, so that it
 * cannot return to the pool with its transaction still open.
 */
export async function runTransaction<T>(
  database: Database,
  operation: (transaction: QueryRunner) => Promise<T>,
): Promise<T> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(operation);
    client.release();
    return result;
  } catch (error) {
    const shouldDiscard = isDatabaseUnavailable(error);
    client.release(shouldDiscard);
    throw error;
  }
}
