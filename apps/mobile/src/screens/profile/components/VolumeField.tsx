/** The voice volume in steps. Each step plays a sound at its level. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { useAudio } from '../../../hooks/useAudio';
import { useProfile, useSave } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { updateProfile } from '../../../store/profile';

const VOLUME_STEPS = [0, 0.25, 0.5, 0.75, 1];

export function VolumeField(): ReactElement {
  const { t } = useTranslation('profile');
  const save = useSave();
  const { playSound } = useAudio();
  const { voiceVolume } = useProfile();

  function changeVolume(volume: number): void {
    updateProfile(save, { voiceVolume: volume });
    playSound('collect');
  }

  return (
    <Field label={t('volume.label')} note={voiceVolume === 0 ? t('volume.mutedNote') : undefined}>
      <View role="radiogroup" aria-label={t('volume.label')} className="flex-row flex-wrap gap-1.5">
        {VOLUME_STEPS.map(volume => (
          <View key={volume} className="grow">
            <Chip
              label={volume === 0 ? t('volume.off') : String(volume * 100)}
              isSelected={volume === voiceVolume}
              onPress={() => changeVolume(volume)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
