/** Teaches a missed item again: the two answers side by side, its line, and its stroke order. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExampleRow } from '../../../components/japanese/ExampleRow';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { StrokeOrderPlayer } from '../../../components/writing/StrokeOrderPlayer';
import { getExample, isGlyphItem } from '../../../data/items';
import type { Item } from '../../../data/types';
import type { Question, QuestionResponse } from '../../../game/questions/types';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTeachingLine } from '../useTeachingLine';
import { AnswerComparison } from './AnswerComparison';
import { TeachingLine } from './TeachingLine';

const PAPER_SIZE = 180;

interface MissExplanationProps {
  question: Question;
  response: QuestionResponse;
}

function Reminder({ item }: { item: Item }): ReactElement {
  const teachingLine = useTeachingLine(item);
  const { t } = useTranslation('review');
  const line = teachingLine && <TeachingLine line={teachingLine} itemId={item.id} />;
  if (isGlyphItem(item)) {
    return (
      <>
        <Section title={t('miss.strokeOrder')}>
          <StrokeOrderPlayer glyph={item.jp} paperSize={PAPER_SIZE} />
        </Section>
        <Section title={t('miss.mnemonic')}>
          <Typography>{item.mnemonic}</Typography>
        </Section>
        {line}
      </>
    );
  }
  return (
    line ?? (
      <Section title={t('miss.example')}>
        <ExampleRow sentence={getExample(item.exampleIds[0])} highlightedItemId={item.id} />
      </Section>
    )
  );
}

export function MissExplanation({ question, response }: MissExplanationProps): ReactElement {
  return (
    <View className="gap-2">
      <AnswerComparison question={question} response={response} />
      <Reminder item={question.item} />
    </View>
  );
}
