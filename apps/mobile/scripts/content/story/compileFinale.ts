/** Compiles what follows the quests: the Grand Master, Fumi's letter and the ending. */
import type { Boss, Ending, Letter } from '../../../src/data/types';
import { classifyKana } from '../../kana/classifyKana';
import { getCharacterVoice } from '../../voice/voices';
import { formatItemIds } from '../checks/taughtChecks';
import type { CityContext, TaughtIds } from '../context';
import { listRequiredEntries } from '../lexicon/vocabulary';
import { findChild, listChildren } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { listGlyphs } from '../sentences/renderSentence';
import { parseWrittenForm } from '../sentences/splitSentence';
import { compileAnswer } from './compileChoices';
import { compileCutscene } from './compileConversation';
import { lookUpPerson, type StoryContext } from './storyContext';

const NORMAL_TIME_PER_QUESTION_SEC = 12;
const FUMI_VOICE = getCharacterVoice('older-woman', 'fumi');

/** The pool is every required item of the city, except the kana that have no sound. */
function compileItemPool({ lexicon }: CityContext, gateIds: TaughtIds): string[] {
  for (const { id, node } of listRequiredEntries(lexicon)) {
    if (!gateIds.has(id)) {
      const advice = id.startsWith('word:') ? ' Use it in one, or mark it "optional".' : '';
      reportError(
        node,
        `The boss can ask ${formatItemIds([id])}, but no required quest teaches it.${advice}`,
      );
    }
  }
  const kana = lexicon.kana.filter(
    ({ glyph }) => !['small', 'long-vowel'].includes(classifyKana(glyph).variant),
  );
  return listRequiredEntries({ ...lexicon, kana }).map(entry => entry.id);
}

export function compileBoss(node: OutlineNode, gateIds: TaughtIds, story: StoryContext): Boss {
  const { cityId } = story.city;
  const master = lookUpPerson(node, node.fields[0], story)?.character;
  const sealNode = findChild(node, 'seal') ?? node;
  const seal = parseWrittenForm(sealNode, sealNode.fields[0]);
  const challengeNode = findChild(node, 'challenge');
  const challenge = challengeNode && compileCutscene(challengeNode, gateIds, story);
  const duelIds = challenge?.taughtIds ?? gateIds;

  function compileRemarks(keyword: string): string[] {
    return listChildren(node, keyword).flatMap(child => {
      const { lines } = compileCutscene(child, duelIds, story);
      const newItemIds = lines.flatMap(line => line.newItemIds);
      if (newItemIds.length > 0) {
        reportError(child, `A remark in the duel cannot introduce ${formatItemIds(newItemIds)}.`);
      }
      return lines.map(line => line.id);
    });
  }

  const victoryNode = findChild(node, 'victory');
  return {
    id: `${cityId}.boss`,
    cityId,
    name: master?.name ?? '',
    characterId: master?.id ?? '',
    itemPool: compileItemPool(story.city, gateIds),
    timePerQuestionSec: NORMAL_TIME_PER_QUESTION_SEC,
    seal: { glyph: seal.spelling, reading: seal.reading, meaning: sealNode.fields[1] },
    challengeConversationId: challenge?.id ?? '',
    victoryConversationId: victoryNode ? compileCutscene(victoryNode, duelIds, story).id : '',
    remarkLineIds: {
      correct: compileRemarks('on-correct'),
      wrong: compileRemarks('on-wrong'),
      defeat: compileRemarks('on-defeat'),
    },
  };
}

export function compileEnding(
  node: OutlineNode,
  taughtIds: TaughtIds,
  story: StoryContext,
): Ending {
  const { city } = story;
  const ceremonyNode = findChild(node, 'ceremony');
  return {
    cityId: city.cityId,
    replies: listChildren(node, 'reply').map(child => {
      const sentence = compileAnswer(child, { city, taughtIds });
      return { sentence, glyphs: listGlyphs(sentence) };
    }),
    ceremonyConversationId: ceremonyNode ? compileCutscene(ceremonyNode, taughtIds, story).id : '',
  };
}

/** The letter is read unaided in `lastCity`, so it may use only what required quests teach. */
export function compileLetter(root: OutlineNode, lastCity: CityContext): Letter {
  const requiredIds = listRequiredEntries(lastCity.lexicon).map(entry => entry.id);
  const taughtIds = new Set([...lastCity.initialTaughtIds, ...requiredIds]);
  const context = { city: lastCity, taughtIds };
  return { sentences: root.children.map(node => compileAnswer(node, context, FUMI_VOICE)) };
}
