import { playStory } from '../../dev/playStory';
import { getDistrict, getEnding, getLetter, listCities } from '../../src/data/story';
import { getSealMessage, listSignsInReverse } from '../../src/game/story/ending';
import { countLetterWords } from '../../src/game/story/letter';
import { collectLetterItems, getEndingStatus } from '../../src/store/ending';
import { recordBossWin } from '../../src/store/story';
import { createTestSave } from '../support/testSave';

const { cityId, ceremonyConversationId } = getEnding();

test('the ending stays locked until the last Master has told their story', () => {
  const { save } = createTestSave();
  playStory(save, { until: { gateCityId: cityId } });
  recordBossWin(save, cityId);
  expect(getEndingStatus(save)).toBe('locked');
});

test('the ending is pending once every city is cleared', () => {
  const { save } = createTestSave();
  playStory(save);
  expect(getEndingStatus(save)).toBe('pending');
});

test('opening the letter collects the words that the player skipped', () => {
  const { save } = createTestSave();
  collectLetterItems(save);
  const { readableCount, totalCount } = countLetterWords(
    getLetter().sentences,
    save.getTable('items'),
  );
  expect(readableCount).toBe(totalCount);
});

test('the ceremony has a line that the readings of the seals spell', () => {
  expect(getSealMessage().conversationId).toBe(ceremonyConversationId);
});

test('the closing scene passes every city in reverse order', () => {
  const cityIds = new Set(listSignsInReverse().map(sign => getDistrict(sign.districtId).cityId));
  expect([...cityIds].reverse()).toEqual(listCities().map(city => city.id));
});
