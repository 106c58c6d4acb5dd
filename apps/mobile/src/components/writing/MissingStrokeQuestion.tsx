/** Shows a character without one stroke and asks for it, with one free redraw. */
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  addStrokeTry,
  findFinalTry,
  findStrokeTip,
  type StrokeTry,
} from '../../game/writing/missingStroke';
import { getBrushWidth, getModelInk } from '../../game/writing/modelInk';
import { useTranslation } from '../../i18n/useTranslation';
import { usePalette } from '../../theme/usePalette';
import { Correction } from './Correction';
import { describeTip } from './describeTip';
import { InkLayer } from './InkLayer';
import { InkPath } from './InkPath';
import { MarkedInk } from './MarkedInk';
import type { QuestionProps } from './MemoryQuestion';
import { ModelGuide } from './ModelGuide';
import { Paper } from './Paper';
import { TeacherNote } from './TeacherNote';
import { WritingCanvas } from './WritingCanvas';
import { WritingLayout } from './WritingLayout';

interface MissingStroke {
  glyph: string;
  strokeIndex: number;
}

function GivenStrokes({ glyph, strokeIndex }: MissingStroke): ReactElement {
  const palette = usePalette();
  const strokes = getModelInk(glyph).filter((_, index) => index !== strokeIndex);
  return (
    <InkLayer>
      <InkPath strokes={strokes} color={palette.outline} />
    </InkLayer>
  );
}

export function MissingStrokeQuestion({
  glyph,
  strokeIndex,
  isRevealed,
  onAnswer,
}: QuestionProps & MissingStroke): ReactElement {
  const { t } = useTranslation('teacher');
  const [tries, setTries] = useState<readonly StrokeTry[]>([]);
  const finalTry = findFinalTry(tries);
  const reportAnswer = useEffectEvent((isCorrect: boolean) => {
    if (!isRevealed) {
      onAnswer(isCorrect);
    }
  });
  useEffect(() => {
    if (finalTry) {
      reportAnswer(finalTry.mark.clean);
    }
  }, [finalTry]);

  if (finalTry || isRevealed) {
    const tip = findStrokeTip(finalTry, strokeIndex);
    const remark = tip ? describeTip(t, glyph, tip) : { title: t('question.rightStroke') };
    return (
      <WritingLayout
        note={<TeacherNote {...remark} color={tip ? 'error' : 'accent'} />}
        renderPaper={size => (
          <Paper size={size}>
            <ModelGuide glyph={glyph} />
            <GivenStrokes glyph={glyph} strokeIndex={strokeIndex} />
            {finalTry && <MarkedInk strokes={[finalTry.stroke]} marks={[finalTry.mark]} />}
            {tip && <Correction glyph={glyph} tip={tip} stroke={finalTry?.stroke} />}
          </Paper>
        )}
      />
    );
  }
  return (
    <WritingLayout
      note={
        tries.length > 0 ? (
          <TeacherNote title={t('question.redraw')} detail={t('question.free')} color="error" />
        ) : (
          <TeacherNote title={t('question.missingStroke')} color="muted" />
        )
      }
      renderPaper={size => (
        <WritingCanvas
          size={size}
          brushWidth={getBrushWidth(glyph)}
          onStroke={stroke =>
            setTries(current => addStrokeTry(current, glyph, strokeIndex, stroke))
          }
        >
          <GivenStrokes glyph={glyph} strokeIndex={strokeIndex} />
        </WritingCanvas>
      )}
    />
  );
}
