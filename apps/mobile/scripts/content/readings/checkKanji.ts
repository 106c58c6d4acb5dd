/** Checks the authored readings of a kanji against KANJIDIC. */
import { toHiraganaScript } from '../../../src/game/language';

interface KanjiReadings {
  onReadings: string[];
  kunReadings: string[];
}

/** KANJIDIC marks a prefix or suffix reading with a hyphen, which authors may omit. */
function normalizeReading(reading: string): string {
  return toHiraganaScript(reading).replaceAll('-', '');
}

function checkReadingList(label: string, authored: string[], listed: string[]): string[] {
  return authored
    .filter(reading => !listed.map(normalizeReading).includes(normalizeReading(reading)))
    .map(
      reading => `${label} ${reading} in KANJIDIC, which lists: ${listed.join(', ') || 'none'}.`,
    );
}

/** Returns one error message for each reading of `glyph` that `reference` lacks. */
export function checkKanji(
  glyph: string,
  authored: KanjiReadings,
  reference: KanjiReadings | undefined,
): string[] {
  if (reference === undefined) {
    return [`${glyph} is not a jōyō kanji.`];
  }
  return [
    ...checkReadingList(`${glyph} has no on reading`, authored.onReadings, reference.onReadings),
    ...checkReadingList(`${glyph} has no kun reading`, authored.kunReadings, reference.kunReadings),
  ];
}
