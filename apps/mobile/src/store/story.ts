/** Story actions. Each stores a fact, and the quest and city records that follow from it. */
import { getCity, getConversation, getDistrict, getLesson, getSign } from '../data/story';
import type { District, SceneObject } from '../data/types';
import { findNextCity, getCityProgress, type CityProgress } from '../game/story/cities';
import { EMPTY_FACTS, type CityFacts } from '../game/story/facts';
import { getPercentDone, listQuestStatuses } from '../game/story/quests';
import { collectItems } from './collection';
import type { SaveStore } from './save/SaveStore';
import type { WrittenGlyphs } from './tables/story';

/** The result keeps its identity until the city's facts change. */
export function getCityFacts(save: SaveStore, cityId: string): CityFacts {
  return save.getRecord('cityFacts', cityId) ?? EMPTY_FACTS;
}

export function readCityProgress(save: SaveStore, cityId: string): CityProgress {
  return getCityProgress(getCity(cityId), save.getTable('cities'));
}

function updateCityProgress(save: SaveStore, cityId: string, changes: Partial<CityProgress>): void {
  const progress = { ...readCityProgress(save, cityId), ...changes };
  const isCleared = progress.state === 'cleared';
  const percentDone = getPercentDone(getCity(cityId), getCityFacts(save, cityId), isCleared);
  save.putRecord('cities', cityId, { ...progress, percentDone });
}

function updateQuestProgress(save: SaveStore, cityId: string): void {
  const statuses = listQuestStatuses(getCity(cityId), getCityFacts(save, cityId));
  for (const { quest, state, stepIndex } of statuses) {
    const stored = save.getRecord('quests', quest.id);
    if (stored?.state !== state || stored.stepIndex !== stepIndex) {
      save.putRecord('quests', quest.id, { questId: quest.id, state, stepIndex });
    }
  }
}

function addFact(save: SaveStore, cityId: string, field: keyof CityFacts, id: string): void {
  const facts = getCityFacts(save, cityId);
  if (!facts[field].includes(id)) {
    save.putRecord('cityFacts', cityId, { ...facts, [field]: [...facts[field], id] });
    updateQuestProgress(save, cityId);
    updateCityProgress(save, cityId, {});
  }
}

export function isConversationFinished(save: SaveStore, conversationId: string): boolean {
  const facts = getCityFacts(save, getConversation(conversationId).cityId);
  return facts.finishedConversationIds.includes(conversationId);
}

/** The index into `lineIds` to resume at. It stays in range if an update shortens the script. */
export function getConversationPosition(save: SaveStore, conversationId: string): number {
  if (isConversationFinished(save, conversationId)) {
    return 0;
  }
  const lineIndex = save.getRecord('conversationPositions', conversationId)?.lineIndex ?? 0;
  return Math.min(lineIndex, getConversation(conversationId).lineIds.length - 1);
}

/** Stores nothing for a finished conversation: a replay always starts at its first line. */
export function saveConversationPosition(
  save: SaveStore,
  conversationId: string,
  lineIndex: number,
): void {
  if (!isConversationFinished(save, conversationId)) {
    save.putRecord('conversationPositions', conversationId, { lineIndex });
  }
}

export function finishConversation(save: SaveStore, conversationId: string): void {
  if (isConversationFinished(save, conversationId)) {
    return;
  }
  const { cityId } = getConversation(conversationId);
  save.runTransaction(() => {
    save.deleteRecord('conversationPositions', conversationId);
    addFact(save, cityId, 'finishedConversationIds', conversationId);
  });
}

export function isLessonFinished(save: SaveStore, lessonId: string): boolean {
  return getCityFacts(save, getLesson(lessonId).cityId).finishedLessonIds.includes(lessonId);
}

/** Returns the ids of the items that were newly collected. */
export function finishLesson(save: SaveStore, lessonId: string): string[] {
  const { cityId, itemIds, derivedItemIds } = getLesson(lessonId);
  return save.runTransaction(() => {
    addFact(save, cityId, 'finishedLessonIds', lessonId);
    return collectItems(save, [...itemIds, ...derivedItemIds]);
  });
}

/** Returns whether the object's word was newly collected. */
export function collectObject(save: SaveStore, cityId: string, object: SceneObject): boolean {
  return save.runTransaction(() => {
    addFact(save, cityId, 'foundObjectIds', object.id);
    return collectItems(save, [object.itemId]).length > 0;
  });
}

/** Painting a sign again replaces its ink. */
export function repaintSign(save: SaveStore, signId: string, inks: WrittenGlyphs): void {
  const { cityId } = getDistrict(getSign(signId).districtId);
  save.runTransaction(() => {
    save.putRecord('signInk', signId, inks);
    addFact(save, cityId, 'paintedSignIds', signId);
  });
}

export function enterDistrict(save: SaveStore, district: District): void {
  updateCityProgress(save, district.cityId, { districtId: district.id });
}

/** Call once for each fight. A lost rematch keeps the seal. */
export function recordBossAttempt(save: SaveStore, cityId: string): void {
  const bossAttempts = readCityProgress(save, cityId).bossAttempts + 1;
  updateCityProgress(save, cityId, { bossAttempts });
}

export function recordBossWin(save: SaveStore, cityId: string): void {
  const nextCity = findNextCity(cityId);
  save.runTransaction(() => {
    updateCityProgress(save, cityId, { state: 'cleared', sealEarned: true });
    if (nextCity && readCityProgress(save, nextCity.id).state !== 'cleared') {
      updateCityProgress(save, nextCity.id, { state: 'open' });
    }
  });
}
