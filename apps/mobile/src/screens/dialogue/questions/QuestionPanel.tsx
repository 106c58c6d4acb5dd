/** Picks the way that the current line is answered. Each one reports through `flow.submitAnswer`. */
import type { ReactElement } from 'react';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { ChoiceQuestion } from './ChoiceQuestion';
import { TileQuestion } from './TileQuestion';
import { WrittenQuestion } from './WrittenQuestion';

export function QuestionPanel({ flow }: { flow: ConversationFlow }): ReactElement {
  const { id, choices, activity } = flow.state.line;
  if (choices) {
    return <ChoiceQuestion flow={flow} choices={choices} />;
  }
  switch (activity?.kind) {
    case 'tiles':
      return <TileQuestion flow={flow} activity={activity} />;
    case 'write':
      return <WrittenQuestion flow={flow} answer={activity.answer} />;
    default:
      throw new Error(
        `QuestionPanel: line "${id}" has unsupported activity kind "${activity?.kind}"`,
      );
  }
}
