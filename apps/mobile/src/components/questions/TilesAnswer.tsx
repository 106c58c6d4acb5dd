/** The tile board of a question, with its Check button. */
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { QuestionResponse, TilesBody } from '../../game/questions/types';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../Button';
import { TileBoard } from '../japanese/TileBoard';

interface TilesAnswerProps {
  question: TilesBody;
  /** Marks the answer and locks the tiles. */
  result?: 'correct' | 'wrong';
  onRespond(response: QuestionResponse): void;
}

export function TilesAnswer({ question, result, onRespond }: TilesAnswerProps): ReactElement {
  const { t } = useTranslation();
  const [order, setOrder] = useState<number[]>([]);
  return (
    <View className="gap-3">
      <TileBoard puzzle={question.puzzle} order={order} result={result} onChange={setOrder} />
      {!result && (
        <Button
          label={t('check')}
          disabled={order.length === 0}
          onPress={() => onRespond({ format: 'tiles', order })}
        />
      )}
    </View>
  );
}
