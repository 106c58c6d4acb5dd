/** Compiles what the player does after a line, other than picking a choice. */
import type { Activity } from '../../../src/data/types';
import { PLAYER_VOICE } from '../../voice/voices';
import { checkAnswerTaught, readDisplayText } from '../checks/taughtChecks';
import { findChild, listChildren, parseOption } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { compileTiles } from '../sentences/compileTiles';
import { listGlyphs, renderSentence, type SentenceContext } from '../sentences/renderSentence';
import { resolveSentence } from '../sentences/resolveSentence';
import { compileLesson, resolvePracticeText } from './compileLesson';
import { ROUND_COMPILERS } from './compileSetPiece';
import type { ConversationContext } from './storyContext';

export const ACTIVITY_KEYWORDS = [
  'lesson',
  'receive',
  'write',
  'tiles',
  ...Object.keys(ROUND_COMPILERS),
];

const KEEPSAKES = ['brush', 'letter', 'seal-book'] as const;

function compileWriting(node: OutlineNode, context: SentenceContext): Activity {
  const tokens = resolvePracticeText(node, context.city);
  const answer = renderSentence(node.source, tokens, node.fields[1], context);
  checkAnswerTaught(node, answer, context.taughtIds);
  if (tokens.some(token => token.kind === 'player-name')) {
    reportError(node, "The player's name cannot be written by hand.");
  }
  return { kind: 'write', answer, glyphs: listGlyphs(answer) };
}

function compileTileAnswer(node: OutlineNode, hint: string, context: SentenceContext): Activity {
  const puzzle = compileTiles(node, context);
  const tokens = puzzle.tiles.flat();
  const distractorIds = tokens.flatMap(token => token.itemId ?? []);
  const itemIds = [...new Set([...puzzle.sentence.itemIds, ...distractorIds])];
  checkAnswerTaught(node, { itemIds, tokens }, context.taughtIds);
  const alternatives = listChildren(node, 'also').map(child => {
    const resolvedTokens = resolveSentence(child, child.fields[0], context.city.vocabulary);
    return renderSentence(child.source, resolvedTokens, puzzle.sentence.en, context);
  });
  return { kind: 'tiles', puzzle, alternatives, hint };
}

export function compileActivity(node: OutlineNode, context: ConversationContext): Activity {
  const hint = readDisplayText(findChild(node, 'hint'), context.taughtIds);
  const playerContext = { ...context, voice: PLAYER_VOICE };
  switch (node.keyword) {
    case 'lesson':
      return { kind: 'lesson', lessonId: compileLesson(node, context).id };
    case 'receive':
      return {
        kind: 'receive',
        keepsake: parseOption(node, 'keepsake', node.fields[0], KEEPSAKES),
      };
    case 'write':
      return compileWriting(node, playerContext);
    case 'tiles':
      return compileTileAnswer(node, hint, playerContext);
    default:
      return { kind: 'set-piece', round: ROUND_COMPILERS[node.keyword](node, context), hint };
  }
}
