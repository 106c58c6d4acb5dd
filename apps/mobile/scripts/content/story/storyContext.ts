/** State that is shared while the script of one city is compiled. */
import type { CityTables } from '../../../src/data/types/cityData';
import type { CityContext } from '../context';
import { lookUpKey } from '../outline/nodes';
import type { OutlineNode } from '../outline/parseOutline';
import type { Person } from './people';

export interface StoryContext {
  city: CityContext;
  people: Map<string, Person>;
  /** The output, appended to in story order. */
  tables: CityTables;
}

/** The state at one line of a conversation. */
export interface ConversationContext extends StoryContext {
  conversationId: string;
  /** Grows as lines and lessons teach. */
  taughtIds: Set<string>;
  newWordIds: Set<string>;
  lineIds: Set<string>;
}

export function lookUpPerson(
  node: OutlineNode,
  key: string,
  { people }: StoryContext,
): Person | undefined {
  return lookUpKey(node, 'person', key, people);
}

export function resolveCharacterId(node: OutlineNode, key: string, story: StoryContext): string {
  return lookUpPerson(node, key, story)?.character.id ?? '';
}
