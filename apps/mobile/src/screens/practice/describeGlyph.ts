/** Asks for a character by its sound or meaning, never by showing it. */
import type { TFunction } from 'i18next';
import { isHiragana, toHiragana, toRomaji } from 'wanakana';
import { findGlyphItem } from '../../data/items';
import { findKanjiReference } from '../../data/kanjiReference';

const MAX_MEANING_COUNT = 2;
const SMALL_HIRAGANA = 'ぁぃぅぇぉっゃゅょゎゕゖ';
const FULL_SIZE_HIRAGANA = 'あいうえおつやゆよわかけ';
/** These sound like じ, ず and お, so they are told apart by how they are typed. */
const HOMOPHONE_SOUNDS: Record<string, string> = { ぢ: 'ji (di)', づ: 'zu (du)', を: 'o (wo)' };

interface GlyphDescription {
  title: string;
  detail: string;
}

function describeKana(t: TFunction<'writing'>, glyph: string): GlyphDescription {
  const hiragana = toHiragana(glyph);
  const fullSize = FULL_SIZE_HIRAGANA[SMALL_HIRAGANA.indexOf(hiragana)];
  const title = fullSize
    ? t('prompt.small', { sound: toRomaji(fullSize) })
    : (HOMOPHONE_SOUNDS[hiragana] ?? toRomaji(hiragana));
  return { title, detail: t(isHiragana(glyph) ? 'prompt.hiragana' : 'prompt.katakana') };
}

export function describeGlyph(t: TFunction<'writing'>, glyph: string): GlyphDescription {
  if (glyph === 'ー') {
    return { title: t('prompt.longVowel'), detail: t('prompt.katakana') };
  }
  if (glyph === '々') {
    return { title: t('prompt.repeat'), detail: t('prompt.repeatDetail') };
  }
  const item = findGlyphItem(glyph);
  const kanji = item?.kind === 'kanji' ? item : findKanjiReference(glyph);
  if (!kanji) {
    return describeKana(t, glyph);
  }
  const readings = [...kanji.onReadings.slice(0, 1), ...kanji.kunReadings.slice(0, 1)];
  return {
    title: kanji.meanings.slice(0, MAX_MEANING_COUNT).join(', '),
    // KANJIDIC marks okurigana with a dot and affixes with a hyphen.
    detail: readings.join('・').replace(/[.-]/g, ''),
  };
}
