/** The finished conversations that the journal offers to replay. */
import { getCharacter, getConversation, getDistrict } from '../../data/story';
import type { City } from '../../data/types';
import type { CityFacts } from './facts';
import type { QuestStatus } from './quests';

export function listPlayedConversationIds({ quest, stepIndex }: QuestStatus): string[] {
  return quest.steps
    .slice(0, stepIndex)
    .filter(({ type }) => type === 'talk' || type === 'answer')
    .map(step => step.targetId);
}

/** The arrival and small talk. Starts from the content, since a save may hold ids that are gone. */
export function listPlayedSideConversationIds(city: City, facts: CityFacts): string[] {
  const chatIds = city.districtIds
    .flatMap(districtId => getDistrict(districtId).characterIds)
    .flatMap(characterId => getCharacter(characterId).conversationIds)
    .filter(id => getConversation(id).kind === 'chat');
  return [city.arrivalConversationId, ...chatIds]
    .filter(id => id !== null)
    .filter(id => facts.finishedConversationIds.includes(id));
}
