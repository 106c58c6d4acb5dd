/** Kana Rush: a kana and four sounds. The next kana follows by itself. */
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { JapaneseLabel } from '../../../components/JapaneseLabel';
import { ChoiceGrid } from '../../../components/questions/ChoiceGrid';
import { drawTurn, type RushTurn } from '../../../game/minigames/kanaRush';
import { isCorrectResponse } from '../../../game/questions/grading';
import type { QuestionResponse } from '../../../game/questions/types';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTimeout } from '../../../hooks/useTimeout';
import type { BoardProps } from './boardProps';

/** A miss stays long enough to read the right sound, which also makes guessing slow. */
const REVEAL_DURATIONS_MS = { correct: 200, wrong: 900 };

export function KanaRushBoard({ pool, context, onAnswer }: BoardProps): ReactElement {
  const isCompact = useIsCompact();
  const [turn, setTurn] = useState(() => drawTurn(pool, context));
  const [response, setResponse] = useState<QuestionResponse | null>(null);
  const answeredTurn = useRef<RushTurn | null>(null);
  const { question } = turn;
  const result = response && (isCorrectResponse(question, response) ? 'correct' : 'wrong');

  function handleResponse(newResponse: QuestionResponse): void {
    // The choices are disabled only by the next render.
    if (answeredTurn.current === turn) {
      return;
    }
    answeredTurn.current = turn;
    setResponse(newResponse);
    onAnswer(isCorrectResponse(question, newResponse));
  }

  function showNextTurn(): void {
    setTurn(drawTurn(pool, context, turn));
    setResponse(null);
  }

  useTimeout(showNextTurn, result && REVEAL_DURATIONS_MS[result]);

  return (
    <View className="flex-1 justify-center gap-4">
      <View className="max-h-content flex-1 items-center justify-center rounded-card border border-paper-line bg-paper">
        <JapaneseLabel
          testID="rush-kana"
          aria-live="polite"
          size={isCompact ? 'giant' : 'poster'}
          allowFontScaling={false}
        >
          {question.item.jp}
        </JapaneseLabel>
      </View>
      <ChoiceGrid question={question} response={response} onRespond={handleResponse} />
    </View>
  );
}
