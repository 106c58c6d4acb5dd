// One cloud save per account.
import { bigint, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';

export const saves = pgTable('saves', {
  accountId: uuid('account_id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  version: bigint('version', { mode: 'number' }).notNull(),
  versionId: uuid('version_id').notNull().defaultRandom(),
  earlierVersionIds: uuid('earlier_version_ids').array().notNull().default([]),
  deviceId: text('device_id').notNull(),
  updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
  // Text, because jsonb rejects \u0000 and lone surrogates. Null after a deletion: the row
  // stays so that `version` never repeats.
  dataJson: text('data_json'),
});
