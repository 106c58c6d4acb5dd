/** Kanji readings in KANJIDIC's notation: a dot precedes okurigana, and a hyphen marks an affix. */

/** Returns `reading` with and then without its okurigana: た.べる gives たべる and た. */
export function expandKanjiReading(reading: string): string[] {
  const [stem, okurigana = ''] = reading.replace(/-/g, '').split('.');
  return okurigana === '' ? [stem] : [stem + okurigana, stem];
}
