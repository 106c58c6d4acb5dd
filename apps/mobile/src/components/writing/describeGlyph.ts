/** Asks for a character by its sound or meaning, never by showing it. */
import type { TFunction } from 'i18next';
import { isHiragana, toKatakana } from 'wanakana';
import { findGlyphItem } from '../../data/items';
import { findKanjiReference } from '../../data/kanjiReference';
import { toRomaji } from '../../game/language';
import { listMainReadings } from '../../game/language/kanjiReadings';
import { findFullSizeKana } from '../../game/language/smallKana';

const MAX_MEANING_COUNT = 2;
/** By katakana. */
const SOUND_OVERRIDES: Record<string, string> = {
  // These sound like ジ, ズ and オ, so they are told apart by how they are typed.
  ヂ: 'ji (di)',
  ヅ: 'zu (du)',
  ヲ: 'o (wo)',
  // wanakana has no romaji for these obsolete katakana.
  ヷ: 'va',
  ヸ: 'vi',
  ヹ: 've',
  ヺ: 'vo',
};

interface GlyphDescription {
  title: string;
  detail: string;
}

function describeKana(t: TFunction<'writing'>, glyph: string): GlyphDescription {
  const fullSize = findFullSizeKana(glyph);
  const title = fullSize
    ? t('prompt.small', { sound: toRomaji(fullSize) })
    : (SOUND_OVERRIDES[toKatakana(glyph)] ?? toRomaji(glyph));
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
  return {
    title: kanji.meanings.slice(0, MAX_MEANING_COUNT).join(', '),
    detail: listMainReadings(kanji).join('・'),
  };
}
