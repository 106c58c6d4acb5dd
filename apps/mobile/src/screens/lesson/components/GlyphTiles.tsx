/** A lesson's characters on squares of practice paper, at most five to a row. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Deferred } from '../../../components/Deferred';
import { Handwriting } from '../../../components/writing/Handwriting';
import { ModelGlyph } from '../../../components/writing/ModelGlyph';
import { Paper } from '../../../components/writing/Paper';
import { getItem } from '../../../data/items';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { useRecord } from '../../../hooks/useSave';

const MAX_COLUMN_COUNT = 5;
const MAX_TILE_SIZE = 104;
const TILE_GAP = 6;
const ROW_STYLE = { gap: TILE_GAP };

interface GlyphTilesProps {
  itemIds: readonly string[];
  /** Replays the player's own writing of each character that they have written. */
  isHandwritten?: boolean;
}

interface GlyphTileProps extends Pick<GlyphTilesProps, 'isHandwritten'> {
  glyph: string;
  size: number;
}

function GlyphTile({ glyph, size, isHandwritten }: GlyphTileProps): ReactElement {
  const glyphInk = useRecord('glyphInk', glyph);
  const replayCount = useReducedMotion() ? 0 : 1;
  return (
    <View accessible role="img" aria-label={glyph} accessibilityLanguage="ja">
      <Paper size={size}>
        <Deferred>
          {isHandwritten && glyphInk ? (
            <Handwriting ink={glyphInk.best.ink} size={size} replayCount={replayCount} />
          ) : (
            <ModelGlyph glyph={glyph} size={size} />
          )}
        </Deferred>
      </Paper>
    </View>
  );
}

export function GlyphTiles({ itemIds, isHandwritten }: GlyphTilesProps): ReactElement {
  const columnCount = Math.min(itemIds.length, MAX_COLUMN_COUNT);
  const columnWidth = Math.floor((useContentWidth() + TILE_GAP) / columnCount);
  const size = Math.min(columnWidth - TILE_GAP, MAX_TILE_SIZE);
  return (
    <View className="flex-row flex-wrap justify-center" style={ROW_STYLE}>
      {itemIds.map(itemId => (
        <GlyphTile
          key={itemId}
          glyph={getItem(itemId).jp}
          size={size}
          isHandwritten={isHandwritten}
        />
      ))}
    </View>
  );
}
