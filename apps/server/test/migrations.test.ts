// Rows that an earlier release stored are intact after the later migrations.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { z } from 'zod';
import { MIGRATIONS_DIRECTORY } from '../src/database/migrate';
import { createScratchDatabase, type ScratchDatabase } from './support/scratchDatabase';

const FIRST_RELEASE_MIGRATION_COUNT = 2;

describe('a cloud save of the first release', () => {
  let database: ScratchDatabase;

  async function runMigrations(startIndex: number, endIndex?: number) {
    const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
    for (const statement of migrations.slice(startIndex, endIndex).flatMap(({ sql }) => sql)) {
      await database.query(statement);
    }
  }

  before(async () => {
    database = await createScratchDatabase();
    await runMigrations(0, FIRST_RELEASE_MIGRATION_COUNT);
    const accountId = randomUUID();
    await database.query(
      `insert into accounts (id, email, password_hash, display_name)
       values ($1, 'hana@example.com', 'hash', 'Hana')`,
      [accountId],
    );
    await database.query(
      `insert into saves (account_id, version, device_id, updated_at, data_json)
       values ($1, 7, 'tablet', now(), '{"format":1}')`,
      [accountId],
    );
    await runMigrations(FIRST_RELEASE_MIGRATION_COUNT);
  });
  after(() => database.drop());

  it('keeps its version and data', async () => {
    const rows = await database.query('select version::int, device_id, data_json from saves');
    assert.deepEqual(rows, [{ version: 7, device_id: 'tablet', data_json: '{"format":1}' }]);
  });

  it('gains a version id', async () => {
    const [row] = await database.query('select version_id from saves');
    assert.match(row.version_id, z.regexes.uuid());
  });
});
