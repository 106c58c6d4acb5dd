/** The lines of conversations that the player has finished. */
import { isGlyphItem, listLineIdsUsingItem } from '../../data/items';
import { getCityId } from '../../data/recordIds';
import { getConversation, getLesson, getLine } from '../../data/story';
import type { DialogueLine, Item } from '../../data/types';
import { listStoryConversations } from '../story/conversations';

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

function opensLessonWithItem(itemId: string, { activity }: DialogueLine): boolean {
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
  if (isGlyphItem(item)) {
    const lineIds = listStoryConversations(item.cityId).flatMap(
      conversation => conversation.lineIds,
    );
    return findMetLine(lineIds, finishedConversationIds, line =>
      opensLessonWithItem(item.id, line),
    );
  }
  return findMetLine(listLineIdsUsingItem(item.id), finishedConversationIds, () => true);
}
