/** The fields of an account form. The keyboard's return key moves on, and submits from the last. */
import { useRef, type ReactElement } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { MIN_PASSWORD_LENGTH } from '../../../../../server/src/contract/accounts';
import { TextField } from '../../../components/TextField';
import { useTranslation } from '../../../i18n/useTranslation';
import type { AccountForm, FieldName } from '../useAccountForm';

const INPUT_PROPS: Record<FieldName, TextInputProps> = {
  email: { inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  password: { secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { secureTextEntry: true, autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
};

export function AccountFields({ form }: { form: AccountForm }): ReactElement[] {
  const { t } = useTranslation('account');
  const inputs = useRef<(TextInput | null)[]>([]);
  const passwordNote = t('fields.newPassword.note', { min: MIN_PASSWORD_LENGTH });

  return form.fields.map(({ name, ...fieldProps }, index) => {
    const isLast = index === form.fields.length - 1;
    return (
      <TextField
        key={name}
        ref={input => {
          inputs.current[index] = input;
        }}
        label={t(`fields.${name}.label`)}
        note={name === 'newPassword' ? passwordNote : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={isLast ? form.submitForm : () => inputs.current[index + 1]?.focus()}
        {...INPUT_PROPS[name]}
        {...fieldProps}
      />
    );
  });
}
