/** Asks for a whole character from memory, with one free redraw before the model is shown. */
import { useState, type ReactElement } from 'react';
import { getGlyph } from '../../data/glyphs';
import { useTranslation } from '../../i18n/useTranslation';
import { Deferred } from '../Deferred';
import { MarkRow } from './MarkRow';
import { ModelGlyph } from './ModelGlyph';
import { Paper } from './Paper';
import { ResultNote } from './ResultNote';
import { ResultPaper } from './ResultPaper';
import { SessionCanvas } from './SessionCanvas';
import { SessionTools } from './SessionTools';
import { TeacherNote } from './TeacherNote';
import { useWritingSession } from './useWritingSession';
import { WritingLayout } from './WritingLayout';

export interface QuestionProps {
  glyph: string;
  /** Ends the question from outside and shows the model. `onAnswer` is then not called. */
  isRevealed?: boolean;
  /** Called once. */
  onAnswer(isCorrect: boolean): void;
}

export function MemoryQuestion({ glyph, isRevealed, onAnswer }: QuestionProps): ReactElement {
  const { t } = useTranslation('teacher');
  const [isRedraw, setIsRedraw] = useState(false);
  const control = useWritingSession(glyph, 'memory', ({ grade }) => {
    if (isRevealed) {
      return;
    }
    if (grade.clean || isRedraw) {
      onAnswer(grade.clean);
    } else {
      setIsRedraw(true);
      control.dispatch({ type: 'restart', glyph, level: 'memory' });
    }
  });
  const { attempt, strokes } = control.session;

  if (attempt && (attempt.grade.clean || isRedraw)) {
    return (
      <WritingLayout
        note={<ResultNote attempt={attempt} />}
        renderPaper={size => <ResultPaper attempt={attempt} strokes={strokes} size={size} />}
        marks={<MarkRow session={control.session} />}
      />
    );
  }
  if (isRevealed) {
    const count = getGlyph(glyph).strokes.length;
    return (
      <WritingLayout
        note={<TeacherNote title={t('question.model')} detail={t('strokeCount', { count })} />}
        renderPaper={size => (
          <Paper size={size}>
            <Deferred>
              <ModelGlyph glyph={glyph} size={size} hasStartMarkers />
            </Deferred>
          </Paper>
        )}
      />
    );
  }
  return (
    <WritingLayout
      note={
        isRedraw ? (
          <TeacherNote title={t('question.redraw')} detail={t('question.free')} color="error" />
        ) : (
          <TeacherNote title={t('fromMemory')} color="muted" />
        )
      }
      renderPaper={size => <SessionCanvas {...control} size={size} />}
      toolbar={<SessionTools {...control} hasHint={false} />}
    />
  );
}
