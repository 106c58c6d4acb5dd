/** Takes the taps that hit no target. A screen reader uses its actions to move along the street. */
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n/useTranslation';

interface StreetSurfaceProps {
  viewportWidth: number;
  /** `viewportX` is in points from the left edge of the screen. */
  onPress(viewportX: number): void;
}

export function StreetSurface({ viewportWidth, onPress }: StreetSurfaceProps): ReactElement {
  const { t } = useTranslation('city');
  // TalkBack skips views that are off screen, so these actions bring the rest of the street on.
  const actions = [
    { name: 'left', label: t('street.walkLeft') },
    { name: 'right', label: t('street.walkRight') },
    { name: 'activate' },
  ];
  return (
    <Pressable
      role="button"
      aria-label={t('street.label')}
      accessibilityActions={actions}
      style={StyleSheet.absoluteFill}
      onAccessibilityAction={({ nativeEvent }) =>
        onPress(nativeEvent.actionName === 'left' ? 0 : viewportWidth)
      }
      // A press from a keyboard has no position.
      onPress={({ nativeEvent }) => onPress(nativeEvent.pageX || viewportWidth)}
    />
  );
}
