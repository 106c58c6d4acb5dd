import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  JapaneseSentence,
  type JapaneseSentenceProps,
} from '../../src/components/japanese/JapaneseSentence';
import { WordTooltip } from '../../src/components/japanese/WordTooltip';
import { getExample, getItem } from '../../src/data/items';
import type { Token } from '../../src/data/types';
import { getTokenText } from '../../src/game/dialogue/spelling';
import { isCollected } from '../../src/store/collection';
import { updateProfile } from '../../src/store/profile';
import type { SaveStore } from '../../src/store/save/SaveStore';
import {
  finishConversation,
  getConversationPosition,
  isConversationFinished,
  saveConversationPosition,
} from '../../src/store/story';
import { pressButton } from '../support/controls';
import { createTestSave } from '../support/testSave';
import { buildToken } from './fixtures';
import { renderInStack } from './renderInStack';
import {
  CHOICE_LINE,
  FIRST_LINE,
  GRAMMAR_LINE,
  KEEPSAKE_LINE,
  LAST_LINE,
  LESSON_LINE,
  LISTENING_LINE,
  TILE_LINE,
  WRITE_LINE,
  type StoryLine,
} from './storyLines';

const WITH_HIDDEN = { includeHiddenElements: true };

describe('JapaneseSentence', () => {
  function renderTokens(
    tokens: Token[],
    props: Partial<JapaneseSentenceProps> = {},
    save = createTestSave().save,
  ) {
    renderInStack(save, <JapaneseSentence sentence={{ tokens, isSpaced: false }} {...props} />);
    return screen.getByTestId('japanese-sentence');
  }

  test.each([
    ['飼い犬', 'かいいぬ', ['か 飼', 'いぬ 犬']],
    ['食べ物', 'たべもの', ['た 食', 'もの 物']],
    ['今日', 'きょう', ['きょう 今日']],
    ['大人', 'おとな', ['おとな 大人']],
    ['神戸', 'こうべ', ['こうべ 神戸']],
  ])('%s (%s) has the furigana %j', (spelling, reading, expected) => {
    renderTokens([buildToken(spelling, reading)]);
    const columns = screen.getAllByTestId('ruby').map(ruby =>
      within(ruby)
        .getAllByText(/./, WITH_HIDDEN)
        .map(text => text.props.children)
        .join(' '),
    );
    expect(columns).toEqual(expected);
  });

  test('a group reading is centred over its word', () => {
    renderTokens([buildToken('今日', 'きょう')]);
    expect(screen.getByTestId('ruby')).toHaveStyle({ alignItems: 'center' });
  });

  test('Hard drops furigana and keeps romaji for untaught kana', () => {
    const { save } = createTestSave();
    updateProfile(save, { difficulty: 'hard' });
    expect(renderTokens([buildToken('犬', 'いぬ')], {}, save)).toHaveTextContent('犬inu');
  });

  test('a question shows neither furigana nor romaji', () => {
    expect(renderTokens([buildToken('犬', 'いぬ')], { aids: 'none' })).toHaveTextContent('犬');
  });

  test('a gap hides its token and its romaji', () => {
    const sentence = renderTokens([buildToken('ねこ'), buildToken('です')], {
      gap: { tokenIndex: 1 },
    });
    expect(sentence).toHaveTextContent('ねこneko');
  });

  test("the player's name replaces its token", () => {
    expect(
      renderTokens([buildToken('あ', 'あ', { kind: 'player-name', romaji: '' })]),
    ).toHaveTextContent('Robin');
  });
});

test('the tooltip of a conjugated word names its forms in order', () => {
  const token = buildToken('読めます', 'よめます', {
    gloss: 'to read',
    forms: ['potential', 'polite'],
  });
  renderInStack(createTestSave().save, <WordTooltip token={token} onClose={jest.fn()} />);
  expect(screen.getByText('This form: “can”, polite')).toBeOnTheScreen();
});

test.each([
  ['Play the dictionary form', getItem('word:食べる').audio],
  ['Play the whole sentence', FIRST_LINE.line.audio],
])('"%s" in the tooltip of a conjugated word plays that clip', (name, expectedPath) => {
  const token = buildToken('食べます', 'たべます', { itemId: 'word:食べる', forms: ['polite'] });
  const { playedPaths } = renderInStack(
    createTestSave().save,
    <WordTooltip token={token} sentenceAudio={FIRST_LINE.line.audio} onClose={jest.fn()} />,
  );
  pressButton(name);
  expect(playedPaths).toEqual([expectedPath]);
});

test('a reopened Grammar Card shows its table and examples at once', () => {
  const { id, conjugation, exampleIds } = getItem(GRAMMAR_LINE.value);
  renderInStack(createTestSave().save).openRoute('GrammarCard', { itemId: id });
  for (const { en } of [...(conjugation?.rows ?? []), ...exampleIds.map(getExample)]) {
    expect(screen.getAllByText(en)[0]).toBeOnTheScreen();
  }
  expect(screen.getAllByRole('button', { name: 'Play sound' })).toHaveLength(3);
});

