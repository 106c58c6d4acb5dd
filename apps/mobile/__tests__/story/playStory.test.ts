import { playStory } from '../../dev/playStory';
import { getCharacter, getDistrict, getQuest, listCities } from '../../src/data/story';
import { isGateOpen } from '../../src/game/story/quests';
import { getCityFacts, isConversationFinished, readCityProgress } from '../../src/store/story';
import { createTestSave } from '../support/testSave';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
const [firstCity, secondCity] = listCities();
const firstQuest = getQuest(firstCity.questIds[0]);

test.each(SEEDS)('the order of seed %i reaches every quest, conversation and seal', seed => {
  const { save } = createTestSave();
  playStory(save, { seed });
  for (const city of listCities()) {
    const conversationIds = city.districtIds
      .flatMap(districtId => getDistrict(districtId).characterIds)
      .flatMap(characterId => getCharacter(characterId).conversationIds);
    expect(conversationIds.filter(id => !isConversationFinished(save, id))).toEqual([]);
    expect(city.questIds.filter(id => save.getRecord('quests', id)?.state !== 'done')).toEqual([]);
    expect(readCityProgress(save, city.id).sealEarned).toBe(true);
  }
});

test('following only the quest panel clears every city', () => {
  const { save } = createTestSave();
  playStory(save);
  const states = listCities().map(city => readCityProgress(save, city.id).state);
  expect(new Set(states)).toEqual(new Set(['cleared']));
});

test('stops before a quest step', () => {
  const { save } = createTestSave();
  playStory(save, { until: { questId: firstQuest.id, stepIndex: 2 } });
  expect(save.getRecord('quests', firstQuest.id)).toMatchObject({ state: 'active', stepIndex: 2 });
});

test('stops before a conversation', () => {
  const { save } = createTestSave();
  const conversationId = firstQuest.steps[0].targetId;
  playStory(save, { until: { conversationId } });
  expect(getCityFacts(save, firstCity.id).finishedConversationIds).toEqual([
    firstCity.arrivalConversationId,
  ]);
});

test('stops at an open castle gate', () => {
  const { save } = createTestSave();
  playStory(save, { until: { gateCityId: firstCity.id } });
  expect(isGateOpen(firstCity, getCityFacts(save, firstCity.id))).toBe(true);
  expect(readCityProgress(save, firstCity.id)).toMatchObject({ state: 'open', bossAttempts: 0 });
});

test('stops before the arrival in a city', () => {
  const { save } = createTestSave();
  playStory(save, { until: { cityId: secondCity.id } });
  expect(readCityProgress(save, secondCity.id).state).toBe('open');
  expect(getCityFacts(save, secondCity.id).finishedConversationIds).toEqual([]);
});
