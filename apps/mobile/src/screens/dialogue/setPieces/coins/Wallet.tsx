/** The player's coins and notes, and the button that pays what is on the tray. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Touchable } from '../../../../components/Touchable';
import {
  canAddPiece,
  COIN_DENOMINATIONS,
  getTotalYen,
  NOTE_DENOMINATION,
  type Denomination,
  type Tray,
} from '../../../../game/setPieces/coins';
import { useContentWidth } from '../../../../hooks/useContentWidth';
import { useTranslation } from '../../../../i18n/useTranslation';
import { Money } from './Money';

interface WalletProps {
  tray: Tray;
  onAdd(denomination: Denomination): void;
  onPay(): void;
}

export function Wallet({ tray, onAdd, onPay }: WalletProps): ReactElement {
  const { t } = useTranslation('setPieces');
  const pieceSize = Math.floor(useContentWidth() / COIN_DENOMINATIONS.length);
  const isEmpty = tray.length === 0;

  function renderPiece(denomination: Denomination): ReactElement {
    const isAvailable = canAddPiece(tray, denomination);
    return (
      <Touchable
        key={denomination}
        testID={`wallet-${denomination}`}
        aria-label={t('coins.add', { yen: denomination })}
        feedback="dim"
        disabled={!isAvailable}
        className={isAvailable ? '' : 'opacity-40'}
        onPress={() => onAdd(denomination)}
      >
        <Money denomination={denomination} size={pieceSize} />
      </Touchable>
    );
  }

  return (
    <>
      <View className="flex-row justify-between">{COIN_DENOMINATIONS.map(renderPiece)}</View>
      <View className="flex-row items-center gap-3">
        {renderPiece(NOTE_DENOMINATION)}
        <Button
          testID="pay"
          label={isEmpty ? t('coins.pay') : t('coins.payTotal', { yen: getTotalYen(tray) })}
          disabled={isEmpty}
          className="flex-1"
          onPress={() => onPay()}
        />
      </View>
    </>
  );
}
