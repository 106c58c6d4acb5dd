/** Formik for the account forms: the server's own rules for each field, and its refusals in words. */
import { useFormik, type FormikErrors } from 'formik';
import { useRef } from 'react';
import {
  currentPasswordSchema,
  emailSchema,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  RESET_CODE_LENGTH,
  resetCodeSchema,
} from '../../../../server/src/contract/accounts';
import { BackendError, hasStatus, HTTP_STATUS } from '../../api/errors';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';

const FIELD_SCHEMAS = {
  email: emailSchema,
  password: currentPasswordSchema,
  newPassword: newPasswordSchema,
  code: resetCodeSchema,
};

const LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH, length: RESET_CODE_LENGTH };

export type FieldName = keyof typeof FIELD_SCHEMAS;
type FormValues = Record<FieldName, string>;

export interface FieldState {
  name: FieldName;
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

interface AccountFormOptions {
  fieldNames: FieldName[];
  initialEmail?: string;
  /** The message for each HTTP status that has a meaning of its own in this form. */
  refusalMessages?: Record<number, string>;
  /** Receives normalised values. */
  onSubmit(values: FormValues): Promise<void>;
}

export interface AccountForm {
  fields: FieldState[];
  values: FormValues;
  /** Why the last submission failed. */
  failure: string | undefined;
  isSubmitting: boolean;
  submitForm(): void;
}

export function useAccountForm(options: AccountFormOptions): AccountForm {
  const { fieldNames, initialEmail = '', refusalMessages = {}, onSubmit } = options;
  const { t } = useTranslation('account');
  const { crashReporter } = useServices();
  const isRequestPending = useRef(false);

  function validateFields(values: FormValues): FormikErrors<FormValues> {
    return Object.fromEntries(
      fieldNames
        .filter(name => !FIELD_SCHEMAS[name].safeParse(values[name]).success)
        .map(name => [name, t(`fields.${name}.problem`, LIMITS)]),
    );
  }

  function normalizeFields(values: FormValues): FormValues {
    const entries = fieldNames.map(name => [name, FIELD_SCHEMAS[name].parse(values[name])]);
    return { ...values, ...Object.fromEntries(entries) };
  }

  function findExpectedFailure(error: unknown): string | undefined {
    if (hasStatus(error, HTTP_STATUS.tooManyRequests)) {
      return t('failure.rateLimited');
    }
    if (error instanceof BackendError) {
      return error.status === null ? t('failure.offline') : refusalMessages[error.status];
    }
    return undefined;
  }

  const formik = useFormik<FormValues>({
    initialValues: { email: initialEmail, password: '', newPassword: '', code: '' },
    validate: validateFields,
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(normalizeFields(values));
      } catch (error) {
        const expectedFailure = findExpectedFailure(error);
        if (expectedFailure === undefined) {
          crashReporter.reportError(error, 'session');
        }
        setStatus(expectedFailure ?? t('failure.server'));
      }
    },
  });

  async function submitOnce(): Promise<void> {
    if (!isRequestPending.current) {
      isRequestPending.current = true;
      await formik.submitForm();
      isRequestPending.current = false;
    }
  }

  return {
    fields: fieldNames.map(name => ({
      name,
      value: formik.values[name],
      error: formik.submitCount > 0 ? formik.errors[name] : undefined,
      onChangeText: formik.handleChange(name),
    })),
    values: formik.values,
    failure: formik.status,
    isSubmitting: formik.isSubmitting,
    submitForm: submitOnce,
  };
}
