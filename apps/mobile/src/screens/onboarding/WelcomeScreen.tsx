/** First launch: the premise, the interface language and the difficulty. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DifficultyField, LanguageField } from '../../components/PreferenceFields';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import type { Difficulty } from '../../data/types';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { pickLocale } from '../../i18n/locales';

export function WelcomeScreen(): ReactElement {
  const { t, i18n } = useTranslation('onboarding');
  const navigation = useStackNavigation();
  const [difficulty, setDifficulty] = useState<Difficulty>('easy');
  const locale = pickLocale([i18n.language]);

  return (
    <Screen
      footer={
        <Button
          label={t('welcome.start')}
          onPress={() => navigation.navigate('AvatarCreator', { difficulty, locale })}
        />
      }
    >
      <View className="gap-1">
        <Typography role="heading" variant="headline">
          Fudemichi
        </Typography>
        <Typography variant="strong">{t('welcome.tagline')}</Typography>
        <Typography color="muted">{t('welcome.intro')}</Typography>
      </View>
      <LanguageField value={locale} onChange={picked => i18n.changeLanguage(picked)} />
      <DifficultyField value={difficulty} onChange={setDifficulty} />
    </Screen>
  );
}
