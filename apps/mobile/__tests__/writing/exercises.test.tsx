import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WordWriting } from '../../src/components/writing/WordWriting';
import { WritingQuestion } from '../../src/components/writing/WritingQuestion';
import { PracticeScreen } from '../../src/screens/practice/PracticeScreen';
import { findPracticePosition } from '../../src/store/writing';
import { drawStroke, layOutPaper, writeGlyph } from './drawOnCanvas';
import { pickStrokes } from './fixtures';
import { renderExercise } from './renderExercise';

const HIDDEN = { includeHiddenElements: true };

// A finished stroke reaches React in a microtask.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

function pressControl(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
}

async function writeStrokes(glyph: string, strokeIndices: number[]) {
  for (const stroke of pickStrokes(glyph, strokeIndices)) {
    await drawStroke(stroke);
  }
}

describe('Practice', () => {
  function renderPractice(glyphs: string[], params: { title?: string; startIndex?: number } = {}) {
    return renderExercise(<PracticeScreen route={{ params: { glyphs, ...params } }} />);
  }

  test('a new character climbs from watching to writing from memory', async () => {
    const { save } = renderPractice(['い']);
    layOutPaper();
    for (const action of ['Trace it', 'Use the outline', 'From memory']) {
      pressControl(action);
      await writeGlyph('い');
    }
    expect(screen.getByTestId('hanamaru')).toBeOnTheScreen();
    expect(save.getRecord('glyphProgress', 'い')).toMatchObject({ level: 'memory', cleanCount: 3 });
  });

  test('from memory, neither the title nor the paper shows the character', () => {
    renderPractice(['シ', 'ツ'], { title: 'シ and ツ' });
    pressControl('Memory', 'tab');
    layOutPaper();
    expect(screen.queryByText(/シ/)).toBeNull();
    expect(screen.queryByTestId('model-guide', HIDDEN)).toBeNull();
  });

  test('a look-alike is shown beside the model once the brush has been idle', async () => {
    renderPractice(['シ']);
    pressControl('Memory', 'tab');
    await writeGlyph('ツ');
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.getByLabelText('What you wrote: ツ')).toBeOnTheScreen();
  });

  test('the summary of a set offers the characters below three stars again', async () => {
    renderPractice(['一', '二']);
    pressControl('Trace', 'tab');
    await writeGlyph('一');
    pressControl('Next character');
    pressControl('Skip this character');
    pressControl('Polish 1 character');
    expect(screen.getByText('Stroke 1 of 2')).toBeOnTheScreen();
  });

  test('the save remembers where the player left off', () => {
    const glyphs = ['一', '二', '三'];
    const { save } = renderPractice(glyphs, { title: 'Numbers', startIndex: 1 });
    pressControl('Skip this character');
    expect(findPracticePosition(save)).toEqual({ glyphs, title: 'Numbers', startIndex: 2 });
  });

  test('a set with nothing writable says what to do', () => {
    renderPractice(['A']);
    expect(screen.getByText('Nothing to write here')).toBeOnTheScreen();
  });
});

describe('WritingQuestion', () => {
  function renderQuestion(props: { missingStrokeIndex?: number; isRevealed?: boolean } = {}) {
    const onAnswer = jest.fn();
    renderExercise(<WritingQuestion glyph="あ" onAnswer={onAnswer} {...props} />);
    layOutPaper();
    return onAnswer;
  }

  async function submitWrongWriting() {
    await writeStrokes('あ', [0]);
    pressControl('Check');
  }

  test('a first miss is free and gives nothing away', async () => {
    const onAnswer = renderQuestion();
    await submitWrongWriting();
    expect(onAnswer).not.toHaveBeenCalled();
    expect(screen.queryByTestId('model-guide', HIDDEN)).toBeNull();
    expect(screen.queryByText('Hint')).toBeNull();
  });

  test('a clean redraw is a right answer', async () => {
    const onAnswer = renderQuestion();
    await submitWrongWriting();
    await writeGlyph('あ');
    expect(onAnswer.mock.calls).toEqual([[true]]);
  });

  test('a second miss is a wrong answer and shows the model', async () => {
    const onAnswer = renderQuestion();
    await submitWrongWriting();
    await submitWrongWriting();
    expect(onAnswer.mock.calls).toEqual([[false]]);
    expect(screen.getByTestId('model-guide', HIDDEN)).toBeOnTheScreen();
  });

  test.each([
    [[1], [[true]]],
    [[0], []],
    [[0, 1], [[true]]],
    [[0, 2], [[false]]],
  ])('strokes %j for missing stroke 1 report %j', async (strokeIndices, expectedCalls) => {
    const onAnswer = renderQuestion({ missingStrokeIndex: 1 });
    await writeStrokes('あ', strokeIndices);
    expect(onAnswer.mock.calls).toEqual(expectedCalls);
  });

  test.each([undefined, 1])('once revealed it takes no writing (missing stroke %s)', index => {
    renderQuestion({ missingStrokeIndex: index, isRevealed: true });
    expect(screen.queryByTestId('writing-canvas')).toBeNull();
  });
});

describe('WordWriting', () => {
  test('it reports the ink of each blank, and asks for no punctuation', async () => {
    const onComplete = jest.fn();
    renderExercise(<WordWriting text="いい。" level="trace" onComplete={onComplete} />);
    await writeGlyph('い');
    await screen.findByLabelText('Characters written: 1 of 2');
    await writeGlyph('い');
    const written = { glyph: 'い', ink: expect.stringMatching(/.\../) };
    await waitFor(() => expect(onComplete.mock.calls).toEqual([[[written, written]]]));
  });

  test('a character that fails from memory is retried on its outline', async () => {
    renderExercise(
      <WordWriting text="あい" blankIndices={[1]} level="memory" onComplete={jest.fn()} />,
    );
    await writeStrokes('い', [0]);
    pressControl('Check');
    pressControl('Try again');
    expect(screen.getByTestId('model-guide', HIDDEN)).toBeOnTheScreen();
  });
});
