/** What the player can reach in a city, and what a tap on it starts. */
import { getCity, getConversation, getDistrict, getQuest } from '../../data/story';
import type { Character, City, Conversation, District, SceneObject, Sign } from '../../data/types';
import type { CityFacts } from './facts';
import { isConditionMet } from './quests';

export interface ConversationOffer {
  conversationId: string;
  /** Null when the person has nothing new to say. */
  marker: 'quest' | 'chat' | null;
}

export type SignState = 'faded' | 'paintable' | 'painted';

/** Returns the id of the arrival cutscene until it has been played to its end. */
export function findPendingArrivalId(city: City, facts: CityFacts): string | undefined {
  const arrivalId = city.arrivalConversationId;
  return arrivalId === null || facts.finishedConversationIds.includes(arrivalId)
    ? undefined
    : arrivalId;
}

export function listOpenDistricts(city: City, facts: CityFacts): District[] {
  return city.districtIds
    .map(getDistrict)
    .filter(district => isConditionMet(district.condition, facts));
}

export function listVisibleObjects(district: District, facts: CityFacts): SceneObject[] {
  return district.objects.filter(object => isConditionMet(object.condition, facts));
}

export function getSignState(sign: Sign, facts: CityFacts): SignState {
  if (facts.paintedSignIds.includes(sign.id)) {
    return 'painted';
  }
  return isConditionMet(sign.condition, facts) ? 'paintable' : 'faded';
}

/** A hidden quest's conversation is marked as small talk, so that the marker reveals no secret. */
function getMarker({ kind, condition }: Conversation): 'quest' | 'chat' {
  const isRequired = kind === 'quest' && condition !== null && !getQuest(condition.questId).hidden;
  return isRequired ? 'quest' : 'chat';
}

/**
 * In order of priority: the arrival (every other conversation relies on its words), a required
 * quest's step, anything else that is unheard, and a repeat of the latest conversation.
 */
export function findConversationOffer(
  character: Character,
  facts: CityFacts,
): ConversationOffer | undefined {
  const arrivalId = findPendingArrivalId(getCity(character.cityId), facts);
  if (arrivalId !== undefined) {
    return { conversationId: arrivalId, marker: null };
  }
  const available = character.conversationIds
    .map(getConversation)
    .filter(({ condition }) => isConditionMet(condition, facts));
  const unheard = available.filter(({ id }) => !facts.finishedConversationIds.includes(id));
  const next = unheard.find(conversation => getMarker(conversation) === 'quest') ?? unheard.at(0);
  if (next) {
    return { conversationId: next.id, marker: getMarker(next) };
  }
  const latest = available.at(-1);
  return latest && { conversationId: latest.id, marker: null };
}
