/** The settings. Each is saved as soon as it changes. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DifficultyField, LanguageField } from '../../../components/PreferenceFields';
import { useProfile, useSave } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { updateProfile } from '../../../store/profile';
import { ReminderRows } from './ReminderRows';
import { SwitchRow } from './SwitchRow';
import { VolumeField } from './VolumeField';

export function Settings(): ReactElement {
  const { t } = useTranslation('profile');
  const save = useSave();
  const profile = useProfile();
  return (
    <>
      <SwitchRow
        title={t('furigana.title')}
        detail={t('furigana.detail')}
        isOn={profile.furigana}
        onChange={furigana => updateProfile(save, { furigana })}
      />
      <SwitchRow
        title={t('writingQuestions.title')}
        detail={t('writingQuestions.detail')}
        isOn={profile.isWritingReviewEnabled}
        onChange={isWritingReviewEnabled => updateProfile(save, { isWritingReviewEnabled })}
      />
      <ReminderRows />
      <View className="gap-4 pt-4">
        <VolumeField />
        <DifficultyField
          value={profile.difficulty}
          onChange={difficulty => updateProfile(save, { difficulty })}
        />
        <LanguageField
          value={profile.locale}
          onChange={locale => updateProfile(save, { locale })}
        />
      </View>
    </>
  );
}
