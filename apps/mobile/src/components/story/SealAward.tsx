/** A sheet of paper on which a newly earned seal is stamped, above its citation. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Typography } from '../Typography';
import { StampedSeal } from './StampedSeal';

const SEAL_SIZES = { compact: 96, regular: 148 };

interface SealAwardProps {
  glyph: string;
  title: string;
  detail: string;
}

export function SealAward({ glyph, title, detail }: SealAwardProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View className="rounded-input border border-paper-line bg-paper p-1.5">
      <View
        className={`items-center gap-1 border border-paper-line px-3 ${isCompact ? 'py-3' : 'py-5'}`}
      >
        <StampedSeal glyph={glyph} size={SEAL_SIZES[isCompact ? 'compact' : 'regular']} />
        <Typography role="heading" variant="title" className="pt-2 text-center">
          {title}
        </Typography>
        <Typography color="muted" className="text-center">
          {detail}
        </Typography>
      </View>
    </View>
  );
}
