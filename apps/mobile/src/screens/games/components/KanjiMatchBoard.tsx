/** Kanji Match: two columns of tiles. A cleared board is replaced by a new one. */
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  dealBoard,
  getTileState,
  isBoardCleared,
  tapTile,
  TILE_SIDES,
  type MatchBoard,
  type Tile,
} from '../../../game/minigames/kanjiMatch';
import { useTimeout } from '../../../hooks/useTimeout';
import type { BoardProps } from './boardProps';
import { MatchTile } from './MatchTile';

const DEAL_DELAY_MS = 200;

export function KanjiMatchBoard({ pool, context: { random }, onAnswer }: BoardProps): ReactElement {
  const [board, setBoard] = useState(() => dealBoard(pool, random));
  const answeredBoard = useRef<MatchBoard | null>(null);

  useTimeout(
    () => setBoard(dealBoard(pool, random, board)),
    isBoardCleared(board) ? DEAL_DELAY_MS : null,
  );

  function handlePress(tile: Tile): void {
    // A second press before the next render would score the same pair again.
    if (answeredBoard.current === board) {
      return;
    }
    const result = tapTile(board, tile);
    setBoard(result.board);
    if (result.isCorrect !== null) {
      answeredBoard.current = board;
      onAnswer(result.isCorrect);
    }
  }

  return (
    <View className="flex-1 flex-row gap-4">
      {TILE_SIDES.map(side => (
        <View
          key={side}
          className={`justify-center gap-2.5 ${side === 'kanji' ? 'w-1/3' : 'flex-1'}`}
        >
          {board.columns[side].map(item => {
            const tile = { side, item };
            return (
              <MatchTile
                key={item.id}
                tile={tile}
                state={getTileState(board, tile)}
                onPress={() => handlePress(tile)}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}
