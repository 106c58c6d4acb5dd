/** A practice session on screen: the canvas and its tools, and then the result in their place. */
import type { ReactElement, ReactNode } from 'react';
import { MarkRow } from './MarkRow';
import { ResultNote } from './ResultNote';
import { ResultPaper } from './ResultPaper';
import { SessionCanvas } from './SessionCanvas';
import { SessionNote } from './SessionNote';
import { SessionTools } from './SessionTools';
import type { SessionControl } from './useWritingSession';
import { WritingLayout } from './WritingLayout';

interface SessionViewProps extends SessionControl {
  /** The buttons under the result. Their row keeps its height when there are none. */
  resultActions: ReactNode;
  replayCount?: number;
}

export function SessionView({
  resultActions,
  replayCount,
  ...control
}: SessionViewProps): ReactElement {
  const { session } = control;
  const { attempt, strokes } = session;
  const marks = <MarkRow session={session} />;
  return attempt ? (
    <WritingLayout
      note={<ResultNote attempt={attempt} />}
      renderPaper={size => (
        <ResultPaper attempt={attempt} strokes={strokes} size={size} replayCount={replayCount} />
      )}
      marks={marks}
      toolbar={<>{resultActions}</>}
    />
  ) : (
    <WritingLayout
      note={<SessionNote session={session} />}
      renderPaper={size => <SessionCanvas {...control} size={size} />}
      marks={marks}
      toolbar={<SessionTools {...control} />}
    />
  );
}