describe('Dialogue', () => {
  function openLine(
    { conversationId, lineIndex }: StoryLine,
    prepareSave?: (save: SaveStore) => void,
  ) {
    const { save } = createTestSave();
    saveConversationPosition(save, conversationId, lineIndex);
    prepareSave?.(save);
    const stack = renderInStack(save);
    stack.openRoute('Dialogue', { conversationId });
    return { save, ...stack };
  }

  test('each line is voiced once, as it appears', () => {
    const { playedPaths } = openLine(FIRST_LINE);
    pressButton('Next');
    expect(playedPaths).toEqual(FIRST_LINE.lines.slice(0, 2).map(line => line.audio));
  });

  test('advancing saves the position', () => {
    const { save } = openLine(FIRST_LINE);
    pressButton('Next');
    expect(getConversationPosition(save, FIRST_LINE.conversationId)).toBe(1);
  });

  test('a new player is told to tap a word', () => {
    openLine(FIRST_LINE);
    expect(screen.getByText(/^Tap a yellow word/)).toBeOnTheScreen();
  });

  test('Normal shows the English on tap', () => {
    openLine(FIRST_LINE, save => updateProfile(save, { difficulty: 'normal' }));
    expect(screen.queryByText(FIRST_LINE.line.en)).toBeNull();
    pressButton('Show English');
    expect(screen.getByText(FIRST_LINE.line.en)).toBeOnTheScreen();
  });

  test('the transcript shows an earlier line', () => {
    openLine(FIRST_LINE);
    pressButton('Next');
    pressButton('Earlier lines');
    expect(
      within(screen.getByTestId('transcript')).getByText(FIRST_LINE.line.en),
    ).toBeOnTheScreen();
  });

  test('a replay writes nothing to the save', () => {
    let revision = 0;
    const { save } = openLine(FIRST_LINE, preparedSave => {
      finishConversation(preparedSave, FIRST_LINE.conversationId);
      revision = preparedSave.getMeta().revision;
    });
    pressButton('Next');
    expect(save.getMeta().revision).toBe(revision);
  });

  test('opening a tooltip collects nothing', () => {
    const { save } = openLine(FIRST_LINE);
    pressButton(getTokenText(FIRST_LINE.value));
    expect(screen.getByRole('button', { name: 'Collect' })).toBeOnTheScreen();
    expect(save.getTable('items').size).toBe(0);
  });

  test('new grammar opens its card and is collected', () => {
    const { save, getRouteName } = openLine(GRAMMAR_LINE);
    expect(getRouteName()).toBe('GrammarCard');
    expect(isCollected(save, GRAMMAR_LINE.value)).toBe(true);
  });

  test('a line with new grammar is voiced when its card closes', () => {
    const { playedPaths } = openLine(GRAMMAR_LINE);
    expect(playedPaths).toEqual([]);
    pressButton('Close');
    expect(playedPaths).toEqual([GRAMMAR_LINE.line.audio]);
  });

  test('a lesson closed unfinished is offered again', () => {
    openLine(LESSON_LINE);
    pressButton(/^Learn/);
    pressButton('Close lesson');
    expect(screen.getByRole('button', { name: /^Learn/ })).toBeOnTheScreen();
  });

  test('a finished lesson moves the conversation on', () => {
    openLine(LESSON_LINE);
    pressButton(/^Learn/);
    pressButton('Finish lesson');
    pressButton('Close lesson');
    expect(screen.getByTestId(`line-${LESSON_LINE.lineIndex + 1}-line`)).toBeOnTheScreen();
  });

  test('a keepsake is shown after its line', () => {
    openLine(KEEPSAKE_LINE);
    pressButton('Next');
    expect(screen.getByText('Yours to keep')).toBeOnTheScreen();
  });

  test('a line shows neither its choices nor the lines after it', () => {
    openLine(CHOICE_LINE);
    expect(screen.getAllByTestId('japanese-sentence')).toHaveLength(1);
  });

  test("the player's Japanese answer is voiced", () => {
    const { correctChoice } = CHOICE_LINE.value;
    const { playedPaths } = openLine(CHOICE_LINE);
    pressButton('Answer');
    pressButton(correctChoice.text);
    expect(playedPaths).toContain(correctChoice.sentence?.audio);
  });

  test('a listening line shows its text, but not its English, when the voice is muted', () => {
    openLine(LISTENING_LINE, save => updateProfile(save, { voiceVolume: 0 }));
    expect(screen.getByTestId('japanese-sentence')).toBeOnTheScreen();
    expect(screen.queryByText(LISTENING_LINE.line.en)).toBeNull();
  });

  test('a placed tile goes back to the bank when tapped', () => {
    openLine(TILE_LINE);
    pressButton('Answer');
    fireEvent.press(screen.getByTestId('tile-0'));
    fireEvent.press(screen.getByTestId('placed-tile-0'));
    expect(screen.getByTestId('tile-0')).toBeEnabled();
  });

  test('a written answer cannot be submitted before it is written', () => {
    openLine(WRITE_LINE);
    pressButton('Answer');
    expect(screen.getByTestId('paper-area')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  test('the summary collects one word at a time', () => {
    const { save } = openLine(LAST_LINE);
    pressButton('Next');
    fireEvent.press(screen.getAllByRole('button', { name: 'Collect' })[0]);
    expect(save.getTable('items').size).toBe(1);
  });

  test('"Collect all" collects every word of the summary', () => {
    const { save } = openLine(LAST_LINE);
    pressButton('Next');
    const wordCount = screen.getAllByRole('button', { name: 'Collect' }).length;
    pressButton('Collect all');
    expect(save.getTable('items').size).toBe(wordCount);
  });

  test.each(['Done', 'Collect all', 'Leave the conversation'])(
    '"%s" on the summary finishes the conversation',
    name => {
      const { save, getRouteName } = openLine(LAST_LINE);
      pressButton('Next');
      pressButton(name);
      expect(isConversationFinished(save, LAST_LINE.conversationId)).toBe(true);
      expect(getRouteName()).toBe('Start');
    },
  );
});
