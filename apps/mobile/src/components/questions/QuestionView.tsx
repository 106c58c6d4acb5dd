/** Shows any question and takes one response to it. It saves nothing and plays no result sound. */
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { isCorrectResponse } from '../../game/questions/grading';
import type { Question, QuestionResponse } from '../../game/questions/types';
import { useAudio } from '../../hooks/useAudio';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import type { ClipOutcome } from '../../store/audio';
import { Deferred } from '../Deferred';
import { WritingQuestion } from '../writing/WritingQuestion';
import { ChoiceGrid } from './ChoiceGrid';
import { QuestionPrompt } from './QuestionPrompt';
import { TilesAnswer } from './TilesAnswer';
import { TypingAnswer } from './TypingAnswer';

const EXPLANATION_STRIP_HEIGHT = 48;
const MIN_WRITING_HEIGHT = 300;

interface QuestionViewProps {
  /** Give the view a new `key` with each question. */
  question: Question;
  /** Null while the question is open. `{ format: 'none' }` ends it from outside. */
  response: QuestionResponse | null;
  /** Shown under an answered question, and scrolled into view. */
  explanation?: ReactNode;
  /** Shown last, and scrolled with the question. */
  children?: ReactNode;
  /** Called at most once. */
  onRespond(response: QuestionResponse): void;
  /** Called when the first playback of a listening question's clip is over. */
  onClipEnd?(outcome: ClipOutcome): void;
}

function useClipAutoplay(
  clip: string | undefined,
  onClipEnd: QuestionViewProps['onClipEnd'],
): void {
  const audio = useAudio();
  const reportOutcome = useEffectEvent((outcome: ClipOutcome) => onClipEnd?.(outcome));
  useEffect(() => {
    if (clip === undefined) {
      return undefined;
    }
    let isMounted = true;
    audio.playClip(clip).then(outcome => isMounted && reportOutcome(outcome));
    return () => {
      isMounted = false;
      if (audio.state.getState().voice?.path === clip) {
        audio.stopClip();
      }
    };
  }, [audio, clip]);
}

/** The paper fills the view, less a strip where an explanation starts. */
function getWritingHeight(viewport: Size | null, hasExplanation: boolean): number {
  const height = viewport?.height ?? 0;
  return hasExplanation ? Math.max(height - EXPLANATION_STRIP_HEIGHT, MIN_WRITING_HEIGHT) : height;
}

function getTestId(question: Question): string {
  const strokeIndex = question.format === 'writing' ? question.missingStrokeIndex : undefined;
  return ['question', question.type, question.item.id, strokeIndex].join('|');
}

export function QuestionView({
  question,
  response,
  explanation,
  children,
  onRespond,
  onClipEnd,
}: QuestionViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const hasResponded = useRef(false);
  const [viewport, measureViewport] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const isSkipped = response?.format === 'none';
  useClipAutoplay(question.prompt.clip, onClipEnd);

  function respondOnce(newResponse: QuestionResponse): void {
    if (!hasResponded.current && !response) {
      hasResponded.current = true;
      onRespond(newResponse);
    }
  }

  function scrollToExplanation({ nativeEvent }: LayoutChangeEvent): void {
    // Handwriting stays in view, because the player may want to overrule its grade.
    if (question.format !== 'writing') {
      scrollView.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
    }
  }

  function handleLayout(event: LayoutChangeEvent): void {
    measureViewport(event);
    // The verdict takes height from the view, which on a small phone would hide the last choice.
    if (response && !explanation && question.format === 'choice') {
      scrollView.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }

  function renderQuestion(): ReactElement {
    const prompt = (
      <Deferred phase="update">
        <QuestionPrompt question={question} isAnswered={response !== null} />
      </Deferred>
    );
    if (question.format === 'writing') {
      return (
        <View style={{ height: getWritingHeight(viewport, Boolean(explanation)) }}>
          <View className="px-5">{prompt}</View>
          <WritingQuestion
            glyph={question.glyph}
            missingStrokeIndex={question.missingStrokeIndex}
            isRevealed={isSkipped}
            onAnswer={isClean => respondOnce({ format: 'writing', isClean })}
          />
        </View>
      );
    }
    const isCorrect = response !== null && isCorrectResponse(question, response);
    const grade = isCorrect ? 'correct' : 'wrong';
    const result = response ? grade : undefined;
    return (
      <View className="grow px-5 pb-1">
        <View className="grow justify-center pb-3">{prompt}</View>
        {question.format === 'choice' && (
          <ChoiceGrid question={question} response={response} onRespond={respondOnce} />
        )}
        {question.format === 'typing' && !isSkipped && (
          <TypingAnswer question={question} result={result} onRespond={respondOnce} />
        )}
        {question.format === 'tiles' && !isSkipped && (
          <TilesAnswer question={question} result={result} onRespond={respondOnce} />
        )}
      </View>
    );
  }

  // A scroll gesture would compete with the brush.
  const isFixed = question.format === 'writing' && !explanation;
  return (
    <ScrollView
      ref={scrollView}
      testID={getTestId(question)}
      scrollEnabled={!isFixed}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow"
      onLayout={handleLayout}
    >
      {renderQuestion()}
      {explanation ? (
        <Deferred>
          <View testID="explanation" className="px-5 py-3" onLayout={scrollToExplanation}>
            {explanation}
          </View>
        </Deferred>
      ) : null}
      {children}
    </ScrollView>
  );
}
