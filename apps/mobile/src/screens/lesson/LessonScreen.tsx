/** A lesson inside a conversation: a few characters to hear, watch, trace and read, or to test out of. */
import type { StaticScreenProps } from '@react-navigation/native';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Meter } from '../../components/Meter';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { getItem } from '../../data/items';
import { getLesson } from '../../data/story';
import { getStepKey } from '../../game/lesson/steps';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useTranslation } from '../../i18n/useTranslation';
import { DerivedStep } from './components/DerivedStep';
import { ExplanationStep } from './components/ExplanationStep';
import { IntroductionStep } from './components/IntroductionStep';
import { MissedStep } from './components/MissedStep';
import { OfferStep } from './components/OfferStep';
import { QuestionStep } from './components/QuestionStep';
import { ReadingStep } from './components/ReadingStep';
import { SummaryStep } from './components/SummaryStep';
import { TraceStep } from './components/TraceStep';
import { useLessonFlow, type LessonFlow } from './useLessonFlow';

function renderStep(flow: LessonFlow): ReactElement {
  const { step } = flow;
  switch (step.kind) {
    case 'offer':
      return <OfferStep flow={flow} />;
    case 'explanation':
      return <ExplanationStep flow={flow} />;
    case 'question':
      return <QuestionStep flow={flow} item={getItem(step.itemId)} />;
    case 'missed':
      return <MissedStep flow={flow} itemIds={step.itemIds} />;
    case 'introduction':
      return <IntroductionStep flow={flow} item={getItem(step.itemId)} />;
    case 'trace':
      return <TraceStep flow={flow} item={getItem(step.itemId)} />;
    case 'derived':
      return <DerivedStep flow={flow} itemIds={step.itemIds} />;
    case 'reading':
      return <ReadingStep flow={flow} />;
    case 'summary':
      return <SummaryStep flow={flow} />;
  }
}

export function LessonScreen({ route }: StaticScreenProps<{ lessonId: string }>): ReactElement {
  const { t } = useTranslation(['lesson', 'writing']);
  const flow = useLessonFlow(getLesson(route.params.lessonId));
  const stepKey = getStepKey(flow.step);
  useDoubleTapGuard(stepKey);
  const trailing = (
    <View className="w-target">
      {flow.step.kind === 'trace' && (
        <IconButton
          icon={SkipForward}
          label={t('writing:practice.skip')}
          color="muted"
          onPress={flow.advanceStep}
        />
      )}
    </View>
  );
  return (
    <Screen
      layout="fixed"
      header={
        <TopBar leading="close" trailing={trailing}>
          <Meter fraction={flow.fraction} label={t('progress')} />
        </TopBar>
      }
    >
      <View key={stepKey} testID={`lesson-step|${stepKey}`} className="flex-1">
        {renderStep(flow)}
      </View>
    </Screen>
  );
}
