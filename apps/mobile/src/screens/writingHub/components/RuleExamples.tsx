/** The examples of one stroke-order rule. The selected one writes itself, and again on each tap. */
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ModelTile } from '../../../components/glyph/ModelTile';
import { Touchable } from '../../../components/Touchable';
import { InkReplay } from '../../../components/writing/InkReplay';
import { ModelGlyph } from '../../../components/writing/ModelGlyph';
import { ModelGuide } from '../../../components/writing/ModelGuide';
import { Paper } from '../../../components/writing/Paper';
import { getModelInk } from '../../../game/writing/modelInk';
import type { OrderExample } from '../../../game/writing/orderRules';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTranslation } from '../../../i18n/useTranslation';
import { usePalette } from '../../../theme/usePalette';

const PAPER_HEIGHT_SHARE = 0.36;
const TILE_SIZE = 56;

export function RuleExamples({ examples }: { examples: readonly OrderExample[] }): ReactElement {
  const { t } = useTranslation('strokeRules');
  const palette = usePalette();
  const isCompact = useIsCompact();
  const { height } = useWindowDimensions();
  const size = Math.floor(Math.min(useContentWidth(), height * PAPER_HEIGHT_SHARE));
  const [{ glyph, strokeIndices }, setExample] = useState(examples[0]);
  const [playCount, setPlayCount] = useState(useReducedMotion() ? 0 : 1);

  function playExample(example: OrderExample): void {
    setExample(example);
    setPlayCount(playCount + 1);
  }

  const numberedModel = (
    <ModelGlyph
      glyph={glyph}
      size={size}
      highlightedStrokeIndices={strokeIndices}
      hasStartMarkers
    />
  );
  return (
    <View className={`items-center justify-center gap-3 ${isCompact ? 'flex-row' : ''}`}>
      <Paper size={size}>
        <ModelGuide glyph={glyph} tint={{ strokeIndices, color: 'vermilion' }} />
        {playCount === 0 ? (
          numberedModel
        ) : (
          <InkReplay key={playCount} strokes={getModelInk(glyph)} color={palette.ink}>
            {numberedModel}
          </InkReplay>
        )}
      </Paper>
      <View className={`gap-2 ${isCompact ? '' : 'flex-row'}`}>
        {examples.map(example => (
          <Touchable
            key={example.glyph}
            aria-label={t('replay', { glyph: example.glyph })}
            className={`rounded-button border-2 p-0.5 ${example.glyph === glyph ? 'border-ink' : 'border-transparent'}`}
            onPress={() => playExample(example)}
          >
            <ModelTile glyph={example.glyph} size={TILE_SIZE} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
