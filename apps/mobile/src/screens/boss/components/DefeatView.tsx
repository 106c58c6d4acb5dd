/** After a loss: what was missed, with practice and a retry. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Incremental } from '../../../components/Incremental';
import { useCityProgress } from '../../../components/story/useStory';
import { Typography } from '../../../components/Typography';
import type { Boss } from '../../../data/types';
import { getScore, listMissedQuestions, WINNING_COUNT, type Fight } from '../../../game/boss/fight';
import { getDefeatRemark } from '../../../game/boss/remarks';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { MasterLayout } from './MasterLayout';
import { MissedRow } from './MissedRow';
import { Remark } from './Remark';

interface DefeatViewProps {
  boss: Boss;
  fight: Fight;
  onRetry(): void;
}

export function DefeatView({ boss, fight, onRetry }: DefeatViewProps): ReactElement {
  const { t } = useTranslation(['boss', 'common']);
  const { bossAttempts } = useCityProgress(boss.cityId);
  const navigation = useStackNavigation();
  const missedQuestions = listMissedQuestions(fight);
  const remark = getDefeatRemark(boss, bossAttempts);

  function openPractice(): void {
    const cards = missedQuestions.map(({ item, type }) => ({
      itemId: item.id,
      preferredTypes: [type],
      isRetry: false,
    }));
    navigation.navigate('ReviewSession', { mode: 'practice', cards });
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button
        label={t('defeat.practice')}
        variant="secondary"
        className="flex-1"
        onPress={openPractice}
      />
      <Button label={t('common:retry')} className="flex-1" onPress={onRetry} />
    </View>
  );
  return (
    <MasterLayout boss={boss} expression={remark.expression} footer={footer}>
      <View>
        <Typography role="heading" variant="title">
          {t('defeat.title')}
        </Typography>
        <Typography color="muted">
          {t('defeat.message', {
            correctCount: getScore(fight).correctCount,
            total: WINNING_COUNT,
          })}
        </Typography>
      </View>
      <View>
        <Incremental>
          {missedQuestions.map(question => (
            <MissedRow key={question.item.id} question={question} />
          ))}
        </Incremental>
      </View>
      <View className="rounded-card bg-inset">
        <Remark line={remark} />
      </View>
    </MasterLayout>
  );
}
