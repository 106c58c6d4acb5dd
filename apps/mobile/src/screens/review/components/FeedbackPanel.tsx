/** The result of an answer: the solution with its sound, when it comes back, and what to do next. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useEffect, useMemo, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { Deferred } from '../../../components/Deferred';
import { DeferredBox } from '../../../components/DeferredBox';
import { Icon } from '../../../components/Icon';
import { Prerendered } from '../../../components/Prerendered';
import { SolutionRow } from '../../../components/questions/SolutionRow';
import { Typography } from '../../../components/Typography';
import { getSolution } from '../../../game/questions/solution';
import type { Question } from '../../../game/questions/types';
import { MAX_BOX, type ItemProgress } from '../../../game/review/schedule';
import { useDueText } from '../../../hooks/useDueText';
import { useRecord, useSave } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import {
  advanceSession,
  isMissOfFormat,
  overruleMiss,
  undoTypo,
  type Outcome,
} from '../../../store/reviewSession';
import { ICON_SIZES, MOTION } from '../../../theme/tokens';
import type { SessionControl } from '../useReviewSession';
import { FeedbackAudio } from './FeedbackAudio';

const ICON_ENTRANCE = ZoomIn.duration(MOTION.shortMs);

const VERDICTS = {
  correct: { icon: CircleCheck, color: 'accent', surface: 'bg-accent-tint' },
  wrong: { icon: CircleX, color: 'error', surface: 'bg-error-tint' },
  skipped: { icon: Lightbulb, color: 'reward-ink', surface: 'bg-reward-tint' },
} as const;

function getVerdict({ answer, response }: Outcome): keyof typeof VERDICTS {
  if (answer.correct) {
    return 'correct';
  }
  return response.format === 'none' ? 'skipped' : 'wrong';
}

/** A right answer that rescheduled the item and yet left it below the last box. */
function isHeldForWriting({ answer, receipt }: Outcome): boolean {
  if (!answer.correct || !receipt) {
    return false;
  }
  const { progress, previousProgress } = receipt;
  return (
    progress.dueAt !== previousProgress.dueAt &&
    progress.box === previousProgress.box &&
    progress.box < MAX_BOX
  );
}

function ScheduleNote({
  progress,
  isSaved,
}: {
  progress: ItemProgress;
  isSaved: boolean;
}): ReactElement {
  const { t } = useTranslation('review');
  const dueText = useDueText(progress);
  const status = isSaved ? t('box', { box: progress.box }) : t('feedback.practice');
  return (
    <Typography variant="note" color="muted">
      {`${status} · ${dueText}`}
    </Typography>
  );
}

interface FeedbackPanelProps extends Pick<SessionControl, 'applyStep'> {
  question: Question;
  /** Null while the question is open. The panel is then hidden. */
  outcome: Outcome | null;
  canListen: boolean;
}

export function FeedbackPanel({
  question,
  outcome,
  canListen,
  applyStep,
}: FeedbackPanelProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const save = useSave();
  const progress = useRecord('items', question.item.id);
  const solution = useMemo(() => getSolution(question, save.getTable('items')), [question, save]);
  const verdict = outcome ? getVerdict(outcome) : 'skipped';
  const { icon, color, surface } = VERDICTS[verdict];
  const title = t(`feedback.${verdict}`);
  useEffect(() => {
    if (outcome) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [outcome, title]);

  function renderCorrection(label: string, step: typeof undoTypo): ReactElement {
    return (
      <Button
        label={label}
        variant="secondary"
        isSmall
        className="flex-1"
        onPress={() => applyStep(step)}
      />
    );
  }

  return (
    <Prerendered isVisible={outcome !== null} className="gap-2">
      {outcome && canListen && (
        <Deferred>
          <FeedbackAudio
            item={question.item}
            isCorrect={outcome.answer.correct}
            solutionClip={solution.audio}
          />
        </Deferred>
      )}
      <View testID="feedback" className={`gap-1 rounded-card px-3.5 py-2.5 ${surface}`}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="flex-row items-center gap-1.5">
            <DeferredBox height={ICON_SIZES.medium}>
              {outcome && (
                <Animated.View entering={ICON_ENTRANCE}>
                  <Icon source={icon} color={color} />
                </Animated.View>
              )}
            </DeferredBox>
            <Typography variant="subtitle" color={color}>
              {title}
            </Typography>
          </View>
          {progress && <ScheduleNote progress={progress} isSaved={outcome?.receipt !== null} />}
        </View>
        <SolutionRow solution={solution} />
        {outcome && isHeldForWriting(outcome) && (
          <Typography variant="note" color="muted">
            {t('feedback.writingNeeded')}
          </Typography>
        )}
      </View>
      <View className="flex-row gap-2">
        {outcome &&
          isMissOfFormat(outcome, 'typing') &&
          renderCorrection(t('feedback.undoTypo'), undoTypo)}
        {outcome &&
          isMissOfFormat(outcome, 'writing') &&
          renderCorrection(t('feedback.overrule'), overruleMiss)}
        <Button
          label={t('common:continue')}
          className="flex-1"
          onPress={() => applyStep(advanceSession)}
        />
      </View>
    </Prerendered>
  );
}
