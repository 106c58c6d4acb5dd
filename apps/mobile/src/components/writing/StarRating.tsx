/** Up to three stars. An earned star is filled, so colour is not the only signal. */
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_STARS } from '../../game/writing/progress';
import { useTranslation } from '../../i18n/useTranslation';
import { ICON_SIZES } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

interface StarRatingProps {
  stars: number;
  /** Side of one star, in points. */
  size?: number;
}

export function StarRating({ stars, size = ICON_SIZES.small }: StarRatingProps): ReactElement {
  const { t } = useTranslation('writing');
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={t('stars', { count: stars })} className="flex-row">
      {Array.from({ length: MAX_STARS }, (_, index) => (
        <Star
          key={index}
          aria-hidden
          size={size}
          strokeWidth={1.5}
          color={index < stars ? palette.reward : palette.outline}
          fill={index < stars ? palette.reward : 'none'}
        />
      ))}
    </View>
  );
}
