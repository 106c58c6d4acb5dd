/** Compiles one round of a set piece. */
import {
  BODY_PARTS,
  ROOM_LOCATIONS,
  STREET_MOVES,
  type SetPieceRound,
} from '../../../src/data/types';
import { resolveWordId } from '../lexicon/vocabulary';
import { getChildText, listChildren, parseOption, splitList } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { compileAnswer } from './compileChoices';
import { lookUpPerson, resolveCharacterId, type ConversationContext } from './storyContext';

type RoundCompiler = (node: OutlineNode, context: ConversationContext) => SetPieceRound;

/** Resolves the word in the first field of `node`. */
function resolveSubjectId(node: OutlineNode, { city }: ConversationContext): string {
  return resolveWordId(node, node.fields[0], city.vocabulary);
}

function checkExpectedOption(node: OutlineNode, expected: string, options: string[]): void {
  if (!options.includes(expected)) {
    reportError(node, `The expected answer "${expected}" is not among the options.`);
  }
  if (new Set(options).size < options.length) {
    reportError(node, `An option is listed twice: ${options.join(', ')}.`);
  }
}

const compileCoins: RoundCompiler = (node, context) => {
  const priceYen = Number(node.fields[1].replaceAll(',', ''));
  if (!Number.isInteger(priceYen) || priceYen <= 0) {
    reportError(node, `The price "${node.fields[1]}" is not a positive whole number.`);
  }
  return { stage: 'coins', itemId: resolveSubjectId(node, context), priceYen };
};

const compileMenu: RoundCompiler = (node, context) => {
  const expectedItemId = resolveSubjectId(node, context);
  const dishes = listChildren(node, 'dish').map(child => ({
    itemId: resolveSubjectId(child, context),
    order: compileAnswer(child, context),
  }));
  const itemIds = dishes.map(dish => dish.itemId);
  checkExpectedOption(node, expectedItemId, itemIds);
  return { stage: 'menu', dishes, expectedItemId };
};

const compileRoom: RoundCompiler = (node, context) => ({
  stage: 'room',
  itemId: resolveSubjectId(node, context),
  expectedLocation: parseOption(node, 'location', node.fields[1], ROOM_LOCATIONS),
});

const compileStreets: RoundCompiler = (node, context) => ({
  stage: 'streets',
  itemId: resolveSubjectId(node, context),
  expectedMoves: splitList(node.fields[1]).map(move =>
    parseOption(node, 'move', move, STREET_MOVES),
  ),
});

const compileComedy: RoundCompiler = (node, context) => {
  const partner = lookUpPerson(node, node.fields[0], context);
  const cardNodes = listChildren(node, 'right', 'wrong');
  return {
    stage: 'comedy',
    partnerId: partner?.character.id ?? '',
    cards: cardNodes.map(child => compileAnswer(child, context, partner?.voice)),
    expectedCardIndex: cardNodes.findIndex(child => child.keyword === 'right'),
  };
};

const compileClinic: RoundCompiler = (node, context) => {
  const patientId = resolveCharacterId(node, node.fields[0], context);
  const expectedPart = parseOption(node, 'body part', node.fields[1], BODY_PARTS);
  const complaints = listChildren(node, 'complaint').map(child => ({
    part: parseOption(child, 'body part', child.fields[0], BODY_PARTS),
    sentence: compileAnswer(child, context),
  }));
  const parts = complaints.map(complaint => complaint.part);
  checkExpectedOption(node, expectedPart, parts);
  return { stage: 'clinic', patientId, complaints, expectedPart };
};

const compileGifts: RoundCompiler = (node, context) => {
  const expectedItemId = resolveSubjectId(node, context);
  const expectedRecipientId = resolveCharacterId(node, node.fields[1], context);
  const itemIds = splitList(getChildText(node, 'words')).map(word =>
    resolveWordId(node, word, context.city.vocabulary),
  );
  const recipientIds = splitList(getChildText(node, 'people')).map(key =>
    resolveCharacterId(node, key, context),
  );
  checkExpectedOption(node, expectedItemId, itemIds);
  checkExpectedOption(node, expectedRecipientId, recipientIds);
  return { stage: 'gifts', itemIds, recipientIds, expectedItemId, expectedRecipientId };
};

/** By the keyword of the entry. */
export const ROUND_COMPILERS: Record<string, RoundCompiler> = {
  coins: compileCoins,
  menu: compileMenu,
  room: compileRoom,
  streets: compileStreets,
  comedy: compileComedy,
  clinic: compileClinic,
  gifts: compileGifts,
};
