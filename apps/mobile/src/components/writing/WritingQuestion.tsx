/** Handwriting as a question of Review or the Boss Fight. It gives no hint and saves nothing. */
import type { ReactElement } from 'react';
import { MemoryQuestion, type QuestionProps } from './MemoryQuestion';
import { MissingStrokeQuestion } from './MissingStrokeQuestion';

interface WritingQuestionProps extends QuestionProps {
  /** Asks for this stroke only. Without it, the whole character is written from memory. */
  missingStrokeIndex?: number;
}

export function WritingQuestion({
  missingStrokeIndex,
  ...questionProps
}: WritingQuestionProps): ReactElement {
  const key = `${questionProps.glyph} ${missingStrokeIndex}`;
  return missingStrokeIndex === undefined ? (
    <MemoryQuestion key={key} {...questionProps} />
  ) : (
    <MissingStrokeQuestion key={key} {...questionProps} strokeIndex={missingStrokeIndex} />
  );
}
