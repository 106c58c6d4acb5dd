// Applies the committed migrations.
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithConnection } from './connection';

export const MIGRATIONS_DIRECTORY = join(__dirname, '../../migrations');

export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async client => {
    // Serializes instances that start together. The lock is released with the connection.
    await client.query("select pg_advisory_lock(hashtext('fudemichi migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
