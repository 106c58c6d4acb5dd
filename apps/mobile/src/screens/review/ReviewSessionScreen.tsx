/** A review, a smart test or a practice round: its cards, then its summary. */
import type { StaticScreenProps } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useTranslation } from '../../i18n/useTranslation';
import type { SessionRequest } from '../../store/reviewSession';
import { SessionCard } from './components/SessionCard';
import { SessionSummary } from './components/SessionSummary';
import { useReviewSession } from './useReviewSession';

export function ReviewSessionScreen({ route }: StaticScreenProps<SessionRequest>): ReactElement {
  const { t } = useTranslation('review');
  const { session, applyStep } = useReviewSession(route.params);
  if (session.question) {
    return <SessionCard session={session} question={session.question} applyStep={applyStep} />;
  }
  if (session.results.length > 0) {
    return <SessionSummary mode={session.mode} results={session.results} />;
  }
  return (
    <Screen header={<TopBar leading="close" />}>
      <EmptyState icon={CircleCheck} title={t('nothingToAsk')} />
    </Screen>
  );
}
