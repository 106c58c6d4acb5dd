/** Converts kana to how it is pronounced, and to romaji. */
import { toHiragana, toRomaji as transliterate } from 'wanakana';

/** Loanword syllables that wanakana would transliterate one kana at a time. */
const LOANWORD_ROMAJI = {
  いぇ: 'ye',
  うぃ: 'wi',
  うぇ: 'we',
  うぉ: 'wo',
  てぃ: 'ti',
  でぃ: 'di',
  でゅ: 'dyu',
  とぅ: 'tu',
  どぅ: 'du',
  つぁ: 'tsa',
  つぇ: 'tse',
  つぉ: 'tso',
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  ゔぁ: 'va',
  ゔぃ: 'vi',
  ゔぇ: 've',
  ゔぉ: 'vo',
};

/** Each loanword syllable, alone and after っ: スパゲッティ is supagetti. */
const CUSTOM_ROMAJI = Object.fromEntries(
  Object.entries(LOANWORD_ROMAJI).flatMap(([kana, romaji]) => [
    [kana, romaji],
    [`っ${kana}`, romaji[0] + romaji],
  ]),
);

/** Set phrases that end in the particle は. */
const TOPIC_PHRASES = [
  'こんにちは',
  'こんばんは',
  'では',
  'それでは',
  'じつは',
  'または',
  'まずは',
  'ほんとうは',
];

/** Converts katakana to hiragana. Latin letters and ー stay as they are. */
export function toHiraganaScript(text: string): string {
  return text.replace(/[ァ-ヴ]/g, kana => toHiragana(kana));
}

/** Respells `reading` as it is spoken: the particles は, へ and を become わ, え and お. */
export function toPronunciation(reading: string, isParticle: boolean): string {
  if (isParticle) {
    return reading
      .replace(/は$|(で)は/, '$1わ')
      .replace(/^へ/, 'え')
      .replace(/を/g, 'お');
  }
  if (TOPIC_PHRASES.includes(reading)) {
    return reading.replace(/は$/, 'わ');
  }
  return reading.replace(/^では(?=あり|な|また)/, 'でわ').replace(/(.)を/g, '$1お');
}

/** Hepburn romaji with long vowels spelled as they are typed: toukyou, suupaa, kin'youbi. */
export function toRomaji(kana: string): string {
  return transliterate(toHiraganaScript(kana), { customRomajiMapping: CUSTOM_ROMAJI }).replace(
    /([aiueo])-+/g,
    (longVowel, vowel: string) => vowel.repeat(longVowel.length),
  );
}
