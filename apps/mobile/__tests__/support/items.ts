/** Builders for words and for progress tables. */
import type { PartOfSpeech, WordItem } from '../../src/data/types';
import { alignFurigana, toRomaji } from '../../src/game/language';
import { createCollectedProgress, type ProgressTable } from '../../src/game/review/schedule';

export function createWord(
  jp: string,
  reading: string,
  meanings: string,
  partOfSpeech: PartOfSpeech = 'noun',
): WordItem {
  return {
    id: `word:${jp}`,
    kind: 'word',
    jp,
    reading,
    romaji: toRomaji(reading),
    meanings: meanings.split('; '),
    tags: ['things'],
    jlptLevel: 'N5',
    illustration: null,
    exampleIds: [],
    lookAlikeIds: [],
    conjugation: null,
    cityId: 'tokyo',
    audio: `${reading}.mp3`,
    partOfSpeech,
    segments: alignFurigana(jp, reading),
  };
}

/** Every item of `itemIds` is collected and in `box`. */
export function createProgressTable(itemIds: readonly string[], box = 0): ProgressTable {
  return new Map(itemIds.map(itemId => [itemId, { ...createCollectedProgress(itemId, 0), box }]));
}
