/** A short fact that is not tapped, such as a JLPT level or a tag. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../theme/tokens';
import { Typography } from './Typography';

const TONES = {
  neutral: { surface: 'bg-inset', color: 'muted' },
  accent: { surface: 'bg-accent-tint', color: 'accent' },
  reward: { surface: 'bg-reward-tint', color: 'reward-ink' },
  error: { surface: 'bg-error-tint', color: 'error' },
} satisfies Record<string, { surface: string; color: ColorRole }>;

export function Badge({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: keyof typeof TONES;
}): ReactElement {
  return (
    <View className={`rounded-input px-2 py-1 ${TONES[tone].surface}`}>
      <Typography variant="badge" color={TONES[tone].color}>
        {label}
      </Typography>
    </View>
  );
}
