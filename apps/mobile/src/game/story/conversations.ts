/** The conversations that a city's story leads through. */
import { getCity, getConversation, getQuest } from '../../data/story';
import type { Conversation } from '../../data/types';

/** A city's arrival and its quest conversations, in story order. */
export function listStoryConversations(cityId: string): Conversation[] {
  const { arrivalConversationId, questIds } = getCity(cityId);
  const talkIds = questIds
    .flatMap(questId => getQuest(questId).steps)
    .filter(step => step.type === 'talk' || step.type === 'answer')
    .map(step => step.targetId);
  return [arrivalConversationId, ...talkIds].filter(id => id !== null).map(getConversation);
}
