/** Compiles one city: its map entry, its script, and then the items that the script teaches. */
import { JLPT_LEVELS, type City, type Ending, type Item } from '../../src/data/types';
import type { CityTables } from '../../src/data/types/cityData';
import type { CityContext, TaughtIds } from './context';
import { compileKana, compileKanji } from './items/compileGlyphs';
import { compileGrammar } from './items/compileGrammar';
import { compileWord } from './items/compileWord';
import type { ItemContext } from './items/itemFields';
import { getChildText, parseOption } from './outline/nodes';
import { parseWrittenForm } from './sentences/splitSentence';
import type { CitySource } from './sources';
import { compileStory } from './story/compileStory';
import type { Person } from './story/people';

export interface CompiledCity {
  city: City;
  tables: CityTables;
  ending: Ending | null;
}

function createTables(): CityTables {
  return {
    districts: [],
    characters: [],
    conversations: [],
    lines: [],
    lessons: [],
    signs: [],
    quests: [],
    bosses: [],
    items: [],
    examples: [],
  };
}

/** Returns the items in the order of `gateIds`, and the optional ones last. */
function compileItems(context: ItemContext, gateIds: TaughtIds): Item[] {
  const { kana, words, kanji, grammar } = context.city.lexicon;
  const items = [
    ...kana.flatMap(entry => compileKana(entry, context) ?? []),
    ...words.map(entry => compileWord(entry, context)),
    ...kanji.map(entry => compileKanji(entry, context)),
    ...grammar.map(entry => compileGrammar(entry, context)),
  ];
  const itemsById = new Map<string, Item>(items.map(item => [item.id, item]));
  return [...new Set([...gateIds, ...itemsById.keys()])].flatMap(id => itemsById.get(id) ?? []);
}

export function compileCity(
  route: CitySource[],
  cityIndex: number,
  context: CityContext,
  people: Map<string, Person>,
): CompiledCity {
  const { id, node, script } = route[cityIndex];
  const [name, japaneseName, castleName, level] = node.fields;
  const { spelling, reading } = parseWrittenForm(node, japaneseName);
  const jlptLevel = parseOption(node, 'level', level, JLPT_LEVELS);
  const tables = createTables();
  const story = script && compileStory(script, { city: context, people, tables });
  tables.items = compileItems(
    { city: context, defaultLevel: jlptLevel, examples: tables.examples },
    story?.gateIds ?? new Set(),
  );
  const city = {
    id,
    name,
    nameJp: spelling,
    nameReading: reading,
    castleName,
    summary: getChildText(node, 'summary'),
    order: cityIndex + 1,
    jlptLevel,
    questIds: tables.quests.map(quest => quest.id),
    bossId: `${id}.boss`,
    unlockAfterCityId: route[cityIndex - 1]?.id ?? null,
    districtIds: tables.districts.map(district => district.id),
    arrivalConversationId: story?.arrivalConversationId ?? null,
  };
  return { city, tables, ending: story?.ending ?? null };
}
