/** The character that was written beside the one that was asked for, with their stroke order. */
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { Icon } from '../Icon';
import { JapaneseLabel } from '../JapaneseLabel';
import { ModelGlyph } from './ModelGlyph';
import { Paper } from './Paper';

const DEFAULT_PAPER_SIZE = 132;
const SIDES = {
  written: { icon: X, color: 'error' },
  expected: { icon: Check, color: 'accent' },
} as const;

interface SideProps {
  side: keyof typeof SIDES;
  glyph: string;
  size: number;
}

function Side({ side, glyph, size }: SideProps): ReactElement {
  const { t } = useTranslation('teacher');
  const { icon, color } = SIDES[side];
  return (
    <View accessible role="img" aria-label={t(`comparison.${side}`, { glyph })}>
      <Paper size={size}>
        <ModelGlyph glyph={glyph} size={size} hasStartMarkers />
      </Paper>
      <View className="flex-row items-center justify-center gap-1">
        <Icon source={icon} size="small" color={color} />
        <JapaneseLabel size="small" color={color} allowFontScaling={false}>
          {glyph}
        </JapaneseLabel>
      </View>
    </View>
  );
}

interface LookAlikeComparisonProps {
  glyph: string;
  writtenGlyph: string;
  /** Side of each of the two papers. */
  paperSize?: number;
}

export function LookAlikeComparison({
  glyph,
  writtenGlyph,
  paperSize = DEFAULT_PAPER_SIZE,
}: LookAlikeComparisonProps): ReactElement {
  return (
    <View className="flex-row justify-center gap-2">
      <Side side="written" glyph={writtenGlyph} size={paperSize} />
      <Side side="expected" glyph={glyph} size={paperSize} />
    </View>
  );
}
