// Posted scores, each player's best, and the histogram from which ranks are computed.
import {
  bigint,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { gameSchema } from '../contract/leaderboard';

export const gameEnum = pgEnum('game', gameSchema.enum);

export const scores = pgTable(
  'scores',
  {
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    id: text('id').notNull(),
    game: gameEnum('game').notNull(),
    score: integer('score').notNull(),
    // The client's timestamp, verbatim. It decides nothing: `postSequence` breaks ties.
    playedAt: text('played_at').notNull(),
    postSequence: bigint('post_sequence', { mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  table => [primaryKey({ columns: [table.accountId, table.id] })],
);

export const bestScores = pgTable(
  'best_scores',
  {
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    game: gameEnum('game').notNull(),
    score: integer('score').notNull(),
    postSequence: bigint('post_sequence', { mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.accountId, table.game] }),
    // NULLS FIRST matches ORDER BY score DESC; otherwise PostgreSQL sorts the whole board.
    index('best_scores_rank_index').on(
      table.game,
      table.score.desc().nullsFirst(),
      table.postSequence,
    ),
  ],
);

/** The number of players at each best score. Triggers on `best_scores` maintain it. */
export const scoreCounts = pgTable(
  'score_counts',
  {
    game: gameEnum('game').notNull(),
    score: integer('score').notNull(),
    playerCount: integer('player_count').notNull(),
  },
  table => [primaryKey({ columns: [table.game, table.score] })],
);
