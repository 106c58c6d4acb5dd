/** Opens a lesson as a player does: from the line of the conversation that holds it. */
import type { Page } from '@playwright/test';
import { playStory } from '../../dev/playStory';
import { LINE_JSON } from '../../src/data/generated/content';
import { getConversation, getLine } from '../../src/data/story';
import type { DialogueLine, Difficulty } from '../../src/data/types';
import { collectItems } from '../../src/store/collection';
import { updateProfile } from '../../src/store/profile';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { saveConversationPosition } from '../../src/store/story';
import { openAppWithSave } from '../support/save';
import { enterCity, followQuestPanel } from '../support/story';

function getLessonLine(lessonId: string): DialogueLine {
  const lines = Object.keys(LINE_JSON).map(getLine);
  const line = lines.find(
    ({ activity }) => activity?.kind === 'lesson' && activity.lessonId === lessonId,
  );
  if (!line) {
    throw new Error(`No line opens lesson "${lessonId}"`);
  }
  return line;
}

/** Starts on the World Map, with the conversation saved at the lesson's line. */
export async function resumeLesson(page: Page, lessonId: string): Promise<void> {
  const { cityId, kind } = getConversation(getLessonLine(lessonId).conversationId);
  await enterCity(page, cityId);
  if (kind === 'quest') {
    await followQuestPanel(page, cityId);
  }
  await page.getByTestId('start-lesson').tap();
}

export async function openLesson(
  page: Page,
  lessonId: string,
  difficulty: Difficulty,
  changeSave?: (save: SaveStore) => void,
): Promise<void> {
  const { id, conversationId, newItemIds } = getLessonLine(lessonId);
  await openAppWithSave(page, save => {
    updateProfile(save, { difficulty });
    playStory(save, { until: { conversationId } });
    collectItems(save, newItemIds);
    const lineIndex = getConversation(conversationId).lineIds.indexOf(id);
    saveConversationPosition(save, conversationId, lineIndex);
    changeSave?.(save);
  });
  await resumeLesson(page, lessonId);
}
