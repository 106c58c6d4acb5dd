/** Word tiles to put in order: a tap moves a tile from the bank to the answer, or back. */
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TilePuzzle, Token } from '../../data/types';
import { joinTokenTexts } from '../../game/dialogue/spelling';
import { shuffleTiles } from '../../game/dialogue/tiles';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';
import { Typography } from '../Typography';
import { JapaneseSentence } from './JapaneseSentence';

const RESULTS = {
  correct: { surface: 'border-accent bg-accent-tint', icon: Check, color: 'accent' },
  wrong: { surface: 'border-error bg-error-tint', icon: X, color: 'error' },
} as const;

interface TileProps extends Pick<TouchableProps, 'disabled' | 'testID' | 'onPress'> {
  tokens: Token[];
}

function Tile({ tokens, ...touchableProps }: TileProps): ReactElement {
  const sentence = useMemo(() => ({ tokens, isSpaced: false }), [tokens]);
  return (
    <Touchable
      aria-label={joinTokenTexts(tokens)}
      accessibilityLanguage="ja"
      className="min-h-target min-w-target max-w-full items-center justify-center rounded-input border border-b-2 border-outline bg-raised px-3 py-1"
      {...touchableProps}
    >
      <JapaneseSentence sentence={sentence} size="small" isCentered />
    </Touchable>
  );
}

interface TileBoardProps {
  puzzle: TilePuzzle;
  /** The answer so far, as indexes into `puzzle.tiles`. */
  order: readonly number[];
  /** Marks the answer and locks the tiles. */
  result?: keyof typeof RESULTS;
  onChange(order: number[]): void;
}

export function TileBoard({ puzzle, order, result, onChange }: TileBoardProps): ReactElement {
  const { t } = useTranslation('japanese');
  const { random } = useServices();
  const [bankOrder] = useState(() => shuffleTiles(puzzle, random));
  const mark = result && RESULTS[result];
  const isLocked = result !== undefined;
  return (
    <View className="gap-3">
      <View
        role="group"
        aria-label={t(`tiles.${result ?? 'answer'}`)}
        className={`min-h-20 flex-row flex-wrap content-center items-center gap-1.5 rounded-button border-2 p-1.5 ${mark?.surface ?? 'border-inset bg-inset'}`}
      >
        {order.length === 0 && (
          <Typography variant="note" color="muted" className="flex-1 text-center">
            {t('tiles.instruction')}
          </Typography>
        )}
        {order.map(tileIndex => (
          <Tile
            key={tileIndex}
            testID={`placed-tile-${tileIndex}`}
            tokens={puzzle.tiles[tileIndex]}
            disabled={isLocked}
            onPress={() => onChange(order.filter(placedIndex => placedIndex !== tileIndex))}
          />
        ))}
        {mark && <Icon source={mark.icon} color={mark.color} />}
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        {bankOrder.map(tileIndex => {
          const isPlaced = order.includes(tileIndex);
          // A placed tile leaves its outline behind, so that the others stay under the finger.
          return (
            <View
              key={tileIndex}
              aria-hidden={isPlaced}
              className="max-w-full flex-row rounded-input bg-inset"
            >
              <View className={`shrink flex-row ${isPlaced ? 'opacity-0' : 'opacity-100'}`}>
                <Tile
                  testID={`tile-${tileIndex}`}
                  tokens={puzzle.tiles[tileIndex]}
                  disabled={isLocked || isPlaced}
                  onPress={() => onChange([...order, tileIndex])}
                />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}
