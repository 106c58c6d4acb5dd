import { getItem, listItems } from '../../src/data/items';
import { listEntries, listFilters, listTags } from '../../src/game/dictionary/entries';
import { createCollectedProgress } from '../../src/game/review/schedule';
import { createWord } from '../support/items';

function listEntryIds(collectedTimes: Record<string, number>) {
  const progress = new Map(
    Object.entries(collectedTimes).map(([id, time]) => [id, createCollectedProgress(id, time)]),
  );
  return listEntries(listItems(), progress).map(item => item.id);
}

test('the newest entry is first', () => {
  expect(listEntryIds({ 'kana:あ': 1, 'kana:い': 2 })).toEqual(['kana:い', 'kana:あ']);
});

test('items collected together are in teaching order', () => {
  expect(listEntryIds({ 'kana:い': 1, 'kana:あ': 1 })).toEqual(['kana:あ', 'kana:い']);
});

test('an id that the content no longer has is ignored', () => {
  expect(listEntryIds({ 'word:removed': 1 })).toEqual([]);
});

test('only filters with entries are offered', () => {
  expect(listFilters([getItem('kana:ア'), createWord('傘', 'かさ', 'umbrella')])).toEqual([
    'all',
    'words',
    'katakana',
    'things',
  ]);
});

test('every tag of the content is known to the Dictionary', () => {
  expect(listItems().filter(item => listTags(item).length !== item.tags.length)).toEqual([]);
});
