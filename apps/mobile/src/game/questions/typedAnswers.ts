/** Converts typed romaji or kana to kana, and grades it. */
import { toKana, toKatakana } from 'wanakana';
import { toHiraganaScript, toPronunciation, toRomaji } from '../language';
import type { TypingBody } from './types';

/** Romaji is ambiguous in three ways. A typist is assumed to keep one convention per answer. */
interface Convention {
  /** Matches each "nn" that stands for a single ん. */
  doubleNPattern: RegExp;
  /** The spellings of ō and ē. */
  longVowels: { o: string; e: string };
  /** Overrides wanakana's mapping. */
  kanaMapping: Record<string, string>;
}

/** "onna" and "kinnyoubi"; a keyboard's "tenninn"; Hepburn's "konnyaku". */
const DOUBLE_N_PATTERNS = [/nn(?![aiueo])/g, /nn/g, /nn(?![aiueoy])/g];
const LONG_VOWEL_SPELLINGS = [
  { o: 'ou', e: 'ei' },
  { o: 'oo', e: 'ee' },
];
const NATIVE_MAPPING = {};
const LOANWORD_MAPPING = { ti: 'てぃ', di: 'でぃ', tu: 'とぅ', du: 'どぅ', wo: 'うぉ' };

/** The first is the default. */
const CONVENTIONS: Convention[] = [NATIVE_MAPPING, LOANWORD_MAPPING].flatMap(kanaMapping =>
  DOUBLE_N_PATTERNS.flatMap(doubleNPattern =>
    LONG_VOWEL_SPELLINGS.map(longVowels => ({ doubleNPattern, longVowels, kanaMapping })),
  ),
);

const KATAKANA_CONVENTION: Convention = {
  doubleNPattern: DOUBLE_N_PATTERNS[0],
  longVowels: { o: 'oo', e: 'ee' },
  kanaMapping: { ti: 'てぃ', di: 'でぃ' },
};

export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’`]/g, "'")
    .replace(/[‐–—−]/g, '-')
    .replace(/[.,!?。、]/g, '')
    .trim();
}

function convertToHiragana(text: string, convention: Convention): string {
  const { doubleNPattern, longVowels, kanaMapping } = convention;
  const romaji = normalizeInput(text)
    .replace(/[āâ]/g, 'aa')
    .replace(/[īî]/g, 'ii')
    .replace(/[ūû]/g, 'uu')
    .replace(/[ēê]/g, longVowels.e)
    .replace(/[ōô]/g, longVowels.o)
    .replace(/m(?=[bp])/g, 'n')
    .replace(doubleNPattern, "n'")
    .replace(/([td])(?=\1[iu])|t(?=ch)/g, 'っ')
    .replace(/[td][iu]|wo/g, syllable => kanaMapping[syllable] ?? syllable);
  return toHiraganaScript(toKana(romaji)).replace(/[\s']/g, '');
}

function getVowelKana(kana: string): string {
  return toKana(toRomaji(kana).slice(-1));
}

/** Spells ー as the vowel that it lengthens, so that すーぱー equals すうぱあ. */
function expandLongVowels(hiragana: string): string {
  return hiragana.replace(/(.)ー/g, (_, kana: string) => kana + getVowelKana(kana));
}

function contractLongVowels(hiragana: string): string {
  return hiragana.replace(/[あいうえお]/g, (vowel, index: number) =>
    index > 0 && getVowelKana(hiragana[index - 1]) === vowel ? 'ー' : vowel,
  );
}

/** A reading may be typed as it is spelled or as it sounds: を as "o", ぢ as "ji". */
export function listSpellings(reading: string): string[] {
  const spelled = expandLongVowels(toHiraganaScript(reading));
  const spoken = toPronunciation(spelled, false)
    .replace(/を/g, 'お')
    .replace(/ぢ/g, 'じ')
    .replace(/づ/g, 'ず');
  return [spelled, spoken];
}

/** The typed text as the card shows it. Letters that make no kana yet are left as they are. */
export function convertTypedText(text: string, script: TypingBody['script']): string {
  switch (script) {
    case 'romaji':
      return normalizeInput(text);
    case 'hiragana':
      return convertToHiragana(text, CONVENTIONS[0]);
    case 'katakana':
      return toKatakana(contractLongVowels(convertToHiragana(text, KATAKANA_CONVENTION)), {
        passRomaji: true,
      });
  }
}

/** The hiragana that `text` spells under each convention, with ー as a vowel. */
export function listInterpretations(text: string): string[] {
  return CONVENTIONS.map(convention => expandLongVowels(convertToHiragana(text, convention)));
}

/** Returns the one of `acceptedReadings` that `text` spells, if any. */
export function findTypedReading(
  text: string,
  acceptedReadings: readonly string[],
): string | undefined {
  const interpretations = listInterpretations(text);
  return acceptedReadings.find(reading =>
    listSpellings(reading).some(spelling => interpretations.includes(spelling)),
  );
}
