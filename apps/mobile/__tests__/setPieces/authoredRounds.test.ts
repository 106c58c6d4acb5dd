/** Checks that each authored round can be solved on its stage. */
import { isKatakana } from 'wanakana';
import { getItem } from '../../src/data/items';
import type { BodyPart, RoomLocation, Sentence } from '../../src/data/types';
import { readNumber } from '../../src/game/language';
import { addPiece, getTotalYen } from '../../src/game/setPieces/coins';
import { LANDMARK_ITEM_IDS, traceRoute } from '../../src/game/setPieces/streets';
import { listStoryRounds, splitIntoPieces } from './storyRounds';

const LOCATION_READINGS: Record<RoomLocation, string> = {
  'on-desk': 'つくえのうえ',
  'under-desk': 'つくえのした',
  'on-chair': 'いすのうえ',
  'under-chair': 'いすのした',
  'in-box': 'はこのなか',
  'on-box': 'はこのうえ',
  'in-bag': 'かばんのなか',
  'in-front-of-tv': 'テレビのまえ',
  'behind-tv': 'テレビのうしろ',
};
const PART_READINGS: Record<BodyPart, string> = {
  head: 'あたま',
  eye: 'め',
  ear: 'みみ',
  tooth: 'は',
  throat: 'のど',
  stomach: 'おなか',
  hand: 'て',
  leg: 'あし',
};
const TURN_READINGS = { left: ['ひだり'], right: ['みぎ'], straight: [] };

function getReading({ tokens }: Sentence) {
  return tokens.map(token => token.reading).join('');
}

describe.each(listStoryRounds('coins'))('coins: $line.id', ({ line, round }) => {
  test('the line says the price', () => {
    expect(getReading(line)).toContain(readNumber(round.priceYen, '円').reading);
  });

  test('the wallet holds enough pieces', () => {
    expect(getTotalYen(splitIntoPieces(round.priceYen).reduce(addPiece, []))).toBe(round.priceYen);
  });
});

test.each(listStoryRounds('menu'))('menu: $line.id lists only katakana', ({ round }) => {
  const names = round.dishes.map(dish => getItem(dish.itemId).jp);
  expect(names.filter(name => !isKatakana(name))).toEqual([]);
});

test.each(listStoryRounds('room'))('room: $line.id says the location', ({ line, round }) => {
  expect(getReading(line)).toContain(LOCATION_READINGS[round.expectedLocation]);
});

describe.each(listStoryRounds('streets'))('streets: $line.id', ({ line, round }) => {
  const { expectedMoves } = round;

  test('the route stays on the grid', () => {
    expect(traceRoute(expectedMoves, expectedMoves.length).isOutsideGrid).toBe(false);
  });

  test('the line says the turns in order', () => {
    const expected = expectedMoves.flatMap(move => TURN_READINGS[move]);
    expect(getReading(line).match(/ひだり|みぎ/g)).toEqual(expected);
  });
});

test.each(listStoryRounds('comedy'))('comedy: $line.id has a correct card', ({ round }) => {
  expect(round.cards[round.expectedCardIndex]).toBeDefined();
});

test.each(listStoryRounds('clinic'))(
  'clinic: each complaint of $line.id names its part',
  ({ round }) => {
    const subjects = round.complaints.map(({ sentence }) => sentence.tokens[0].reading);
    expect(subjects).toEqual(round.complaints.map(({ part }) => PART_READINGS[part]));
  },
);

test('every word that a stage draws has a picture', () => {
  const itemIds = [
    ...(['coins', 'room', 'streets'] as const)
      .flatMap(listStoryRounds)
      .map(({ round }) => round.itemId),
    ...listStoryRounds('menu').flatMap(({ round }) => round.dishes.map(dish => dish.itemId)),
    ...listStoryRounds('gifts').flatMap(({ round }) => round.itemIds),
    ...LANDMARK_ITEM_IDS,
  ];
  expect(itemIds.filter(itemId => getItem(itemId).illustration === null)).toEqual([]);
});
