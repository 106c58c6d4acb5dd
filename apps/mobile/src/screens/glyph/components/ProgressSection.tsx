/** How the player writes this character: stars, guide level, most-missed stroke and kept ink. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InkComparison } from '../../../components/glyph/InkComparison';
import { ModelTile } from '../../../components/glyph/ModelTile';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { StarRating } from '../../../components/writing/StarRating';
import { findMostMissedStroke } from '../../../game/writing/progress';
import { useRecord } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { ICON_SIZES } from '../../../theme/tokens';

const INK_PAPER_SIZE = 118;
const STROKE_TILE_SIZE = 56;

export function ProgressSection({ glyph }: { glyph: string }): ReactElement {
  const { t } = useTranslation(['glyph', 'writing']);
  const progress = useRecord('glyphProgress', glyph);
  if (!progress) {
    return (
      <Section title={t('progress')}>
        <Typography>{t('notPracticed')}</Typography>
      </Section>
    );
  }
  const missedIndex = findMostMissedStroke(progress);
  return (
    <Section title={t('progress')}>
      <Row
        title={t('level', { level: t(`writing:levels.${progress.level}`) })}
        detail={t('writing:summary.cleanCount', {
          clean: progress.cleanCount,
          total: progress.attemptCount,
        })}
        trailing={<StarRating stars={progress.stars} size={ICON_SIZES.medium} />}
      />
      {missedIndex !== null && (
        <Row
          title={t('mostMissed', { number: missedIndex + 1 })}
          detail={t('missCount', { count: progress.strokeMissCounts[missedIndex] })}
          trailing={
            <ModelTile
              glyph={glyph}
              size={STROKE_TILE_SIZE}
              highlightedStrokeIndices={[missedIndex]}
            />
          }
        />
      )}
      <View className="pt-3">
        <InkComparison glyph={glyph} paperSize={INK_PAPER_SIZE} />
      </View>
    </Section>
  );
}
