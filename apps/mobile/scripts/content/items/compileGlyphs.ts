/** Compiles kana and kanji items, and links them to their words and look-alikes. */
import { toKatakana } from 'wanakana';
import type { Item, KanaItem, KanjiItem } from '../../../src/data/types';
import { toHiraganaScript, toRomaji } from '../../../src/game/language';
import { createLazy } from '../../../src/lib/lazy';
import { readKana } from '../../kana/readKana';
import { readKanjiReferences } from '../../strokes/kanjidic';
import { readLookAlikes } from '../../strokes/lookAlikes';
import { NARRATOR_VOICE } from '../../voice/voices';
import type { GlyphEntry } from '../lexicon/types';
import { getChildText, lookUpKey, splitList } from '../outline/nodes';
import { reportError } from '../outline/parseOutline';
import { requestSpeech } from '../sentences/renderSentence';
import { createToken } from '../sentences/resolvedToken';
import { CONTENT_PATH_PREFIX } from '../sources';
import { compileExamples, parsePicture, splitMeanings, type ItemContext } from './itemFields';

const readKanaByGlyph = createLazy(() => new Map(readKana().map(kana => [kana.glyph, kana])));

/** Returns undefined after reporting a glyph that kana.yaml lacks. */
export function compileKana(entry: GlyphEntry, { city }: ItemContext): KanaItem | undefined {
  const { id, cityId, glyph } = entry;
  const kana = lookUpKey(entry.node, 'kana', glyph, readKanaByGlyph());
  if (!kana) {
    return undefined;
  }
  const { script, variant, mnemonic } = kana;
  const { jp, speech, romaji, en, picture, isUnlisted } = kana.exampleWord;
  const source = { file: `${CONTENT_PATH_PREFIX}kana.yaml`, line: kana.line };
  const exampleForm = { spelling: speech, reading: jp };
  // The synthesizer reads a lone hiragana は or へ as a particle.
  const soundToken = createToken({ spelling: toKatakana(glyph), reading: glyph });
  const hasSound = variant !== 'small' && variant !== 'long-vowel';
  const exampleAudio = requestSpeech(source, [createToken(exampleForm)], city, NARRATOR_VOICE);
  city.dictionaryEntries.push({ cityId, ...exampleForm, partOfSpeech: null, isUnlisted, source });
  return {
    id,
    kind: 'kana',
    jp: glyph,
    reading: glyph,
    romaji: kana.romaji,
    meanings: [kana.romaji],
    tags: [script],
    jlptLevel: 'N5',
    illustration: null,
    exampleIds: [],
    lookAlikeIds: [],
    conjugation: null,
    cityId,
    audio: hasSound ? requestSpeech(source, [soundToken], city, NARRATOR_VOICE) : null,
    script,
    variant,
    mnemonic,
    exampleWord: { jp, romaji, en, illustration: picture, audio: exampleAudio },
  };
}

export function parseKanjiReadings({
  node,
}: GlyphEntry): Pick<KanjiItem, 'onReadings' | 'kunReadings'> {
  return { onReadings: splitList(node.fields[1]), kunReadings: splitList(node.fields[2]) };
}

export function compileKanji(entry: GlyphEntry, context: ItemContext): KanjiItem {
  const { id, cityId, glyph, node } = entry;
  const reference = readKanjiReferences().get(glyph);
  const { onReadings, kunReadings } = parseKanjiReadings(entry);
  const [firstReading = ''] = [...onReadings, ...kunReadings];
  if (!reference) {
    reportError(node, `"${glyph}" is not a single jōyō kanji.`);
  }
  if (firstReading === '') {
    reportError(node, `${glyph} needs an on reading or a kun reading.`);
  }
  if (!context.city.vocabulary.words.some(word => word.spelling.includes(glyph))) {
    reportError(node, `No word of this city or an earlier one is spelled with ${glyph}.`);
  }
  const reading = toHiraganaScript(firstReading).replace(/[.-]/g, '');
  return {
    id,
    kind: 'kanji',
    jp: glyph,
    reading,
    romaji: toRomaji(reading),
    meanings: splitMeanings(node.fields[0]),
    tags: ['kanji'],
    jlptLevel: reference?.jlptLevel === 'N5' ? 'N5' : 'N4',
    illustration: parsePicture(node, node.fields[3]),
    exampleIds: compileExamples(entry, context),
    lookAlikeIds: [],
    conjugation: null,
    cityId,
    audio: null,
    onReadings,
    kunReadings,
    mnemonic: getChildText(node, 'mnemonic'),
    wordIds: [],
  };
}

/** Fills in the fields that refer to items of other cities. `items` is in teaching order. */
export function linkGlyphItems(items: Item[]): void {
  const words = items.filter(item => item.kind === 'word');
  const glyphItems = items.filter(item => item.kind === 'kana' || item.kind === 'kanji');
  const idsByGlyph = new Map(glyphItems.map(item => [item.jp, item.id]));
  for (const item of glyphItems) {
    item.lookAlikeIds = readLookAlikes(item.jp).flatMap(glyph => idsByGlyph.get(glyph) ?? []);
    if (item.kind === 'kanji') {
      const kanjiWords = words.filter(word => word.jp.includes(item.jp));
      item.wordIds = kanjiWords.map(word => word.id);
      item.audio = kanjiWords[0]?.audio ?? null;
    }
  }
}
