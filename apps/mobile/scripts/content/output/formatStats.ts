/** Summarizes the size and the weak spots of each city, for its writer. */
import type { Item } from '../../../src/data/types';
import type { CityTables } from '../../../src/data/types/cityData';
import type { CompiledContent } from '../compileFiles';

const MIN_ENCOUNTER_COUNT = 3;

function formatShare(count: number, total: number): string {
  return `${Math.floor((100 * count) / Math.max(total, 1))} %`;
}

function formatList(label: string, values: string[]): string {
  return `${label} (${values.length}): ${values.join(', ')}`;
}

function countEncounters({ cities }: CompiledContent): Map<string, number> {
  const counts = new Map<string, number>();
  const sentences = cities.flatMap(({ tables }) => [...tables.lines, ...tables.examples]);
  for (const itemId of sentences.flatMap(sentence => sentence.itemIds)) {
    counts.set(itemId, (counts.get(itemId) ?? 0) + 1);
  }
  return counts;
}

function formatStoryRows({
  characters,
  conversations,
  lines,
  quests,
  signs,
}: CityTables): string[] {
  const uniqueCount = new Set(lines.map(line => line.furigana)).size;
  const hiddenCount = quests.filter(quest => quest.hidden).length;
  const chatHostIds = conversations
    .filter(({ kind, condition }) => kind === 'chat' && condition === null)
    .map(conversation => conversation.npcId);
  const namesWithoutChat = characters
    .filter(({ id, districtId }) => districtId !== null && !chatHostIds.includes(id))
    .map(character => character.name);
  const choiceLists = lines.flatMap(line => (line.choices ? [line.choices] : []));
  const firstCorrectCount = choiceLists.filter(([first]) => first.correct).length;
  return [
    `people: ${characters.length} (${characters.filter(({ sameAsId }) => !sameAsId).length} new)`,
    `voiced lines: ${lines.length} (${formatShare(uniqueCount, lines.length)} unique)`,
    `quests: ${quests.length - hiddenCount}, secrets: ${hiddenCount}, signs: ${signs.length}`,
    `choices: ${choiceLists.length} (the first answer is right in ${firstCorrectCount})`,
    formatList('people without an unconditional chat', namesWithoutChat),
  ];
}

function formatItemRows(items: Item[], encounterCounts: Map<string, number>): string[] {
  const listKind = (kind: Item['kind']): Item[] => items.filter(item => item.kind === kind);
  const getCount = (item: Item): number => encounterCounts.get(item.id) ?? 0;
  const words = listKind('word');
  const rareWords = words.filter(word => getCount(word) < MIN_ENCOUNTER_COUNT);
  return [
    `words: ${words.length}, grammar: ${listKind('grammar').length}, kanji: ${listKind('kanji').length}, kana: ${listKind('kana').length}`,
    `words met ${MIN_ENCOUNTER_COUNT} times or more: ${formatShare(words.length - rareWords.length, words.length)}`,
    formatList(
      'words met less often',
      rareWords.map(word => `${word.jp} ${getCount(word)}`),
    ),
    formatList(
      'items without an example',
      items
        .filter(item => item.kind !== 'kana' && item.exampleIds.length === 0)
        .map(item => item.jp),
    ),
    formatList(
      'words without a picture',
      words.filter(word => word.illustration === null).map(word => word.jp),
    ),
  ];
}

export function formatStats(content: CompiledContent): string {
  const encounterCounts = countEncounters(content);
  return content.cities
    .map(({ city, tables }) => {
      const rows = [...formatStoryRows(tables), ...formatItemRows(tables.items, encounterCounts)];
      return [city.name, ...rows].join('\n  ');
    })
    .join('\n\n');
}
