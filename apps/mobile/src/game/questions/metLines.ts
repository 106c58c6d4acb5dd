/** The lines of conversations that the player has finished. */
import { listLineIdsUsingItem } from '../../data/items';
import { getCity, getConversation, getQuest, getLesson, getLine } from '../../data/story';
import type { DialogueLine, Item } from '../../data/types';

function getCityId(recordId: string): string {
  return recordId.split('.', 1)[0];
}

/** Returns the first of `lineIds` that the player has met and that `isSuitable` accepts. */
export function findMetLine(
  lineIds: readonly string[],
  finishedConversationIds: ReadonlySet<string>,
  isSuitable: (line: DialogueLine) => boolean,
): DialogueLine | undefined {
  // Checking the city first leaves the lines of unvisited cities unparsed.
  const visitedCityIds = new Set(Array.from(finishedConversationIds, getCityId));
  const isMet = ({ id, conversationId }: DialogueLine): boolean =>
    finishedConversationIds.has(conversationId) &&
    getConversation(conversationId).lineIds.includes(id);
  const lineId = lineIds.find(
    id => visitedCityIds.has(getCityId(id)) && isMet(getLine(id)) && isSuitable(getLine(id)),
  );
  return lineId === undefined ? undefined : getLine(lineId);
}

/** The lines of a city's arrival and quests, which are where its lessons are. */
function listQuestLineIds(cityId: string): string[] {
  const { arrivalConversationId, questIds } = getCity(cityId);
  const talkIds = questIds
    .flatMap(questId => getQuest(questId).steps)
    .filter(step => step.type === 'talk' || step.type === 'answer')
    .map(step => step.targetId);
  return [arrivalConversationId, ...talkIds].flatMap(id =>
    id === null ? [] : getConversation(id).lineIds,
  );
}

function opensLessonOf(itemId: string, { activity }: DialogueLine): boolean {
  if (activity?.kind !== 'lesson') {
    return false;
  }
  const { itemIds, derivedItemIds } = getLesson(activity.lessonId);
  return itemIds.includes(itemId) || derivedItemIds.includes(itemId);
}

/** The first met line that uses a word or grammar point, or that opened a character's lesson. */
export function findTeachingLine(
  item: Item,
  finishedConversationIds: ReadonlySet<string>,
): DialogueLine | undefined {
  if (item.kind === 'kana' || item.kind === 'kanji') {
    return findMetLine(listQuestLineIds(item.cityId), finishedConversationIds, line =>
      opensLessonOf(item.id, line),
    );
  }
  return findMetLine(listLineIdsUsingItem(item.id), finishedConversationIds, () => true);
}
