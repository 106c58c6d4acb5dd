/** The step on screen. It can lag the save, so that a completed step keeps showing its result. */
import { useCallback, useState } from 'react';
import type { Lesson } from '../../data/types';
import type { LessonPosition } from '../../game/lesson/steps';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { completeLessonStep, readLessonPosition, startLessonTest } from '../../store/lesson';

export interface LessonFlow extends LessonPosition {
  lesson: Lesson;
  /** Stores the step as completed, and stays on it. */
  completeStep(): void;
  /** Completes the step, and shows the next one. */
  advanceStep(): void;
  startTest(): void;
}

export interface StepProps {
  flow: LessonFlow;
}

export function useLessonFlow(lesson: Lesson): LessonFlow {
  const save = useSave();
  const { random } = useServices();
  const [position, setPosition] = useState(() => readLessonPosition(save, lesson));

  const completeStep = useCallback(
    () => completeLessonStep(save, lesson, position.step),
    [lesson, position.step, save],
  );

  const advanceStep = useCallback(() => {
    completeStep();
    setPosition(readLessonPosition(save, lesson));
  }, [completeStep, lesson, save]);

  function startTest(): void {
    startLessonTest(save, lesson, random);
    setPosition(readLessonPosition(save, lesson));
  }

  return { ...position, lesson, completeStep, advanceStep, startTest };
}
