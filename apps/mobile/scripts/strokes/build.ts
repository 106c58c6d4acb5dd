/** Writes the stroke models, kanji references and look-alikes to src/data/generated/. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { openSync } from 'fontkit';
import type { Font } from 'fontkit';
import type { PackedGlyph } from '../../src/data/types/glyph';
import { GENERATED_DATA_DIRECTORY, JAPANESE_FONT_PATH } from '../system/paths';
import { stringifyAsAscii } from '../system/stringifyAsAscii';
import { writeFileIfChanged } from '../system/writeFileIfChanged';
import { KANA_CHARACTERS, readKanaAnnotations } from './kanaStrokes';
import { readKanjiReferences } from './kanjidic';
import { getKanjiEnding } from './kanjiEndings';
import { readKanjiVgGlyph } from './kanjivg';
import { readLookAlikeGroups } from './lookAlikes';

const japaneseFont = openSync(JAPANESE_FONT_PATH) as Font;

function isInJapaneseFont(character: string): boolean {
  return japaneseFont.hasGlyphForCodePoint(Number(character.codePointAt(0)));
}

function packGlyph(character: string): PackedGlyph {
  const { strokes, components } = readKanjiVgGlyph(character, isInJapaneseFont);
  const isKana = KANA_CHARACTERS.includes(character);
  const { endings, printedFormNote } = isKana
    ? readKanaAnnotations(character)
    : {
        endings: strokes.map(({ type = '' }, index) => getKanjiEnding(character, index, type)),
        printedFormNote: null,
      };
  if (endings.length !== strokes.length) {
    throw new Error(
      `content/kana-strokes.yaml: "${character}" has ${strokes.length} strokes but ${endings.length} endings`,
    );
  }
  return [
    strokes.map((stroke, index) => [
      stroke.path,
      endings[index],
      stroke.labelPosition.x,
      stroke.labelPosition.y,
    ]),
    isKana ? [] : components.map(({ element, strokeIndices }) => [element, strokeIndices]),
    printedFormNote,
  ];
}

/** The values are JSON text, so that importing the file builds no object graph. */
function writeStringTable(fileName: string, table: Record<string, string>): void {
  writeFileIfChanged(path.join(GENERATED_DATA_DIRECTORY, fileName), JSON.stringify(table));
}

const kanjiReferences = readKanjiReferences();
const glyphEntries = [...KANA_CHARACTERS, ...kanjiReferences.keys()].map(character => [
  character,
  stringifyAsAscii(packGlyph(character)),
]);

mkdirSync(GENERATED_DATA_DIRECTORY, { recursive: true });
writeStringTable('glyphs.json', Object.fromEntries(glyphEntries));
writeStringTable('kanjiReferences.json', { json: stringifyAsAscii([...kanjiReferences.values()]) });
writeStringTable('lookAlikes.json', { json: JSON.stringify(readLookAlikeGroups()) });
writeStringTable('fontCoverage.json', {
  missingCharacters: glyphEntries
    .map(([character]) => character)
    .filter(character => !isInJapaneseFont(character))
    .join(''),
});
