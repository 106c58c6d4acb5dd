/** The teacher's verdict on graded writing: stars and the single most useful tip. */
import type { ReactElement } from 'react';
import { isFlawless, type WritingAttempt } from '../../game/writing/progress';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTranslation } from '../../i18n/useTranslation';
import { ICON_SIZES } from '../../theme/tokens';
import { describeTip } from './describeTip';
import { StarRating } from './StarRating';
import { TeacherNote } from './TeacherNote';

export function ResultNote({ attempt }: { attempt: WritingAttempt }): ReactElement {
  const { t } = useTranslation('teacher');
  const starSize = ICON_SIZES[useIsCompact() ? 'medium' : 'large'];
  const { glyph, grade, missedStrokeIndices, isAssisted } = attempt;
  const remark = grade.tip ? describeTip(t, glyph, grade.tip) : { title: t('nothingToImprove') };

  if (grade.stars === 0) {
    const hasPassed =
      grade.missingStrokeIndices.length === 0 && grade.marks.every(mark => mark.pass);
    const explanation = hasPassed ? t('passedWithNote') : undefined;
    return <TeacherNote title={remark.title} detail={remark.detail ?? explanation} color="error" />;
  }

  function getAdvice(): string {
    if (grade.tip || isFlawless(attempt)) {
      return remark.title;
    }
    return isAssisted ? t('afterHint') : t('afterRetry', { number: missedStrokeIndices[0] + 1 });
  }

  return (
    <TeacherNote title={t(`praise.stars${grade.stars}`)} detail={getAdvice()}>
      <StarRating stars={grade.stars} size={starSize} />
    </TeacherNote>
  );
}
