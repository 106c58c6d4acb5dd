/** First launch: the premise, the interface language and the difficulty. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import heroImage from '../../../assets/map/welcome.webp';
import { Button } from '../../components/Button';
import { DifficultyField, LanguageField } from '../../components/PreferenceFields';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import type { Difficulty } from '../../data/types';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { pickLocale } from '../../i18n/locales';

const styles = StyleSheet.create({
  hero: { position: 'absolute', width: '100%', height: '100%' },
});

export function WelcomeScreen(): ReactElement {
  const { t, i18n } = useTranslation('onboarding');
  const navigation = useStackNavigation();
  const isCompact = useIsCompact();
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
      <View className={`grow ${isCompact ? 'gap-2' : 'gap-4'}`}>
        <View className="min-h-24 grow overflow-hidden rounded-card bg-inset">
          <Image aria-hidden source={heroImage} resizeMode="cover" style={styles.hero} />
        </View>
        <View className="gap-0.5">
          <Typography role="heading" variant={isCompact ? 'title' : 'headline'}>
            Fudemichi
          </Typography>
          <Typography variant={isCompact ? 'label' : 'strong'}>{t('welcome.tagline')}</Typography>
          <Typography variant={isCompact ? 'note' : 'body'} color="muted">
            {t('welcome.intro')}
          </Typography>
        </View>
        <LanguageField value={locale} onChange={picked => i18n.changeLanguage(picked)} />
        <DifficultyField value={difficulty} onChange={setDifficulty} />
      </View>
    </Screen>
  );
}
