/** Questions that are answered by hand. */
import { getGlyph } from '../../data/glyphs';
import type { KanaItem, KanjiItem } from '../../data/types';
import { getMeaningLabel } from './meanings';
import { getReadingsLabel } from './readingQuestions';
import type { Prompt, QuestionContext, WritingBody } from './types';

/** These share their romaji with じ and ず, so the prompt adds the row that they belong to. */
const SOUND_LABELS: Record<string, string> = {
  ぢ: 'ji (di)',
  づ: 'zu (du)',
  ヂ: 'ji (di)',
  ヅ: 'zu (du)',
};

function createWritingPrompt(item: KanaItem | KanjiItem): Prompt {
  return item.kind === 'kana'
    ? { sound: SOUND_LABELS[item.jp] ?? item.romaji }
    : { english: getMeaningLabel(item), readings: getReadingsLabel(item) };
}

export function buildWriting(item: KanaItem | KanjiItem): WritingBody {
  return { format: 'writing', prompt: createWritingPrompt(item), glyph: item.jp };
}

/** Returns null for a character of one stroke, which would leave the paper blank. */
export function buildMissingStroke(
  item: KanaItem | KanjiItem,
  { random }: QuestionContext,
): WritingBody | null {
  const strokeCount = getGlyph(item.jp).strokes.length;
  return strokeCount < 2
    ? null
    : { ...buildWriting(item), missingStrokeIndex: Math.floor(random() * strokeCount) };
}
