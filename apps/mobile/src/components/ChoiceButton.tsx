/** One answer of a question. Its result shows as a colour and as a mark. */
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/useTranslation';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `inactive` is a choice that was neither picked nor right, once the answer is revealed. */
export type ChoiceState = 'open' | 'correct' | 'wrong' | 'inactive';

const SURFACES: Record<ChoiceState, string> = {
  open: 'border-inset bg-inset',
  correct: 'border-accent bg-accent-tint',
  wrong: 'border-error bg-error-tint',
  inactive: 'border-inset bg-transparent',
};

interface ChoiceButtonProps {
  /** What a screen reader says. */
  label: string;
  state: ChoiceState;
  className?: string;
  onPress(): void;
  children: ReactNode;
}

export function ChoiceButton({
  label,
  state,
  className = '',
  onPress,
  children,
}: ChoiceButtonProps): ReactElement {
  const { t } = useTranslation();
  const isMarked = state === 'correct' || state === 'wrong';
  return (
    <Touchable
      aria-label={isMarked ? t(`choice.${state}`, { label }) : label}
      disabled={state !== 'open'}
      className={`min-h-control items-center justify-center rounded-button border-2 px-3 py-2 ${SURFACES[state]} ${className}`}
      onPress={() => onPress()}
    >
      {children}
      {isMarked && (
        <View
          className={`absolute -right-1.5 -top-1.5 rounded-full p-1 ${state === 'correct' ? 'bg-accent' : 'bg-error'}`}
        >
          <Icon source={state === 'correct' ? Check : X} size="small" color="page" />
        </View>
      )}
    </Touchable>
  );
}
