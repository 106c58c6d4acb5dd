/** A set piece's stage, above a sheet with the spoken line, the controls and each attempt's result. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Deferred } from '../../../components/Deferred';
import { ExampleRow } from '../../../components/japanese/ExampleRow';
import { useEnglishText } from '../../../components/japanese/useEnglishText';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useTranslation } from '../../../i18n/useTranslation';
import { AdvanceButton } from '../components/AdvanceButton';
import { DialogueFrame } from '../components/DialogueFrame';
import { Note } from '../components/Note';
import { Panel } from '../components/Panel';
import { Speech } from '../components/Speech';
import { Canvas } from './canvas/Canvas';
import type { RoundController } from './useRound';

interface SetPieceLayoutProps {
  controller: RoundController<unknown>;
  /** Used when the line has no prompt of its own. */
  defaultPrompt: string;
  /** Describes what the stage shows, once the outcome is no longer pending. */
  outcomeText: string;
  /** Shown at the bottom of the sheet while the player is choosing. */
  controls?: ReactNode;
  /** Choices that would hide the line if they were pinned like `controls`. They scroll with it. */
  cards?: ReactNode;
  onRetry?(): void;
  /** The contents of the canvas. */
  children: ReactNode;
}

export function SetPieceLayout({
  controller: { flow, hint, attempt, outcome, clearAttempt },
  defaultPrompt,
  outcomeText,
  controls,
  cards,
  onRetry,
  children,
}: SetPieceLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { line, answers } = flow.state;
  const prompt = useEnglishText({ en: line.prompt ?? defaultPrompt });
  const hasVerdict = attempt?.phase === 'verdict';
  useDoubleTapGuard(Boolean(attempt));

  function retryRound(): void {
    clearAttempt();
    onRetry?.();
  }

  const verdictButton =
    outcome === 'correct' ? (
      <AdvanceButton flow={flow} />
    ) : (
      <>
        <Note kind="hint" text={hint} />
        <Button label={t('retry')} onPress={retryRound} />
      </>
    );
  return (
    <DialogueFrame state={flow.state} stage={<Canvas>{children}</Canvas>}>
      <Panel
        footer={attempt ? hasVerdict && verdictButton : controls}
        scrollKey={Number(Boolean(attempt))}
      >
        {attempt && (
          <View testID="attempt" className="gap-2">
            {attempt.sentence && <ExampleRow sentence={attempt.sentence} />}
            {outcome !== 'pending' && <Note kind={outcome} text={outcomeText} />}
          </View>
        )}
        <Speech flow={flow} heading={prompt} />
        {!attempt && answers.length > 0 && <Note kind="hint" text={hint} />}
        {!attempt && cards ? (
          <View className="mt-auto">
            <Deferred phase="mount">{cards}</Deferred>
          </View>
        ) : null}
      </Panel>
    </DialogueFrame>
  );
}
