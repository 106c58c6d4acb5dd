/** The terms of the duel. On a first visit, the challenge conversation plays over it. */
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useCityProgress } from '../../../components/story/useStory';
import { Typography } from '../../../components/Typography';
import { getCity } from '../../../data/story';
import type { Boss } from '../../../data/types';
import { LIFE_COUNT, TIME_LIMITS_SEC, WINNING_COUNT } from '../../../game/boss/fight';
import { useProfile, useSave, useSaveSelector } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { isConversationFinished } from '../../../store/story';
import { MasterLayout } from './MasterLayout';

export function ChallengeView({ boss, onStart }: { boss: Boss; onStart(): void }): ReactElement {
  const { t } = useTranslation('boss');
  const navigation = useStackNavigation();
  const save = useSave();
  const { difficulty } = useProfile();
  const city = getCity(boss.cityId);
  const { sealEarned } = useCityProgress(city.id);
  const conversationId = boss.challengeConversationId;
  const hasMet = useSaveSelector(current => isConversationFinished(current, conversationId));
  const terms = [
    { name: 'answers', icon: Check, amount: WINNING_COUNT },
    { name: 'lives', icon: Heart, amount: LIFE_COUNT },
    { name: 'time', icon: Timer, amount: TIME_LIMITS_SEC[difficulty] },
  ] as const;

  useEffect(() => {
    if (!isConversationFinished(save, conversationId)) {
      navigation.navigate('Dialogue', { conversationId });
    }
  }, [conversationId, navigation, save]);

  const footer = hasMet ? (
    <Button
      testID="start-duel"
      label={t(sealEarned ? 'challenge.rematch' : 'challenge.start')}
      onPress={onStart}
    />
  ) : (
    <Button
      label={t('challenge.meet', { name: boss.name })}
      onPress={() => navigation.navigate('Dialogue', { conversationId })}
    />
  );
  return (
    <MasterLayout boss={boss} expression={sealEarned ? 'happy' : 'stern'} footer={footer}>
      <View>
        <Typography variant="label" color="muted">
          {city.castleName}
        </Typography>
        <Typography role="heading" variant="title">
          {t('challenge.title', { name: boss.name })}
        </Typography>
      </View>
      <View>
        {terms.map(({ name, icon, amount }) => (
          <Row
            key={name}
            leading={<Icon source={icon} />}
            title={t(`terms.${name}.title`, { amount })}
            detail={t(`terms.${name}.detail`)}
          />
        ))}
      </View>
      {sealEarned && <Typography color="muted">{t('challenge.sealKept')}</Typography>}
    </MasterLayout>
  );
}
