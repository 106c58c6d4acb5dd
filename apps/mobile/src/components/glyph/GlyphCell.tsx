/** One character in a GlyphGrid. A tap opens its detail. */
import type { ReactElement, ReactNode } from 'react';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { GlyphText } from './GlyphText';

interface GlyphCellProps {
  glyph: string;
  /** Read after the character by a screen reader. */
  description: string;
  caption?: string;
  isGreyed?: boolean;
  /** A mark under the caption. */
  children?: ReactNode;
}

export function GlyphCell({
  glyph,
  description,
  caption,
  isGreyed = false,
  children,
}: GlyphCellProps): ReactElement {
  const navigation = useStackNavigation();
  const surface = isGreyed ? 'border-inset bg-inset' : 'border-paper-line bg-paper';
  return (
    <Touchable
      testID={`glyph-${glyph}`}
      aria-label={`${glyph}, ${description}`}
      className={`flex-1 items-center justify-center rounded-input border px-0.5 ${surface}`}
      onPress={() => navigation.navigate('Glyph', { glyph })}
    >
      <GlyphText glyph={glyph} color={isGreyed ? 'muted' : 'ink'} />
      {caption !== undefined && (
        <Typography variant="note" color="muted" numberOfLines={1}>
          {caption}
        </Typography>
      )}
      {children}
    </Touchable>
  );
}
