/** Shows any question and takes one response to it. It saves nothing and plays no result sound. */
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { isCorrectResponse } from '../../game/questions/grading';
import type { Question, QuestionResponse } from '../../game/questions/types';
import { useAudio } from '../../hooks/useAudio';
import type { ClipOutcome } from '../../store/audio';
import { WritingQuestion } from '../writing/WritingQuestion';
import { ChoiceGrid } from './ChoiceGrid';
import { QuestionPrompt } from './QuestionPrompt';
import { TilesAnswer } from './TilesAnswer';
import { TypingAnswer } from './TypingAnswer';

interface QuestionViewProps {
  /** Give the view a new `key` with each question. */
  question: Question;
  /** Null while the question is open. `{ format: 'none' }` ends it from outside. */
  response: QuestionResponse | null;
  /** Shown under an answered question, and scrolled into view. */
  explanation?: ReactNode;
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
    let isMounted = true;
    if (clip !== undefined) {
      audio.playClip(clip).then(outcome => isMounted && reportOutcome(outcome));
    }
    return () => {
      isMounted = false;
    };
  }, [audio, clip]);
}

function getTestId(question: Question): string {
  const strokeIndex = question.format === 'writing' ? question.missingStrokeIndex : undefined;
  return ['question', question.type, question.item.id, strokeIndex].join('|');
}

export function QuestionView({
  question,
  response,
  explanation,
  onRespond,
  onClipEnd,
}: QuestionViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const hasResponded = useRef(false);
  const isMotionReduced = useReducedMotion();
  useClipAutoplay(question.prompt.clip, onClipEnd);

  function respondOnce(newResponse: QuestionResponse): void {
    if (!hasResponded.current && !response) {
      hasResponded.current = true;
      onRespond(newResponse);
    }
  }

  function scrollToExplanation({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  function renderQuestion(): ReactElement {
    const prompt = <QuestionPrompt question={question} isAnswered={response !== null} />;
    if (question.format === 'writing') {
      return (
        <View className={explanation ? 'h-[480px]' : 'flex-1'}>
          <View className="px-5">{prompt}</View>
          <WritingQuestion
            glyph={question.glyph}
            missingStrokeIndex={question.missingStrokeIndex}
            isRevealed={response?.format === 'none'}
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
        {question.format === 'typing' && (
          <TypingAnswer question={question} result={result} onRespond={respondOnce} />
        )}
        {question.format === 'tiles' && (
          <TilesAnswer question={question} result={result} onRespond={respondOnce} />
        )}
      </View>
    );
  }

  // The paper fills the view, and a scroll gesture would compete with the brush.
  const isFixed = question.format === 'writing' && !explanation;
  return (
    <ScrollView
      ref={scrollView}
      testID={getTestId(question)}
      scrollEnabled={!isFixed}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName={isFixed ? 'flex-1' : 'grow'}
    >
      {renderQuestion()}
      {explanation ? (
        <View className="px-5 py-3" onLayout={scrollToExplanation}>
          {explanation}
        </View>
      ) : null}
    </ScrollView>
  );
}
