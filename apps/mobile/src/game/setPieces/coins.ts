/** Rules of paying with coins and notes. A tray lists the denomination of each piece on it. */
import { getSum } from '../../lib/math';

export const COIN_DENOMINATIONS = [1, 5, 10, 50, 100, 500] as const;
export const NOTE_DENOMINATION = 1000;
export const DENOMINATIONS = [...COIN_DENOMINATIONS, NOTE_DENOMINATION] as const;

export type CoinDenomination = (typeof COIN_DENOMINATIONS)[number];
export type Denomination = (typeof DENOMINATIONS)[number];
export type Tray = readonly Denomination[];

/** The player has this many pieces of each denomination. */
const MAX_PIECE_COUNT = 9;

export function countPieces(tray: Tray, denomination: Denomination): number {
  return tray.filter(piece => piece === denomination).length;
}

export function canAddPiece(tray: Tray, denomination: Denomination): boolean {
  return countPieces(tray, denomination) < MAX_PIECE_COUNT;
}

export function addPiece(tray: Tray, denomination: Denomination): Tray {
  return canAddPiece(tray, denomination) ? [...tray, denomination] : tray;
}

export function removePiece(tray: Tray, denomination: Denomination): Tray {
  const removedIndex = tray.lastIndexOf(denomination);
  return tray.filter((_, index) => index !== removedIndex);
}

export function getTotalYen(tray: Tray): number {
  return getSum(tray);
}

export function gradePayment(tray: Tray, priceYen: number): 'underpaid' | 'exact' | 'overpaid' {
  const totalYen = getTotalYen(tray);
  if (totalYen === priceYen) {
    return 'exact';
  }
  return totalYen < priceYen ? 'underpaid' : 'overpaid';
}
