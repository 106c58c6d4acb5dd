/** A short aside to the player: a hint, a tip or the result of an answer. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';

const APPEARANCES = {
  hint: { icon: Lightbulb, surface: 'bg-reward-tint', color: 'reward-ink', variant: 'body' },
  tip: { icon: Pointer, surface: 'bg-inset', color: 'muted', variant: 'label' },
  correct: { icon: CircleCheck, surface: 'bg-accent-tint', color: 'accent', variant: 'strong' },
  wrong: { icon: CircleX, surface: 'bg-error-tint', color: 'error', variant: 'label' },
} as const;

export function Note({
  kind,
  text,
}: {
  kind: keyof typeof APPEARANCES;
  text: string;
}): ReactElement {
  const { icon, surface, color, variant } = APPEARANCES[kind];
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View className={`flex-row items-center gap-2.5 rounded-button px-3 py-2 ${surface}`}>
      <Icon source={icon} color={color} />
      <Typography variant={variant} className="flex-1">
        {text}
      </Typography>
    </View>
  );
}
