/** A labelled button. A screen has one `primary`. */
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorRole } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconSource } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

const APPEARANCES = {
  primary: { surface: 'bg-accent', color: 'on-accent' },
  secondary: { surface: 'bg-inset', color: 'ink' },
  text: { surface: 'bg-transparent', color: 'muted' },
  destructive: { surface: 'bg-error-tint', color: 'error' },
} satisfies Record<string, { surface: string; color: ColorRole }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof APPEARANCES;
  icon?: IconSource;
  isSmall?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isSmall = false,
  isBusy = false,
  disabled,
  className = '',
  ...touchableProps
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { surface, color } = APPEARANCES[variant];
  const size = isSmall ? 'min-h-target px-3' : 'min-h-control px-4';
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-button py-1 ${size} ${surface} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isBusy && icon && <Icon source={icon} size={isSmall ? 'small' : 'medium'} color={color} />}
      <Typography
        variant={isSmall ? 'label' : 'strong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </Touchable>
  );
}
