// Fills the kana board without the cost of hashing a password for each player.
import type { ScratchDatabase } from './scratchDatabase';

/** Adds one player for each of `scores`. They all precede any real post in a tie. */
export async function seedPlayers(database: ScratchDatabase, scores: number[]) {
  await database.query(
    `with players as (
       select gen_random_uuid() as id, score, ordinal
       from unnest($1::int[]) with ordinality as seed(score, ordinal)
     ), inserted_accounts as (
       insert into accounts (id, email, password_hash, display_name)
       select id, id || '@example.com', '', 'Player ' || ordinal from players
     )
     insert into best_scores (account_id, game, score, post_sequence)
     select id, 'kana', score, -ordinal from players`,
    [scores],
  );
}
