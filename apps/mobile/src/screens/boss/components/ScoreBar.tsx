/** The player's lives, and their progress towards the winning count. */
import Heart from 'lucide-react-native/icons/heart';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { LIFE_COUNT, WINNING_COUNT, type FightScore } from '../../../game/boss/fight';
import { useTranslation } from '../../../i18n/useTranslation';

export function ScoreBar({ score }: { score: FightScore }): ReactElement {
  const { t } = useTranslation('boss');
  const { correctCount, lifeCount } = score;
  return (
    <View className="flex-row items-center gap-4 px-5 pb-1 pt-3">
      <View
        accessible
        role="img"
        aria-label={t('duel.lives', { count: lifeCount })}
        className="flex-row gap-1"
      >
        {Array.from({ length: LIFE_COUNT }, (_, index) =>
          index < lifeCount ? (
            <Icon key={index} source={Heart} color="vermilion" fill="vermilion" />
          ) : (
            <Icon key={index} source={HeartCrack} color="outline" />
          ),
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('duel.progress', { correctCount, total: WINNING_COUNT })}
        className="flex-1 flex-row items-center gap-1"
      >
        {Array.from({ length: WINNING_COUNT }, (_, index) => (
          <View
            key={index}
            className={`h-2 flex-1 rounded-full ${index < correctCount ? 'bg-accent' : 'bg-line'}`}
          />
        ))}
        <Typography variant="label" className="pl-1">
          {`${correctCount}/${WINNING_COUNT}`}
        </Typography>
      </View>
    </View>
  );
}
