// The counters' table. rate-limiter-flexible dictates the columns and their order.
import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
