/** Kanji readings in KANJIDIC's notation: a dot precedes okurigana, and a hyphen marks an affix. */
import type { KanjiItem } from '../../data/types';

/** Returns `reading` with and then without its okurigana: た.べる gives たべる and た. */
export function expandKanjiReading(reading: string): string[] {
  const [stem, okurigana = ''] = reading.replace(/-/g, '').split('.');
  return okurigana === '' ? [stem] : [stem + okurigana, stem];
}

/** The first on reading and the first kun reading, in plain kana. */
export function listMainReadings({
  onReadings,
  kunReadings,
}: Pick<KanjiItem, 'onReadings' | 'kunReadings'>): string[] {
  const readings = [...onReadings.slice(0, 1), ...kunReadings.slice(0, 1)];
  return readings.map(reading => expandKanjiReading(reading)[0]);
}
