/** Small kana and their full-size forms. */

const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶ';
const FULL_SIZE_KANA = 'あいうえおつやゆよわかけアイウエオツヤユヨワカケ';

/** Returns undefined unless `glyph` is a small kana. */
export function findFullSizeKana(glyph: string): string | undefined {
  return FULL_SIZE_KANA[SMALL_KANA.indexOf(glyph)];
}
