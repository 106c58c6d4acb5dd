/** An answer built from word tiles. A wrong order stays on the board, to be corrected. */
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { TileBoard } from '../../../components/japanese/TileBoard';
import { isSolved } from '../../../game/dialogue/flow';
import { getBuiltSentence, isAcceptedOrder, type TileActivity } from '../../../game/dialogue/tiles';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useTranslation } from '../../../i18n/useTranslation';
import { AdvanceButton } from '../components/AdvanceButton';
import { Panel } from '../components/Panel';
import { Speech } from '../components/Speech';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { QuestionLayout } from './QuestionLayout';

interface TileQuestionProps {
  flow: ConversationFlow;
  activity: TileActivity;
}

export function TileQuestion({ flow, activity }: TileQuestionProps): ReactElement {
  const { puzzle, hint } = activity;
  const { t } = useTranslation(['dialogue', 'common']);
  const [order, setOrder] = useState<number[]>([]);
  const [result, setResult] = useState<'correct' | 'wrong'>();
  useDoubleTapGuard(result);

  function checkOrder(): void {
    const isCorrect = isAcceptedOrder(puzzle, order);
    setResult(isCorrect ? 'correct' : 'wrong');
    flow.submitAnswer(
      isCorrect ? { isCorrect, sentence: getBuiltSentence(activity, order) } : { isCorrect, hint },
    );
  }

  const footer =
    result === 'wrong' ? (
      <Button label={t('common:retry')} onPress={() => setResult(undefined)} />
    ) : (
      <Button label={t('common:check')} disabled={order.length === 0} onPress={checkOrder} />
    );
  return (
    <Panel footer={isSolved(flow.state) ? <AdvanceButton flow={flow} /> : footer}>
      <Speech flow={flow} />
      <QuestionLayout
        flow={flow}
        defaultPrompt={t('prompts.tiles', { english: puzzle.sentence.en })}
      >
        <TileBoard puzzle={puzzle} order={order} result={result} onChange={setOrder} />
      </QuestionLayout>
    </Panel>
  );
}
