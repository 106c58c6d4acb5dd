/** A round button with an icon and a label for screen readers. */
import type { ReactElement } from 'react';
import { SHADOWS, type ColorRole } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const SURFACES = { plain: 'bg-transparent', filled: 'bg-inset', floating: 'bg-raised' };

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'testID'> {
  icon: IconSource;
  label: string;
  color?: ColorRole;
  /** `floating` is for use over artwork. */
  variant?: keyof typeof SURFACES;
  isLarge?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'ink',
  variant = 'plain',
  isLarge = false,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const size = isLarge ? 'h-20 w-20' : 'h-target w-target';
  return (
    <Touchable
      aria-label={label}
      feedback="dim"
      className={`items-center justify-center rounded-full ${size} ${SURFACES[variant]} ${touchableProps.disabled ? 'opacity-40' : ''}`}
      style={variant === 'floating' && { boxShadow: SHADOWS.floating }}
      {...touchableProps}
    >
      <Icon source={icon} color={color} size={isLarge ? 'large' : 'medium'} />
    </Touchable>
  );
}
