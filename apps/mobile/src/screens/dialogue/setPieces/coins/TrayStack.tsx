/** The pieces of one denomination on the tray. A tap takes one back. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Typography } from '../../../../components/Typography';
import type { Point } from '../../../../data/glyphs';
import { NOTE_DENOMINATION, type Denomination } from '../../../../game/setPieces/coins';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MOTION } from '../../../../theme/tokens';
import { CanvasButton } from '../canvas/Sprite';
import { useCanvasLayout } from '../canvas/useCanvasLayout';
import { Money } from './Money';

const CELL_SIZE = 45;
const PIECE_SIZE = 40;
const PIECE_THICKNESS = 2;
const PIECE_ENTRANCE = FadeInDown.duration(MOTION.shortMs);

const STACK_CENTERS: Record<Denomination, Point> = {
  1000: { x: 171, y: 161 },
  500: { x: 239, y: 161 },
  100: { x: 284, y: 161 },
  50: { x: 149, y: 206 },
  10: { x: 194, y: 206 },
  5: { x: 239, y: 206 },
  1: { x: 284, y: 206 },
};

interface TrayStackProps {
  denomination: Denomination;
  count: number;
  disabled: boolean;
  onPress(): void;
}

const styles = StyleSheet.create({ piece: { position: 'absolute' } });

export function TrayStack({ denomination, count, ...buttonProps }: TrayStackProps): ReactElement {
  const { t } = useTranslation('setPieces');
  const { scale } = useCanvasLayout();
  return (
    <CanvasButton
      testID={`tray-${denomination}`}
      aria-label={t('coins.remove', { yen: denomination, pieceCount: count })}
      width={denomination === NOTE_DENOMINATION ? 2 * CELL_SIZE : CELL_SIZE}
      height={CELL_SIZE}
      {...STACK_CENTERS[denomination]}
      {...buttonProps}
    >
      {Array.from({ length: count }, (_, index) => (
        <Animated.View
          key={index}
          entering={PIECE_ENTRANCE}
          style={[styles.piece, { bottom: index * PIECE_THICKNESS * scale }]}
        >
          <Money denomination={denomination} size={PIECE_SIZE * scale} />
        </Animated.View>
      ))}
      {count > 1 && (
        <View className="absolute bottom-0 right-0 rounded-full bg-raised px-1">
          <Typography variant="badge">×{count}</Typography>
        </View>
      )}
    </CanvasButton>
  );
}
