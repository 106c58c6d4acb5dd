/** A dictionary word, in kana until the player has collected its kanji. */
import type { ReactElement } from 'react';
import type { WordItem } from '../../data/types';
import { getDisplayedSegments } from '../../game/dialogue/spelling';
import { useTable } from '../../hooks/useSave';
import { JapanesePhrase, type PhraseAppearance } from './JapanesePhrase';

export function JapaneseWord({
  word,
  ...appearance
}: { word: WordItem } & PhraseAppearance): ReactElement {
  const segments = getDisplayedSegments(word, useTable('items'));
  return <JapanesePhrase segments={segments} romaji={word.romaji} {...appearance} />;
}
