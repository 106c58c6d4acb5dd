/** Changes the avatar and the name. */
import type { ReactElement } from 'react';
import { AvatarForm } from '../../components/avatar/AvatarForm';
import { useProfile, useSave } from '../../hooks/useSave';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { updateProfile } from '../../store/profile';

export function EditAvatarScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const save = useSave();
  const { displayName, avatar } = useProfile();
  return (
    <AvatarForm
      initialValues={{ displayName, avatar }}
      submitLabel={t('save')}
      onSubmit={values => {
        updateProfile(save, values);
        navigation.popTo('Tabs');
      }}
    />
  );
}
