/** Finds story lines by their structure, so that no test depends on their wording. */
import { getLine } from '../../src/data/story';
import type { DialogueLine } from '../../src/data/types';
import { listStoryConversations } from '../../src/game/story/conversations';

/** The first line in Tokyo for which `select` returns a truthy value, with that value. */
export function findStoryLine<Value>(
  select: (line: DialogueLine) => Value | false | null | undefined,
) {
  for (const conversation of listStoryConversations('tokyo')) {
    const lines = conversation.lineIds.map(getLine);
    for (const [lineIndex, line] of lines.entries()) {
      const value = select(line);
      if (value) {
        return { conversationId: conversation.id, lines, lineIndex, line, value };
      }
    }
  }
  throw new Error(`findStoryLine: no line in Tokyo matches ${select}`);
}

export type StoryLine = ReturnType<typeof findStoryLine>;

function findChoiceLine(isListening: boolean) {
  return findStoryLine(line => {
    const correctChoice = line.choices?.find(choice => choice.correct);
    const wrongChoice = line.choices?.find(choice => choice.reactionLineId !== null);
    const hasEnglishChoices = correctChoice?.sentence === null;
    const isMatch =
      line.next !== null && line.isListening === isListening && hasEnglishChoices === isListening;
    if (!isMatch || !correctChoice || !wrongChoice?.reactionLineId) {
      return null;
    }
    return { correctChoice, wrongChoice, reaction: getLine(wrongChoice.reactionLineId) };
  });
}

/** Its choices are in Japanese. */
export const CHOICE_LINE = findChoiceLine(false);
/** Its choices are in English. */
export const LISTENING_LINE = findChoiceLine(true);
export const FIRST_LINE = findStoryLine(line =>
  line.tokens.find(token => token.itemId !== null && line.newItemIds.includes(token.itemId)),
);
export const GRAMMAR_LINE = findStoryLine(line =>
  line.newItemIds.find(itemId => itemId.startsWith('grammar:')),
);
export const TILE_LINE = findStoryLine(({ activity }) => activity?.kind === 'tiles' && activity);
export const WRITE_LINE = findStoryLine(({ activity }) => activity?.kind === 'write' && activity);
export const LAST_LINE = findStoryLine(line => !line.next && !line.choices && !line.activity);
export const LESSON_LINE = findStoryLine(
  ({ activity, next }) => next !== null && activity?.kind === 'lesson' && activity,
);
export const KEEPSAKE_LINE = findStoryLine(
  ({ activity }) => activity?.kind === 'receive' && activity,
);
