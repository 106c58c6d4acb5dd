/** First launch: the premise, the interface language and the difficulty. */
import { useState, type ReactElement } from 'react';
import { RestoreButton } from '../../components/account/RestoreButton';
import { Button } from '../../components/Button';
import { DifficultyField, LanguageField } from '../../components/PreferenceFields';
import { Screen } from '../../components/Screen';
import type { Difficulty } from '../../data/types';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { pickLocale } from '../../i18n/locales';
import { useTranslation } from '../../i18n/useTranslation';
import { WelcomeIntro } from './WelcomeIntro';

export function WelcomeScreen(): ReactElement {
  const { t, i18n } = useTranslation('onboarding');
  const navigation = useStackNavigation();
  const [difficulty, setDifficulty] = useState<Difficulty>('easy');
  const locale = pickLocale([i18n.language]);

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('welcome.start')}
            onPress={() => navigation.navigate('AvatarCreator', { difficulty, locale })}
          />
          <RestoreButton />
        </>
      }
    >
      <WelcomeIntro />
      <LanguageField value={locale} onChange={picked => i18n.changeLanguage(picked)} />
      <DifficultyField value={difficulty} onChange={setDifficulty} />
    </Screen>
  );
}
