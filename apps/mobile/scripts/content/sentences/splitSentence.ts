/** Splits authored Japanese into words and punctuation, and parses their annotations. */
import { alignFurigana, type WrittenForm } from '../../../src/game/language';
import { reportError, type OutlineNode } from '../outline/parseOutline';

/** One authored word: `text(reading)#selector*`. */
export interface Chunk {
  text: string;
  reading: string | null;
  selector: string | null;
  isSpokenFromKana: boolean;
  /** A `+` stands before it. */
  joinsPrevious: boolean;
  /** A `+` stands after it. */
  joinsNext: boolean;
}

const PUNCTUATION = /[。、！？…「」『』・〜～]/;
const SEPARATOR = new RegExp(`\\s+|(\\+|${PUNCTUATION.source})`);
const READING = /\(([^()]+)\)/;
const SELECTOR = /#([^(*]+)/;
const ASCII_PUNCTUATION: Record<string, string> = {
  '...': '…',
  '.': '。',
  ',': '、',
  '!': '！',
  '?': '？',
};

export function isPunctuation(text: string): boolean {
  return PUNCTUATION.test(text);
}

export function listKanji(text: string): string[] {
  return text.match(/\p{Unified_Ideograph}/gu) ?? [];
}

export function parseChunk(source: string): Chunk {
  return {
    text: source.replace(READING, '').replace(SELECTOR, '').replace('*', ''),
    reading: READING.exec(source)?.[1] ?? null,
    selector: SELECTOR.exec(source)?.[1] ?? null,
    isSpokenFromKana: source.includes('*'),
    joinsPrevious: false,
    joinsNext: false,
  };
}

export function splitSentence(japanese: string): Chunk[] {
  const parts = japanese
    .replace(/(?<=\d),(?=\d{3})/g, '')
    .replace(/\.{3}|[.,!?]/g, mark => ASCII_PUNCTUATION[mark])
    .split(SEPARATOR)
    .filter(Boolean);
  return parts
    .map((part, index) => ({
      ...parseChunk(part),
      joinsPrevious: parts[index - 1] === '+',
      joinsNext: parts[index + 1] === '+',
    }))
    .filter(chunk => chunk.text !== '+');
}

/** Parses a definition such as 食べる(たべる), and checks that the reading fits the spelling. */
export function parseWrittenForm(node: OutlineNode, source: string): WrittenForm {
  return getWrittenForm(node, parseChunk(source));
}

/** After an error the spelling stands in for the reading, so that the build can go on. */
export function getWrittenForm(node: OutlineNode, chunk: Chunk): WrittenForm {
  const spelling = chunk.text;
  const reading = chunk.reading ?? spelling;
  if (listKanji(reading).length > 0) {
    reportError(node, `"${spelling}" needs its whole reading in kana, as in 食べる(たべる).`);
    return { spelling, reading: spelling };
  }
  try {
    alignFurigana(spelling, reading);
    return { spelling, reading };
  } catch {
    reportError(node, `The reading "${reading}" does not fit "${spelling}".`);
    return { spelling, reading: spelling };
  }
}
