/** A labelled text input with its error beside it. */
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Field, type FieldProps } from './Field';

// A line height would push the text off centre on iOS.
const { fontFamily, fontSize } = TEXT_STYLES.body;

type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({
  label,
  note,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <Field label={label} note={note} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        className={`min-h-control rounded-input border bg-inset px-3.5 text-ink ${error === undefined ? 'border-line' : 'border-error'}`}
        style={[{ fontFamily, fontSize }, style]}
        {...inputProps}
      />
    </Field>
  );
}
