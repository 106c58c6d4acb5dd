/** A hanamaru on practice paper, in a corner that the character leaves free. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GLYPH_SIZE } from '../../data/glyphs';
import { findFreeCorner } from '../../game/writing/freeCorner';
import { Hanamaru } from './Hanamaru';

/** Of the paper's side. */
const SIZE_RATIO = 0.27;
const EDGE_INSET = 2;

interface CornerHanamaruProps {
  glyph: string;
  paperSize: number;
  isAnimated?: boolean;
}

export function CornerHanamaru({
  glyph,
  paperSize,
  isAnimated,
}: CornerHanamaruProps): ReactElement {
  const { vertical, horizontal } = findFreeCorner(glyph, (GLYPH_SIZE * SIZE_RATIO) / 2);
  return (
    <View className="absolute" style={{ [vertical]: EDGE_INSET, [horizontal]: EDGE_INSET }}>
      <Hanamaru size={paperSize * SIZE_RATIO} isAnimated={isAnimated} />
    </View>
  );
}
