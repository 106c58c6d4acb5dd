import { getCity, getLesson } from '../../src/data/story';
import { isCollected } from '../../src/store/collection';
import { playConversation } from '../support/dialogue';
import { locateLessonStep, playLesson, playLessonStep, testOutOfLesson } from '../support/lesson';
import { answerWrongly } from '../support/questions';
import { openAppWithSave, readSave } from '../support/save';
import { enterCity } from '../support/story';
import { expect, test } from '../support/test';
import { writeGlyph } from '../support/writing';
import { openLesson, resumeLesson } from './openLesson';

const { id: lessonId, itemIds } = getLesson('tokyo.a-row');

test('the arrival conversation teaches the first kana and then goes on', async ({ page }) => {
  test.slow();
  await openAppWithSave(page);
  await enterCity(page, 'tokyo');
  await playConversation(page, String(getCity('tokyo').arrivalConversationId));

  const save = await readSave(page);
  expect(itemIds.filter(itemId => isCollected(save, itemId))).toEqual(itemIds);
  expect([...save.getKeys('glyphInk')]).toEqual(expect.arrayContaining([...'あいうえお']));
});

test('a reload after tracing resumes at the next character', async ({ page }) => {
  await openLesson(page, lessonId, 'easy');
  await playLessonStep(page, lessonId);
  await playLessonStep(page, lessonId);
  await writeGlyph(page, 'あ');
  await expect(page.getByTestId('lesson-next')).toBeVisible();
  await page.reload();
  await resumeLesson(page, lessonId);

  await expect(locateLessonStep(page, 'introduction', 'kana:い')).toBeVisible();
  expect((await readSave(page)).getRecord('glyphProgress', 'あ')?.attemptCount).toBe(1);
});

test('testing out on Normal puts every item in box 1', async ({ page }) => {
  await openLesson(page, lessonId, 'normal');
  await testOutOfLesson(page, lessonId);

  const save = await readSave(page);
  expect(itemIds.map(itemId => save.getRecord('items', itemId)?.box)).toEqual([1, 1, 1, 1, 1]);
});

test('Hard offers the test first and teaches only the missed item', async ({ page }) => {
  await openLesson(page, lessonId, 'hard');
  await page.getByRole('button', { name: 'Take the test' }).tap();
  const { item } = await answerWrongly(page);
  await page.getByTestId('lesson-next').tap();
  await expect(locateLessonStep(page, 'question', item.id)).toBeHidden();
  await playLesson(page, lessonId);

  expect([...(await readSave(page)).getKeys('glyphInk')]).toEqual([item.jp]);
});
