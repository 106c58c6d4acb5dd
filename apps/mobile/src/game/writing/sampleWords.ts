/** One shape for the words that are shown or written: kana's example words, and story words. */
import { getItem } from '../../data/items';
import { joinSegmentTexts } from '../../data/segments';
import type { KanaItem, RubySegment, Sentence, WordItem } from '../../data/types';

export interface SampleWord {
  segments: RubySegment[];
  romaji: string;
  meaning: string;
  illustration: string | null;
  audio: string | null;
}

export function createKanaSample({ exampleWord }: KanaItem): SampleWord {
  const { jp, romaji, en, illustration, audio } = exampleWord;
  return { segments: [{ text: jp, reading: null }], romaji, meaning: en, illustration, audio };
}

export function createWordSample(word: WordItem): SampleWord {
  const { segments, romaji, meanings, illustration, audio } = word;
  return { segments, romaji, meaning: meanings.join('; '), illustration, audio };
}

export function createSentenceSample({ tokens, en, audio }: Sentence): SampleWord {
  const [{ itemId }] = tokens;
  return {
    segments: tokens.flatMap(token => token.segments),
    romaji: tokens.map(token => token.romaji).join(' '),
    meaning: en,
    // The picture of one token would misrepresent a longer phrase.
    illustration: tokens.length === 1 && itemId !== null ? getItem(itemId).illustration : null,
    audio,
  };
}

export function getSampleText({ segments }: SampleWord): string {
  return joinSegmentTexts(segments);
}
