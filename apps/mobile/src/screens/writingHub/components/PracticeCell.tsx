/** A character of a chart, with its sound or meaning and the stars that it has earned. */
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GlyphCell } from '../../../components/glyph/GlyphCell';
import { describeGlyph } from '../../../components/writing/describeGlyph';
import { findGlyphCaption } from '../../../game/writing/charts';
import { useRecord } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { usePalette } from '../../../theme/usePalette';

const STAR_SIZE = 12;
/** One star in relative commands, from its top point. */
const STAR_OUTLINE = 'l1.6 3.2 3.5.5-2.5 2.5.6 3.5-3.2-1.7-3.2 1.7.6-3.5-2.5-2.5 3.5-.5z';

/** One path for all of a cell's stars. StarRating's three icons are too heavy for a long grid. */
function EarnedStarsView({ count }: { count: number }): ReactElement {
  const palette = usePalette();
  if (count === 0) {
    return <View className="h-3" />;
  }
  const stars = Array.from(
    { length: count },
    (_, index) => `M${(index + 0.5) * STAR_SIZE} 1${STAR_OUTLINE}`,
  );
  return (
    <Svg width={count * STAR_SIZE} height={STAR_SIZE}>
      <Path
        d={stars.join('')}
        fill={palette.reward}
        stroke={palette['reward-ink']}
        strokeWidth={0.5}
      />
    </Svg>
  );
}

const EarnedStars = memo(EarnedStarsView);

export function PracticeCell({ glyph }: { glyph: string }): ReactElement {
  const { t } = useTranslation('writing');
  const starCount = useRecord('glyphProgress', glyph)?.stars ?? 0;
  const starText = useMemo(() => t('stars', { count: starCount }), [starCount, t]);
  const description = `${describeGlyph(t, glyph).title}, ${starText}`;
  return (
    <GlyphCell glyph={glyph} description={description} caption={findGlyphCaption(glyph)}>
      <EarnedStars count={starCount} />
    </GlyphCell>
  );
}
