/** The screen-sized form for the name and the avatar, with a live preview. */
import { useFormik, type FormikErrors } from 'formik';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  findDisplayNameProblem,
  MAX_DISPLAY_NAME_LENGTH,
  normalizeDisplayName,
} from '../../../../server/src/contract/displayName';
import type { Avatar } from '../../data/avatar';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTranslation } from '../../i18n/useTranslation';
import { FONTS } from '../../theme/tokens';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { TextField } from '../TextField';
import { TopBar } from '../TopBar';
import { AvatarPartPicker } from './AvatarPartPicker';
import { AvatarPreview } from './AvatarPreview';

const PREVIEW_HEIGHTS = { compact: 130, regular: 210 };
// A name can be Japanese, for which a system font may show Chinese forms.
const NAME_STYLE = { fontFamily: FONTS.japanese };

interface AvatarFormValues {
  displayName: string;
  avatar: Avatar;
}

interface AvatarFormProps {
  initialValues: AvatarFormValues;
  submitLabel: string;
  onSubmit(values: AvatarFormValues): void;
}

export function AvatarForm({
  initialValues,
  submitLabel,
  onSubmit,
}: AvatarFormProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above the keyboard, the large preview would push the name field under the footer.
  const isCompact = useIsCompact() || isKeyboardVisible;

  function validateName({ displayName }: AvatarFormValues): FormikErrors<AvatarFormValues> {
    const problem = findDisplayNameProblem(displayName);
    return problem
      ? { displayName: t(`avatar.nameProblem.${problem}`, { max: MAX_DISPLAY_NAME_LENGTH }) }
      : {};
  }

  const form = useFormik({
    initialValues,
    validate: validateName,
    onSubmit: ({ displayName, avatar }) =>
      onSubmit({ displayName: normalizeDisplayName(displayName), avatar }),
  });

  // A stable callback keeps typing a name from redrawing every option.
  const { setFieldValue } = form;
  const changeAvatar = useCallback(
    (avatar: Avatar) => setFieldValue('avatar', avatar),
    [setFieldValue],
  );

  return (
    <Screen
      layout="fixed"
      header={<TopBar leading="back" title={t('avatar.title')} />}
      footer={<Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <View className={`gap-3 px-5 pb-1 ${isCompact ? 'flex-row items-center' : ''}`}>
        <AvatarPreview
          avatar={form.values.avatar}
          figureHeight={PREVIEW_HEIGHTS[isCompact ? 'compact' : 'regular']}
        />
        <View className={isCompact ? 'flex-1' : ''}>
          <TextField
            label={t('avatar.name')}
            value={form.values.displayName}
            error={form.submitCount > 0 ? form.errors.displayName : undefined}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            style={NAME_STYLE}
            onChangeText={form.handleChange('displayName')}
          />
        </View>
      </View>
      <AvatarPartPicker avatar={form.values.avatar} onChange={changeAvatar} />
    </Screen>
  );
}
