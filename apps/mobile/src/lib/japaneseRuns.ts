/** Runs of Japanese inside interface text. */

/** The group makes `split` put each Japanese run at an odd index. */
export const JAPANESE_RUN = /([\u2e80-\u30ff\u3400-\u9fff\uff01-\uff9f]+)/;

const WORD_JOINER = '\u2060';
/** A longer run is a sentence, which may not fit a line of the narrowest phone. */
const MAX_JOINED_LENGTH = 11;

/** Keeps each short run on one line. Otherwise a line may break between any two characters. */
export function insertWordJoiners(text: string): string {
  return text.replace(new RegExp(JAPANESE_RUN, 'g'), run =>
    run.length <= MAX_JOINED_LENGTH ? Array.from(run).join(WORD_JOINER) : run,
  );
}
