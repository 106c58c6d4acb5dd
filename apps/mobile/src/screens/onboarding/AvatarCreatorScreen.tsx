/** Makes the avatar. Saving creates the profile, which switches the navigator to the game. */
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AvatarForm } from '../../components/avatar/AvatarForm';
import { DEFAULT_AVATAR } from '../../data/avatar';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { createProfile, type NewProfile } from '../../store/profile';

type AvatarCreatorScreenProps = StaticScreenProps<Pick<NewProfile, 'difficulty' | 'locale'>>;

export function AvatarCreatorScreen({ route }: AvatarCreatorScreenProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const save = useSave();
  return (
    <AvatarForm
      initialValues={{ displayName: '', avatar: DEFAULT_AVATAR }}
      submitLabel={t('avatar.submit')}
      onSubmit={values => createProfile(save, { ...route.params, ...values })}
    />
  );
}
