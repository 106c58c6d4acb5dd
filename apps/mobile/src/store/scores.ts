/** The best score of each minigame, and the queue of scores that the player asked to post. */
import { v4 as createUuid } from 'uuid';
import type { Game, PostScoreRequest } from '../../../server/src/contract/leaderboard';
import { formatTimestamp } from '../lib/time';
import type { SaveStore } from './save/SaveStore';

/** Keeps `score` only if it is a new personal best, and returns whether it is. Posts nothing. */
export function recordScore(save: SaveStore, game: Game, score: number): boolean {
  const best = save.getRecord('scores', game);
  if (best && best.score >= score) {
    return false;
  }
  const at = formatTimestamp(save.getNow());
  save.putRecord('scores', game, { id: createUuid(), game, score, at, posted: false });
  return true;
}

export function findQueuedScore(save: SaveStore, game: Game): PostScoreRequest | undefined {
  return save.getMeta().queuedScores.find(queued => queued.game === game);
}

export function queueBestScore(save: SaveStore, game: Game): void {
  const best = save.getRecord('scores', game);
  if (!best) {
    throw new Error(`queueBestScore: game "${game}" has no score`);
  }
  const { id, score, at } = best;
  const otherScores = save.getMeta().queuedScores.filter(queued => queued.game !== game);
  save.updateMeta({ queuedScores: [...otherScores, { id, game, score, at }] });
}

/** Matches by id, so a better score that was queued during the post stays queued. */
export function markScorePosted(save: SaveStore, { id, game }: PostScoreRequest): void {
  save.runTransaction(() => {
    const best = save.getRecord('scores', game);
    if (best?.id === id && !best.posted) {
      save.putRecord('scores', game, { ...best, posted: true });
    }
    const queuedScores = save.getMeta().queuedScores.filter(queued => queued.id !== id);
    save.updateMeta({ queuedScores });
  });
}

export function markScoresUnposted(save: SaveStore): void {
  for (const [game, best] of save.getTable('scores')) {
    save.putRecord('scores', game, { ...best, posted: false });
  }
}
