/** Layout of the generated content: what the build writes and the data modules read. */
import type { Conversation, DialogueLine, Lesson } from './dialogue';
import type { Item } from './items';
import type { Example } from './sentence';
import type { Boss, Character, City, District, Ending, Letter, Quest, Sign } from './world';

/** Each table of each city is parsed on first use. Lines and examples are parsed one at a time. */
export interface CityTables {
  districts: District[];
  characters: Character[];
  conversations: Conversation[];
  lines: DialogueLine[];
  lessons: Lesson[];
  signs: Sign[];
  quests: Quest[];
  bosses: Boss[];
  items: Item[];
  examples: Example[];
}

export interface SharedTables {
  cities: City[];
  cityIdsByItemId: [string, string][];
  /** Indexes into the lines of all cities, in story order. */
  lineIndexesByItemId: Record<string, number[] | undefined>;
  letter: Letter;
  ending: Ending | null;
}
