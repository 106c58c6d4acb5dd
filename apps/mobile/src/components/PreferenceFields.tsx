/** The language and difficulty pickers, which Welcome and Settings share. */
import { useMemo, type ReactElement } from 'react';
import { DIFFICULTIES, type Difficulty } from '../data/types';
import { LOCALE_NAMES, LOCALES, type Locale } from '../i18n/locales';
import { useTranslation } from '../i18n/useTranslation';
import { SelectField } from './SelectField';

const LOCALE_OPTIONS = LOCALES.map(locale => ({ value: locale, label: LOCALE_NAMES[locale] }));

interface PreferenceFieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function LanguageField(props: PreferenceFieldProps<Locale>): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('language.label')}
      note={t('language.note')}
      options={LOCALE_OPTIONS}
      {...props}
    />
  );
}

export function DifficultyField(props: PreferenceFieldProps<Difficulty>): ReactElement {
  const { t } = useTranslation();
  const options = useMemo(
    () => DIFFICULTIES.map(value => ({ value, label: t(`difficulty.${value}.name`) })),
    [t],
  );
  return (
    <SelectField
      label={t('difficulty.label')}
      note={t(`difficulty.${props.value}.note`)}
      options={options}
      {...props}
    />
  );
}
