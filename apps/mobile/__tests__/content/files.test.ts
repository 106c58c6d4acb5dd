import fc from 'fast-check';
import { createExport } from '../../scripts/content/output/createExport';
import { formatStats } from '../../scripts/content/output/formatStats';
import {
  compileFixture,
  compileValid,
  editFixture,
  extendFixture,
  listErrorMessages,
  PARK,
  WEST_WORDS,
  WORDS,
} from './fixtures';

describe('file variants', () => {
  test.each<[string, (text: string) => string]>([
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['CR', text => text.replaceAll('\n', '\r')],
    ['a BOM', text => `\ufeff${text}`],
    ['NFD', text => text.normalize('NFD')],
    ['full-width spaces', text => text.replaceAll(' ', '\u3000')],
    ['tabs', text => text.replaceAll('  ', '\t')],
    ['trailing spaces', text => text.replaceAll('\n', '  \n')],
    [
      'full-width syntax',
      text => text.replace(/[:|()]/g, mark => '：｜（）'[':|()'.indexOf(mark)]),
    ],
  ])('%s gives the same content', (_label, convert) => {
    const entries = Object.entries(extendFixture()).map(([file, text]) => [file, convert(text)]);
    expect(compileValid(Object.fromEntries(entries))).toEqual(compileValid());
  });

  test('another encoding is reported', () => {
    const text = Buffer.from('\ufeff犬', 'utf16le').toString('utf8');
    expect(listErrorMessages(extendFixture({ 'letter.txt': text }))).toEqual([
      expect.stringContaining('not valid UTF-8'),
    ]);
  });
});

describe('errors', () => {
  test('are all reported in one run, with file and line', () => {
    const files = editFixture(PARK, 'ken happy', 'ken hapy');
    files[WORDS] = files[WORDS].replace('cat | animals', 'cat | pets');
    expect(compileFixture(files).errors).toMatchObject([
      { file: `content/${PARK}`, line: 10, message: expect.stringContaining('"happy"') },
      { file: `content/${WORDS}`, line: 3, message: expect.stringContaining('"pets"') },
    ]);
  });

  test('suggest the keyword for a misspelled one', () => {
    expect(listErrorMessages(editFixture(PARK, 'narrate', 'narate'))).toEqual([
      expect.stringContaining('Did you mean "narrate"?'),
    ]);
  });

  test('name a file that no city reads', () => {
    const { errors } = compileFixture(extendFixture({ 'cities/east/word.txt': '' }));
    expect(errors).toMatchObject([{ file: 'content/cities/east/word.txt' }]);
  });

  test('name a directory that is not a city', () => {
    const { errors } = compileFixture(extendFixture({ 'cities/north/words.txt': '' }));
    expect(errors).toMatchObject([{ file: 'content/cities/north/words.txt' }]);
  });

  test('are reported, never thrown, whichever text is deleted', () => {
    const files = extendFixture();
    const deletion = fc.tuple(fc.constantFrom(...Object.keys(files)), fc.nat(), fc.nat(40));
    fc.assert(
      fc.property(deletion, ([file, position, length]) => {
        const start = position % files[file].length;
        const text = files[file].slice(0, start) + files[file].slice(start + length);
        expect(() => compileFixture({ ...files, [file]: text })).not.toThrow();
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('a city with a lexicon and no script', () => {
  const files = extendFixture({
    [WEST_WORDS]: '魚(さかな) noun: fish | food\n  example: 魚 と 犬 です。| A fish and a dog.',
  });

  test('is on the map, without districts or items', () => {
    expect(compileValid(files).cities[1]).toMatchObject({
      city: { id: 'west', unlockAfterCityId: 'east', districtIds: [], questIds: [] },
      tables: { items: [] },
    });
  });

  test('is checked when it is selected', () => {
    expect(listErrorMessages(files, 'west')).toEqual([expect.stringContaining('"と"')]);
  });
});

test('a check of one city ignores errors in another', () => {
  expect(listErrorMessages(editFixture(PARK, 'Ken | 30', 'Ken | thirty'), 'west')).toEqual([]);
});

test('a check of an unknown city throws', () => {
  expect(() => compileFixture(extendFixture(), 'wesst')).toThrow('Unknown city "wesst"');
});

describe('the export', () => {
  test.each([
    ['cities', 'id name order jlptLevel questIds bossId unlockAfterCityId'],
    ['characters', 'id cityId name portrait dialogueIds'],
    ['lines', 'id npcId jp furigana en audio itemIds choices next'],
    [
      'items',
      'id kind jp reading meanings tags jlptLevel illustration exampleIds strokePaths lookAlikeIds conjugation',
    ],
    ['examples', 'id jp furigana en audio'],
    ['quests', 'id cityId title steps hidden'],
    ['bosses', 'id cityId name itemPool timePerQuestionSec'],
  ])('gives %s the fields %s', (table, fields) => {
    const [record] = JSON.parse(JSON.stringify(createExport(compileValid())))[table];
    expect(Object.keys(record)).toEqual(expect.arrayContaining(fields.split(' ')));
  });

  test('has one path for each stroke of a kanji', () => {
    const kanji = createExport(compileValid()).items.find(item => item.id === 'kanji:犬');
    expect(kanji?.strokePaths).toHaveLength(4);
  });
});

test('the statistics list the words met fewer than three times', () => {
  expect(formatStats(compileValid())).toContain('words met less often (3): 馬 2, 鹿 2, 石 2');
});
