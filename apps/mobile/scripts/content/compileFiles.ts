/** Compiles and checks content files that are held in memory. */
import type { KanjiItem, Letter } from '../../src/data/types';
import type { SpeechRequest } from '../voice/speechRequest';
import { checkFont } from './checks/checkFont';
import { checkUnique } from './checks/checkUnique';
import { compileCity, type CompiledCity } from './compileCity';
import type { CityContext, DictionaryEntry } from './context';
import { linkGlyphItems, parseKanjiReadings } from './items/compileGlyphs';
import { parseLexicon, parseNames } from './lexicon/parseLexicon';
import { createVocabularies, listEntries, listRequiredEntries } from './lexicon/vocabulary';
import { parseOption } from './outline/nodes';
import type { ContentError, SourceLocation } from './outline/parseOutline';
import { describeUnknown } from './outline/suggestions';
import { selectErrors } from './selectErrors';
import { parseSources, type ContentFiles, type ContentSource } from './sources';
import { compileLetter } from './story/compileFinale';
import { parsePeople } from './story/people';

interface KanjiEntry extends Pick<KanjiItem, 'cityId' | 'onReadings' | 'kunReadings'> {
  glyph: string;
  source: SourceLocation;
}

export interface CompiledContent {
  cities: CompiledCity[];
  letter: Letter;
  speechRequests: SpeechRequest[];
  dictionaryEntries: DictionaryEntry[];
  kanjiEntries: KanjiEntry[];
}

function createContexts({ cities, names }: ContentSource): CityContext[] {
  const lexicons = cities.map(parseLexicon);
  const vocabularies = createVocabularies(lexicons, parseNames(names));
  checkUnique(lexicons.flatMap(listEntries), ({ id }) => `The id "${id}"`);
  return cities.map(({ id, node }, cityIndex) => {
    const earlierEntries = lexicons.slice(0, cityIndex).flatMap(listRequiredEntries);
    const spacing = parseOption(node, 'spacing', node.args[1] ?? 'unspaced', [
      'spaced',
      'unspaced',
    ]);
    return {
      cityId: id,
      isSpaced: spacing === 'spaced',
      lexicon: lexicons[cityIndex],
      vocabulary: vocabularies[cityIndex],
      initialTaughtIds: new Set(earlierEntries.map(entry => entry.id)),
      taughtIdsAtIntroduction: new Map(),
      speechRequests: [],
      dictionaryEntries: [],
    };
  });
}

function listKanjiEntries({ cityId, lexicon }: CityContext): KanjiEntry[] {
  return lexicon.kanji.map(entry => ({
    cityId,
    glyph: entry.glyph,
    ...parseKanjiReadings(entry),
    source: entry.node.source,
  }));
}

/** With `cityId`, compiles and checks only that city. The letter belongs to the last city. */
export function compileFiles(
  files: ContentFiles,
  hasFontGlyph: (glyph: string) => boolean,
  cityId?: string,
): CompiledContent & { errors: ContentError[] } {
  const errors: ContentError[] = [];
  const source = parseSources(files, errors);
  const cityIds = source.cities.map(city => city.id);
  if (cityId !== undefined && !cityIds.includes(cityId)) {
    throw new RangeError(describeUnknown('city', cityId, cityIds));
  }
  const people = parsePeople(source);
  checkFont(source.roots, hasFontGlyph);

  // No line can refer to a lexicon beyond the last script, so only its kana are built.
  const scriptedCount = source.cities.findLastIndex(city => city.script !== null) + 1;
  const checkedIds = cityId === undefined ? cityIds.slice(0, scriptedCount) : [cityId];
  const skippedIds = cityIds.filter(id => !checkedIds.includes(id));
  const contexts = createContexts(source)
    .filter(context => context.cityId === (cityId ?? context.cityId))
    .map(context =>
      checkedIds.includes(context.cityId)
        ? context
        : { ...context, lexicon: { ...context.lexicon, words: [], kanji: [], grammar: [] } },
    );
  const cities = contexts.map(context => {
    const cityIndex = cityIds.indexOf(context.cityId);
    return compileCity(source.cities, cityIndex, context, people[cityIndex]);
  });
  linkGlyphItems(cities.flatMap(({ tables }) => tables.items));
  const lastCity = contexts.find(
    context => context.cityId === cityIds.at(-1) && checkedIds.includes(context.cityId),
  );
  const letter = lastCity ? compileLetter(source.letter, lastCity) : { sentences: [] };

  return {
    cities,
    letter,
    speechRequests: contexts.flatMap(context => context.speechRequests),
    dictionaryEntries: contexts.flatMap(context => context.dictionaryEntries),
    kanjiEntries: contexts.flatMap(listKanjiEntries),
    errors: selectErrors(errors, skippedIds),
  };
}
