/** What a conversation is about to show, so that the screen can render it ahead. */
import { getConversation, getLine } from '../../data/story';
import { getCurrentUtterance } from './flow';
import type { FlowState } from './flowTypes';
import { createLineUtterance, listUtterances, type Utterance } from './utterances';

/** The current utterance first, then its line, the right reply and the next line. No text repeats. */
export function listExpectedUtterances(state: FlowState): Utterance[] {
  const { lineIds } = getConversation(state.line.conversationId);
  const nextLines = lineIds.slice(state.lineIndex + 1, state.lineIndex + 2).map(getLine);
  const utterances = [
    getCurrentUtterance(state),
    ...listUtterances([state.line]),
    ...nextLines.map(createLineUtterance),
  ];
  return utterances.filter(
    ({ sentence }, index) =>
      utterances.findIndex(other => other.sentence.jp === sentence.jp) === index,
  );
}
