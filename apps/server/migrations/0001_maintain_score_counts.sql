-- Keeps score_counts equal to the histogram of best_scores, also when a deletion cascades.
-- A best score only rises, so every transaction locks rows in ascending (game, score) order
-- and none can deadlock.
CREATE FUNCTION update_score_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP IN ('UPDATE', 'DELETE') THEN
    INSERT INTO score_counts (game, score, player_count)
    SELECT game, score, -count(*) FROM old_rows GROUP BY game, score ORDER BY game, score
    ON CONFLICT (game, score)
    DO UPDATE SET player_count = score_counts.player_count + excluded.player_count;
  END IF;
  IF TG_OP IN ('INSERT', 'UPDATE') THEN
    INSERT INTO score_counts (game, score, player_count)
    SELECT game, score, count(*) FROM new_rows GROUP BY game, score ORDER BY game, score
    ON CONFLICT (game, score)
    DO UPDATE SET player_count = score_counts.player_count + excluded.player_count;
  END IF;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER best_scores_after_insert AFTER INSERT ON best_scores
REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_score_counts();
--> statement-breakpoint
CREATE TRIGGER best_scores_after_update AFTER UPDATE ON best_scores
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_score_counts();
--> statement-breakpoint
CREATE TRIGGER best_scores_after_delete AFTER DELETE ON best_scores
REFERENCING OLD TABLE AS old_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_score_counts();
