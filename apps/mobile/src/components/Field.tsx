/** The label above a form control, and its note or error below. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

export interface FieldProps {
  label: string;
  note?: string;
  error?: string;
}

export function Field({
  label,
  note,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <Typography variant="label">{label}</Typography>
      {children}
      {error !== undefined && (
        <Typography role="alert" variant="note" color="error">
          {error}
        </Typography>
      )}
      {error === undefined && note !== undefined && (
        <Typography variant="note" color="muted">
          {note}
        </Typography>
      )}
    </View>
  );
}
