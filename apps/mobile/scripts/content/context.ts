/** State that is shared while one city is compiled. */
import type { PartOfSpeech } from '../../src/data/types';
import type { WrittenForm } from '../../src/game/language';
import type { SpeechRequest } from '../voice/speechRequest';
import type { CityLexicon, Vocabulary } from './lexicon/types';
import type { SourceLocation } from './outline/parseOutline';

/** Ids of the items that every player has been taught by one point of the story. */
export type TaughtIds = ReadonlySet<string>;

/** An authored reading, for the check against a dictionary. */
export interface DictionaryEntry extends WrittenForm {
  cityId: string;
  /** Null for a word that is only read in a lesson, and is not an item. */
  partOfSpeech: PartOfSpeech | null;
  isUnlisted: boolean;
  source: SourceLocation;
}

export interface CityContext {
  cityId: string;
  isSpaced: boolean;
  lexicon: CityLexicon;
  vocabulary: Vocabulary;
  /** What the earlier cities teach. */
  initialTaughtIds: TaughtIds;
  /** By item id: what is taught wherever that item is introduced. Its card is spelled for this. */
  taughtIdsAtIntroduction: Map<string, TaughtIds>;
  speechRequests: SpeechRequest[];
  dictionaryEntries: DictionaryEntry[];
}

export function recordIntroduction(city: CityContext, itemId: string, taughtIds: TaughtIds): void {
  const previousIds = city.taughtIdsAtIntroduction.get(itemId) ?? taughtIds;
  const commonIds = [...taughtIds].filter(id => previousIds.has(id));
  city.taughtIdsAtIntroduction.set(itemId, new Set(commonIds));
}

export function getTaughtIdsAtIntroduction(city: CityContext, itemId: string): TaughtIds {
  return city.taughtIdsAtIntroduction.get(itemId) ?? city.initialTaughtIds;
}
