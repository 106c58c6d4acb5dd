/** Runs the rules and actions behind the main screens. Throws where a screen would crash. */
import { getAvatarLook } from '../../src/data/avatar';
import { listItems } from '../../src/data/items';
import { getBoss, getCharacter, getLesson, getLetter } from '../../src/data/story';
import type { City } from '../../src/data/types';
import { listEntries } from '../../src/game/dictionary/entries';
import { selectPool } from '../../src/game/minigames/pool';
import { TREND_DAY_COUNT } from '../../src/game/progress/summary';
import {
  getForecast,
  getStreak,
  listCollected,
  listDailyAccuracy,
} from '../../src/game/review/statistics';
import { getCurrentCity, listReachedCities } from '../../src/game/story/cities';
import { findConversationOffer, listOpenDistricts } from '../../src/game/story/exploration';
import { listPlayedSideConversationIds } from '../../src/game/story/journal';
import { countLetterWords } from '../../src/game/story/letter';
import { getNextStep } from '../../src/game/story/nextStep';
import { listWeakestGlyphs } from '../../src/game/writing/sets';
import { pickRandom, type RandomSource } from '../../src/lib/random';
import { startFight } from '../../src/store/boss';
import { getEndingStatus } from '../../src/store/ending';
import { readLessonPosition } from '../../src/store/lesson';
import { getProfile } from '../../src/store/profile';
import { readQuestionContext } from '../../src/store/questionContext';
import { startSession, submitResponse } from '../../src/store/reviewSession';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { getCityFacts, getConversationPosition, readCityProgress } from '../../src/store/story';
import { findStoryLine } from '../dialogue/storyLines';

const FIRST_LESSON_LINE = findStoryLine(
  ({ activity }) => activity?.kind === 'lesson' && getLesson(activity.lessonId),
);

function runCityRules(save: SaveStore, city: City) {
  const facts = getCityFacts(save, city.id);
  const [district] = listOpenDistricts(city, facts);
  district.characterIds.forEach(id => findConversationOffer(getCharacter(id), facts));
  getNextStep(city, facts, readCityProgress(save, city.id).state === 'cleared');
  listPlayedSideConversationIds(city, facts);
}

function runStoryRules(save: SaveStore, random: RandomSource) {
  const { conversationId, lines, value: lesson } = FIRST_LESSON_LINE;
  const cities = save.getTable('cities');
  getAvatarLook(getProfile(save).avatar);
  getEndingStatus(save);
  countLetterWords(getLetter().sentences, save.getTable('items'));
  listReachedCities(cities).forEach(city => runCityRules(save, city));
  expect(lines[getConversationPosition(save, conversationId)]).toBeDefined();
  readLessonPosition(save, lesson);
  startFight(save, getBoss(getCurrentCity(cities).bossId), random);
}

function runStudyRules(save: SaveStore, random: RandomSource) {
  const items = save.getTable('items');
  const now = save.getNow();
  listEntries(listItems(), items);
  listWeakestGlyphs(save.getTable('glyphProgress'), items);
  selectPool('kana', readQuestionContext(save, random));
  getForecast(listCollected(items), now);
  getStreak(save.getKeys('dailyTotals'), now);
  listDailyAccuracy(date => save.getRecord('dailyTotals', date), now, TREND_DAY_COUNT);
  const mode = pickRandom(['review', 'smart-test'] as const, random);
  submitResponse(save, startSession(save, { mode }, random), { format: 'none' });
}

export function runScreenRules(save: SaveStore, random: RandomSource) {
  runStoryRules(save, random);
  runStudyRules(save, random);
}
