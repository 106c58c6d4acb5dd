/** The surface for the one main thing on a screen. */
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...viewProps }: ViewProps): ReactElement {
  return (
    <View className={`rounded-card border border-line bg-raised p-4 ${className}`} {...viewProps} />
  );
}
