/** Plays a save through the story with the actions that the screens call. */
import { createSeededRandom } from '../scripts/seededRandom';
import {
  getBoss,
  getCharacter,
  getConversation,
  getEnding,
  getLine,
  getQuest,
  getSign,
  listCities,
} from '../src/data/story';
import type { City, District } from '../src/data/types';
import {
  findConversationOffer,
  getSignState,
  listOpenDistricts,
  listVisibleObjects,
} from '../src/game/story/exploration';
import { getNextStep } from '../src/game/story/nextStep';
import { isConditionMet } from '../src/game/story/quests';
import { encodeHandwriting } from '../src/game/strokes';
import { getModelInk } from '../src/game/writing/modelInk';
import { pickRandom, type RandomSource } from '../src/lib/random';
import { collectItems } from '../src/store/collection';
import { recordEnding } from '../src/store/ending';
import type { SaveStore } from '../src/store/save/SaveStore';
import {
  collectObject,
  finishConversation,
  finishLesson,
  getCityFacts,
  readCityProgress,
  recordBossAttempt,
  recordBossWin,
  repaintSign,
} from '../src/store/story';
import type { WrittenGlyphs } from '../src/store/tables/story';

export type StopPoint =
  /** The city is open, and its arrival has not played. */
  | { cityId: string }
  /** The city's castle gate is open, and its boss has not been fought. */
  | { gateCityId: string }
  /** The steps before `stepIndex` are done. */
  | { questId: string; stepIndex: number }
  /** The conversation is the pending arrival, or is what a tap on its host starts. */
  | { conversationId: string };

/** Plays the conversations and duels that `playStory` reaches. */
export interface StoryPlayer {
  playConversation(save: SaveStore, conversationId: string): void;
  winFight(save: SaveStore, city: City): void;
}

export interface PlayOptions {
  /** By default, every city is cleared. */
  until?: StopPoint;
  /** Also plays small talk, objects and hidden quests, in an order drawn from this seed. */
  seed?: number;
  /** By default, only the result of each conversation and duel is stored. */
  player?: StoryPlayer;
}

interface StoryAction {
  /** The id of the conversation, object or sign. */
  id: string;
  run(): void;
}

/** Finishes the conversation and its lessons, and collects every word and grammar point in it. */
export function completeConversation(save: SaveStore, conversationId: string): void {
  for (const line of getConversation(conversationId).lineIds.map(getLine)) {
    collectItems(save, line.newItemIds);
    if (line.activity?.kind === 'lesson') {
      finishLesson(save, line.activity.lessonId);
    }
  }
  finishConversation(save, conversationId);
}

const RESULT_ONLY_PLAYER: StoryPlayer = {
  playConversation: completeConversation,
  winFight: (save, city) => {
    recordBossAttempt(save, city.id);
    recordBossWin(save, city.id);
  },
};

export function createModelInks(glyphs: readonly string[]): WrittenGlyphs {
  return glyphs.map(glyph => ({ glyph, ink: encodeHandwriting(getModelInk(glyph)) }));
}

function listDistrictActions(
  save: SaveStore,
  district: District,
  player: StoryPlayer,
): StoryAction[] {
  const { cityId, characterIds, signId } = district;
  const facts = getCityFacts(save, cityId);
  const actions: StoryAction[] = [];
  for (const character of characterIds.map(getCharacter)) {
    const offer = findConversationOffer(character, facts);
    if (offer?.marker) {
      const id = offer.conversationId;
      actions.push({ id, run: () => player.playConversation(save, id) });
    }
  }
  for (const object of listVisibleObjects(district, facts)) {
    if (!facts.foundObjectIds.includes(object.id)) {
      actions.push({ id: object.id, run: () => collectObject(save, cityId, object) });
    }
  }
  if (signId !== null && getSignState(getSign(signId), facts) === 'paintable') {
    actions.push({
      id: signId,
      run: () => repaintSign(save, signId, createModelInks(getSign(signId).glyphs)),
    });
  }
  return actions;
}

function getStopCityId(until: StopPoint): string {
  if ('questId' in until) {
    return getQuest(until.questId).cityId;
  }
  if ('conversationId' in until) {
    return getConversation(until.conversationId).cityId;
  }
  return 'cityId' in until ? until.cityId : until.gateCityId;
}

/** Plays up to the castle gate, or to `until`, which is in `city`. Throws if it cannot get there. */
function exploreCity(
  save: SaveStore,
  city: City,
  player: StoryPlayer,
  until?: StopPoint,
  random?: RandomSource,
): void {
  const stopConversationId = until && 'conversationId' in until ? until.conversationId : null;
  const stopCondition =
    until && 'questId' in until ? { questId: until.questId, stepCount: until.stepIndex } : null;
  const isGateTheGoal = stopConversationId === null && stopCondition === null;

  if (city.arrivalConversationId !== null) {
    if (city.arrivalConversationId === stopConversationId) {
      return;
    }
    player.playConversation(save, city.arrivalConversationId);
  }
  for (;;) {
    const facts = getCityFacts(save, city.id);
    const actions = listOpenDistricts(city, facts).flatMap(district =>
      listDistrictActions(save, district, player),
    );
    const next = getNextStep(city, facts, false);
    const isAtGate = next.kind === 'boss' && (!random || actions.length === 0);
    if (
      (isGateTheGoal && isAtGate) ||
      (stopCondition && isConditionMet(stopCondition, facts)) ||
      actions.some(({ id }) => id === stopConversationId)
    ) {
      return;
    }
    if (actions.length === 0) {
      throw new Error(
        `playStory: no action in "${city.id}" reaches ${JSON.stringify(until ?? 'the gate')}`,
      );
    }
    const stepId = next.kind === 'quest' ? (next.step.objectId ?? next.step.targetId) : null;
    const stepAction = actions.find(({ id }) => id === stepId) ?? actions[0];
    (random ? pickRandom(actions, random) : stepAction).run();
  }
}

function defeatBoss(save: SaveStore, city: City, player: StoryPlayer): void {
  const boss = getBoss(city.bossId);
  player.playConversation(save, boss.challengeConversationId);
  player.winFight(save, city);
  player.playConversation(save, boss.victoryConversationId);
}

/** Continues from wherever `save` is. Without a seed it does only what the quest panel asks for. */
export function playStory(
  save: SaveStore,
  { until, seed, player = RESULT_ONLY_PLAYER }: PlayOptions = {},
): void {
  const random = seed === undefined ? undefined : createSeededRandom(seed);
  save.runTransaction(() => {
    for (const city of listCities()) {
      if (until && getStopCityId(until) === city.id) {
        if (!('cityId' in until)) {
          exploreCity(save, city, player, until, random);
        }
        return;
      }
      if (readCityProgress(save, city.id).state !== 'cleared') {
        exploreCity(save, city, player, undefined, random);
        defeatBoss(save, city, player);
      }
    }
  });
}

/** Finishes the ceremony and writes the first reply. Call it after every city is cleared. */
export function completeEnding(save: SaveStore): void {
  const { ceremonyConversationId, replies } = getEnding();
  completeConversation(save, ceremonyConversationId);
  recordEnding(save, 0, createModelInks(replies[0].glyphs));
}
