/** Picks the panel for the current line's activity. Each one reports through `flow.submitAnswer`. */
import type { ReactElement } from 'react';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { TileQuestion } from './TileQuestion';
import { WrittenQuestion } from './WrittenQuestion';

export function ActivityPanel({ flow }: { flow: ConversationFlow }): ReactElement {
  const { id, activity } = flow.state.line;
  switch (activity?.kind) {
    case 'tiles':
      return <TileQuestion flow={flow} activity={activity} />;
    case 'write':
      return <WrittenQuestion flow={flow} answer={activity.answer} />;
    default:
      throw new Error(
        `ActivityPanel: line "${id}" has unsupported activity kind "${activity?.kind}"`,
      );
  }
}
