import { completeConversation, playStory } from '../../dev/playStory';
import { FIRST_CITY, getFirstStep, getTargetObject } from '../../dev/storyFixtures';
import { getCharacter, getDistrict, getQuest, getSign } from '../../src/data/story';
import {
  findConversationOffer,
  getSignState,
  listOpenDistricts,
  listVisibleObjects,
} from '../../src/game/story/exploration';
import { EMPTY_FACTS } from '../../src/game/story/facts';
import { listPlayedSideConversationIds } from '../../src/game/story/journal';
import { getNextStep } from '../../src/game/story/nextStep';
import { getPercentDone, isGateOpen, listGateRequirements } from '../../src/game/story/quests';
import { collectItems } from '../../src/store/collection';
import { collectObject } from '../../src/store/story';
import { playUntil } from './playUntil';

const talk = getFirstStep('person');
const collect = getFirstStep('object');
const write = getFirstStep('sign');
const clue = getFirstStep('person', true);
const secret = getFirstStep('object', true);
const AT_GATE = { gateCityId: FIRST_CITY.id };

describe('a collect step', () => {
  const { questId, stepIndex } = collect.until;

  test('is already done when its object was tapped early', () => {
    const { save } = playUntil({ questId, stepIndex: 0 });
    collectObject(save, FIRST_CITY.id, getTargetObject(collect.target));
    expect(save.getRecord('quests', questId)?.stepIndex).toBe(0);
    playStory(save, { until: collect.until });
    expect(save.getRecord('quests', questId)?.stepIndex).toBe(stepIndex + 1);
  });

  test('can be done when its word was collected elsewhere', () => {
    const { save } = playUntil(collect.until);
    collectItems(save, [collect.step.targetId]);
    collectObject(save, FIRST_CITY.id, getTargetObject(collect.target));
    expect(save.getRecord('quests', questId)?.stepIndex).toBe(stepIndex + 1);
  });
});

describe('a tapped person', () => {
  const host = getCharacter(talk.target.id);

  test('resumes the arrival while it is unfinished', () => {
    expect(findConversationOffer(host, EMPTY_FACTS)?.conversationId).toBe(
      FIRST_CITY.arrivalConversationId,
    );
  });

  test('offers the quest step that is due', () => {
    const offer = findConversationOffer(host, playUntil(talk.until).getFacts());
    expect(offer).toEqual({ conversationId: talk.step.targetId, marker: 'quest' });
  });

  test('repeats their last conversation, unmarked, once all are heard', () => {
    const { save, getFacts } = playUntil(talk.until);
    playStory(save, { until: AT_GATE, seed: 1 });
    expect(findConversationOffer(host, getFacts())).toEqual({
      conversationId: host.conversationIds.at(-1),
      marker: null,
    });
  });

  test('marks a clue as small talk', () => {
    const conversationId = clue.step.targetId;
    const offer = findConversationOffer(
      getCharacter(clue.target.id),
      playUntil({ conversationId }).getFacts(),
    );
    expect(offer).toEqual({ conversationId, marker: 'chat' });
  });
});

describe('a hidden quest', () => {
  test('shows its secret only once the clue is heard', () => {
    const { save, getFacts } = playUntil(AT_GATE);
    const district = getDistrict(secret.target.districtId);
    expect(listVisibleObjects(district, getFacts())).not.toContain(getTargetObject(secret.target));
    playStory(save, { until: secret.until });
    expect(listVisibleObjects(district, getFacts())).toContain(getTargetObject(secret.target));
  });

  test('is never the next step', () => {
    const { save, getFacts } = playUntil(AT_GATE);
    completeConversation(save, clue.step.targetId);
    expect(getNextStep(FIRST_CITY, getFacts(), false, clue.quest.id).kind).toBe('boss');
  });

  test('does not keep the gate closed', () => {
    const { save, getFacts } = playUntil(AT_GATE);
    completeConversation(save, clue.step.targetId);
    expect(save.getRecord('quests', clue.quest.id)?.state).toBe('active');
    expect(isGateOpen(FIRST_CITY, getFacts())).toBe(true);
  });

  test('does not change the percentage', () => {
    const { save, getFacts } = playUntil(AT_GATE);
    const percentBefore = getPercentDone(FIRST_CITY, getFacts(), false);
    playStory(save, { until: AT_GATE, seed: 1 });
    expect(getPercentDone(FIRST_CITY, getFacts(), false)).toBe(percentBefore);
  });
});

test('the gate of an untouched city needs every required quest', () => {
  const expectedQuests = FIRST_CITY.questIds.map(getQuest).filter(quest => !quest.hidden);
  expect(listGateRequirements(FIRST_CITY, EMPTY_FACTS).map(({ quest }) => quest)).toEqual(
    expectedQuests,
  );
});

test('the quests open the districts after the first', () => {
  expect(listOpenDistricts(FIRST_CITY, EMPTY_FACTS)).toHaveLength(1);
  expect(listOpenDistricts(FIRST_CITY, playUntil(AT_GATE).getFacts())).toHaveLength(
    FIRST_CITY.districtIds.length,
  );
});

test('a sign is faded, then paintable at its step, then painted', () => {
  const sign = getSign(write.target.id);
  const states = [talk.until, write.until, AT_GATE].map(until =>
    getSignState(sign, playUntil(until).getFacts()),
  );
  expect(states).toEqual(['faded', 'paintable', 'painted']);
});

test('the journal ignores a finished conversation that the content no longer has', () => {
  const facts = { ...EMPTY_FACTS, finishedConversationIds: [`${FIRST_CITY.id}.removed`] };
  expect(listPlayedSideConversationIds(FIRST_CITY, facts)).toEqual([]);
});
