/** What the player has done in one city. All quest progress is derived from it. */
export interface CityFacts {
  finishedConversationIds: string[];
  finishedLessonIds: string[];
  foundObjectIds: string[];
  paintedSignIds: string[];
}

export const EMPTY_FACTS: CityFacts = {
  finishedConversationIds: [],
  finishedLessonIds: [],
  foundObjectIds: [],
  paintedSignIds: [],
};
