/** Graded writing laid over the model, with the teacher's marks. */
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { transformStroke, type Tip } from '../../game/strokes';
import type { InkStroke } from '../../game/writing/outline';
import { MAX_STARS, type WritingAttempt } from '../../game/writing/progress';
import { usePalette } from '../../theme/usePalette';
import { CornerHanamaru } from './CornerHanamaru';
import { Correction } from './Correction';
import { Handwriting } from './Handwriting';
import { InkReplay } from './InkReplay';
import { LookAlikeComparison } from './LookAlikeComparison';
import { MarkedInk } from './MarkedInk';
import { ModelGuide } from './ModelGuide';
import { Paper } from './Paper';

/** Shares of the paper's side. */
const COMPARED_MODEL_SHARE = 0.48;
const COMPARED_INK_SHARE = 0.36;

/** Fitting the writing onto the model would hide what these tips point out. */
const LAYOUT_TIPS: readonly Tip['kind'][] = ['proportion', 'size', 'off-center'];

interface ResultPaperProps {
  attempt: WritingAttempt;
  strokes: readonly InkStroke[];
  size: number;
  /** The strokes are replayed each time this changes to a value above 0. */
  replayCount?: number;
}

function OverlaidWriting({
  attempt,
  strokes,
  size,
  replayCount = 0,
}: ResultPaperProps): ReactElement {
  const palette = usePalette();
  const { tip, transform, marks, stars } = attempt.grade;
  const isPerfect = stars === MAX_STARS;
  const isFitted = attempt.level === 'memory' && !(tip && LAYOUT_TIPS.includes(tip.kind));
  const fittedStrokes = useMemo(
    () => (isFitted ? strokes.map(stroke => transformStroke(stroke, transform)) : strokes),
    [isFitted, strokes, transform],
  );
  const tipStroke = tip && 'strokeIndex' in tip ? fittedStrokes[tip.strokeIndex] : undefined;
  const markedWriting = (
    <>
      <MarkedInk strokes={fittedStrokes} marks={isPerfect ? [] : marks} />
      {tip && !isPerfect && <Correction glyph={attempt.glyph} tip={tip} stroke={tipStroke} />}
      {isPerfect && <CornerHanamaru glyph={attempt.glyph} paperSize={size} isAnimated />}
    </>
  );
  return (
    <Paper size={size}>
      <ModelGuide glyph={attempt.glyph} />
      {replayCount > 0 ? (
        <InkReplay key={replayCount} strokes={fittedStrokes} color={palette.ink}>
          {markedWriting}
        </InkReplay>
      ) : (
        markedWriting
      )}
    </Paper>
  );
}

export function ResultPaper(props: ResultPaperProps): ReactElement {
  const { attempt, size, replayCount } = props;
  if (!attempt.grade.lookAlike) {
    return <OverlaidWriting {...props} />;
  }
  const inkSize = size * COMPARED_INK_SHARE;
  return (
    <View className="items-center justify-between" style={{ height: size }}>
      <Paper size={inkSize}>
        <Handwriting ink={attempt.ink} size={inkSize} replayCount={replayCount} />
      </Paper>
      <LookAlikeComparison
        glyph={attempt.glyph}
        writtenGlyph={attempt.grade.lookAlike}
        paperSize={size * COMPARED_MODEL_SHARE}
      />
    </View>
  );
}
