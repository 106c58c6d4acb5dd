import { createModelInks, playStory } from '../../dev/playStory';
import { createSeededRandom } from '../../scripts/seededRandom';
import { listItems } from '../../src/data/items';
import { getDistrict, getEnding, getLetter, getQuest, listCities } from '../../src/data/story';
import { DIFFICULTIES } from '../../src/data/types';
import { listSignsInReverse } from '../../src/game/story/ending';
import { isSentenceReadable } from '../../src/game/story/letter';
import { isCollected } from '../../src/store/collection';
import { getEndingStatus, recordEnding } from '../../src/store/ending';
import { updateProfile } from '../../src/store/profile';
import { getCityFacts } from '../../src/store/story';
import { createTestSave } from '../support/testSave';
import { createRulesPlayer } from './rulesPlayer';

describe.each(DIFFICULTIES)('a playthrough on %s', difficulty => {
  const { save, reopenSave } = createTestSave();

  beforeAll(() => {
    const seed = DIFFICULTIES.indexOf(difficulty) + 1;
    const player = createRulesPlayer(createSeededRandom(seed));
    updateProfile(save, { difficulty });
    playStory(save, { seed, player });
    const { ceremonyConversationId, replies } = getEnding();
    player.playConversation(save, ceremonyConversationId);
    recordEnding(save, 0, createModelInks(replies[0].glyphs));
  });

  test('finishes the ending, in a save that opens again', () => {
    expect(getEndingStatus(reopenSave())).toBe('finished');
  });

  test('collects every item', () => {
    const itemIds = listItems().map(item => item.id);
    expect(itemIds.filter(id => !isCollected(save, id))).toEqual([]);
  });

  test('finishes every hidden quest', () => {
    const questIds = listCities()
      .flatMap(city => city.questIds)
      .filter(id => getQuest(id).hidden);
    expect(questIds.filter(id => save.getRecord('quests', id)?.state !== 'done')).toEqual([]);
  });

  test('finds every object, the secret ones included', () => {
    for (const city of listCities()) {
      const objectIds = city.districtIds
        .flatMap(id => getDistrict(id).objects)
        .map(object => object.id);
      expect(new Set(getCityFacts(save, city.id).foundObjectIds)).toEqual(new Set(objectIds));
    }
  });

  test('repaints every sign of the closing scene', () => {
    const signIds = listSignsInReverse().map(sign => sign.id);
    expect(new Set(save.getKeys('signInk'))).toEqual(new Set(signIds));
  });

  test('can read the whole letter', () => {
    const items = save.getTable('items');
    expect(getLetter().sentences.filter(sentence => !isSentenceReadable(sentence, items))).toEqual(
      [],
    );
  });
});
