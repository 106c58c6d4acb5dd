/** Built form of cities, their people, quests and Grand Masters. */
import type { QuestCondition } from './dialogue';
import type { JlptLevel } from './items';
import type { Look } from './look';
import type { Sentence } from './sentence';

export const DIFFICULTIES = ['easy', 'normal', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export interface City {
  id: string;
  name: string;
  nameJp: string;
  nameReading: string;
  castleName: string;
  /** One English sentence on what the city teaches. */
  summary: string;
  order: number;
  jlptLevel: JlptLevel;
  questIds: string[];
  bossId: string;
  unlockAfterCityId: string | null;
  /** In walking order. The castle gate is in the last one. */
  districtIds: string[];
  /** The cutscene that plays on the first visit. */
  arrivalConversationId: string | null;
}

export const OBJECT_REACTIONS = ['swing', 'slide', 'run', 'fly', 'bounce'] as const;

export interface SceneObject {
  id: string;
  /** Name of the sprite in the district's scene artwork. */
  sprite: string;
  itemId: string;
  reaction: (typeof OBJECT_REACTIONS)[number] | null;
  /** A secret is absent from the scene until this holds. */
  condition: QuestCondition | null;
}

export interface District {
  /** `<city>.<key>`; also the id of its scene artwork. */
  id: string;
  cityId: string;
  name: string;
  condition: QuestCondition | null;
  /** From left to right. */
  characterIds: string[];
  objects: SceneObject[];
  signId: string | null;
}

/** One of Fumi's faded signs. */
export interface Sign {
  id: string;
  districtId: string;
  title: string;
  text: Sentence;
  glyphs: string[];
  /** It can be repainted once this holds. */
  condition: QuestCondition;
}

export interface Character {
  id: string;
  cityId: string;
  /** Null for someone who appears only inside conversations. */
  districtId: string | null;
  name: string;
  age: number;
  job: string;
  /** What they want or notice. */
  about: string;
  /** `look` as one string. */
  portrait: string;
  look: Look;
  /** Ids of the lines that they speak. */
  dialogueIds: string[];
  conversationIds: string[];
  /** For a recurring traveller or Master, the character id of their first appearance. */
  sameAsId: string | null;
}

export interface QuestStep {
  /** `answer` is a conversation with a question in it. */
  type: 'talk' | 'answer' | 'collect' | 'write';
  /** A conversation id (talk, answer), an item id (collect) or a sign id (write). */
  targetId: string;
  /** For `collect`, the scene object that gives the item. */
  objectId: string | null;
  districtId: string;
  instruction: string;
}

export interface Quest {
  id: string;
  cityId: string;
  title: string;
  summary: string;
  steps: QuestStep[];
  /** A hidden quest stays out of the panel until its first step, the clue, is done. */
  hidden: boolean;
  /** Quests that must be done before this one opens. */
  afterQuestIds: string[];
  /** Added to the journal when the quest is done. */
  cultureNote: { title: string; text: string } | null;
}

export interface Boss {
  id: string;
  cityId: string;
  name: string;
  characterId: string;
  itemPool: string[];
  /** At Normal. `game/boss` has the time for each difficulty. */
  timePerQuestionSec: number;
  /** The character cut into the Respect seal. */
  seal: { glyph: string; reading: string; meaning: string };
  challengeConversationId: string;
  /** Played after a win: the Master's part of Fumi's story. */
  victoryConversationId: string;
  /** What the Master says during and after the duel. */
  remarkLineIds: { correct: string[]; wrong: string[]; defeat: string[] };
}

export interface Letter {
  sentences: Sentence[];
}

export interface Ending {
  cityId: string;
  /** The player picks one and writes it by hand. */
  replies: { sentence: Sentence; glyphs: string[] }[];
  ceremonyConversationId: string;
}
