/** The end of a session: its accuracy, what moved, and what to do next. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Button } from '../../../components/Button';
import { Deferred } from '../../../components/Deferred';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import {
  createPracticeCard,
  getResultGroup,
  MAX_SESSION_SIZE,
  RESULT_GROUPS,
  type CardResult,
  type SessionMode,
} from '../../../game/review/sessionCards';
import { countDue } from '../../../game/review/statistics';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useGoBack } from '../../../hooks/useGoBack';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useNow } from '../../../hooks/useNow';
import { useCollection } from '../../../hooks/useReviewStatistics';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { usePalette } from '../../../theme/usePalette';
import { ResultRow } from './ResultRow';
import { StreakBadge } from './StreakBadge';

const RING_SIZES = { compact: 108, regular: 136 };
const RING_WIDTH = 10;

function AccuracyRing({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation('review');
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <CircularProgress
      size={RING_SIZES[useIsCompact() ? 'compact' : 'regular']}
      width={RING_WIDTH}
      fill={percent}
      rotation={0}
      lineCap="round"
      tintColor={palette.accent}
      backgroundColor={palette.line}
    >
      {() => <Typography variant="title">{t('summary.percent', { percent })}</Typography>}
    </CircularProgress>
  );
}

function NextActions({ misses }: { misses: readonly CardResult[] }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const size = Math.min(countDue(useCollection(), useNow()), MAX_SESSION_SIZE);
  useDoubleTapGuard();
  return (
    <View className="gap-2">
      {misses.length > 0 && (
        <Button
          label={t('summary.practiseMisses')}
          variant="secondary"
          onPress={() =>
            navigation.replace('ReviewSession', {
              mode: 'practice',
              cards: misses.map(createPracticeCard),
            })
          }
        />
      )}
      <View className="flex-row gap-2">
        <Button
          label={t('common:done')}
          variant={size > 0 ? 'secondary' : 'primary'}
          className="grow"
          onPress={goBack}
        />
        {size > 0 && (
          <Button
            label={t('summary.reviewMore', { size })}
            className="shrink grow"
            onPress={() => navigation.replace('ReviewSession', { mode: 'review' })}
          />
        )}
      </View>
    </View>
  );
}

interface SessionSummaryProps {
  mode: SessionMode;
  results: readonly CardResult[];
}

export function SessionSummary({ mode, results }: SessionSummaryProps): ReactElement {
  const { t } = useTranslation('review');
  const misses = results.filter(result => !result.isCorrect);
  const correctCount = results.length - misses.length;
  const sections = RESULT_GROUPS.map(group => ({
    group,
    members: results.filter(result => getResultGroup(result) === group),
  })).filter(({ members }) => members.length > 0);
  return (
    <Screen footer={<NextActions misses={misses} />}>
      <View className="items-center gap-2 pt-6">
        <AccuracyRing fraction={correctCount / results.length} />
        <Typography role="heading" variant="title" className="pt-1 text-center">
          {t(`summary.title.${mode}`)}
        </Typography>
        <Typography color="muted">
          {t('summary.score', { correct: correctCount, total: results.length })}
        </Typography>
        <StreakBadge />
      </View>
      <Deferred>
        {sections.map(({ group, members }) => (
          <Section key={group} title={t(`summary.groups.${group}`)}>
            {members.map(result => (
              <ResultRow key={result.itemId} result={result} />
            ))}
          </Section>
        ))}
      </Deferred>
    </Screen>
  );
}
