/** `npm run content:readings [-- --city <id>]`: checks words against EDICT and kanji against KANJIDIC. */
import { parseArgs } from 'node:util';
import { readKanjiReferences } from '../strokes/kanjidic';
import { runScript } from '../system/runScript';
import { compileContent } from './compile';
import { checkKanji } from './readings/checkKanji';
import { checkWord } from './readings/checkWord';
import { readEdict } from './readings/edict';

runScript(() => {
  const { city } = parseArgs({ options: { city: { type: 'string' } } }).values;
  const { dictionaryEntries, kanjiEntries } = compileContent(city);
  const lookUp = readEdict();

  const wordErrors = dictionaryEntries
    .map(word => ({ ...word.source, message: checkWord(word, lookUp) }))
    .filter(({ message }) => message !== null);
  const kanjiErrors = kanjiEntries.flatMap(kanji =>
    checkKanji(kanji.glyph, kanji, readKanjiReferences().get(kanji.glyph)).map(message => ({
      ...kanji.source,
      message,
    })),
  );
  const rows = [...wordErrors, ...kanjiErrors].map(
    ({ file, line, message }) => `${file}:${line}: ${message}`,
  );
  if (rows.length > 0) {
    throw new Error([...rows, `Reading errors: ${rows.length}`].join('\n'));
  }

  const unlistedCount = dictionaryEntries.filter(word => word.isUnlisted).length;
  console.log(
    `Confirmed ${dictionaryEntries.length - unlistedCount} words and ${kanjiEntries.length} kanji. Flagged unlisted: ${unlistedCount}.`,
  );
});
