/** A grammar point: its pattern, steps, table and examples. A new one is revealed step by step. */
import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Incremental } from '../../components/Incremental';
import { ExampleRow } from '../../components/japanese/ExampleRow';
import { NumberedStep } from '../../components/NumberedStep';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { getExample, getItem } from '../../data/items';
import type { GrammarItem, Sentence } from '../../data/types';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { useTranslation } from '../../i18n/useTranslation';
import { ConjugationRows } from './components/ConjugationRows';

type GrammarCardScreenProps = StaticScreenProps<{
  itemId: string;
  /** The line that has just introduced the point. Absent when the card is reopened. */
  firstSentence?: Sentence;
}>;

function getGrammarItem(itemId: string): GrammarItem {
  const item = getItem(itemId);
  if (item.kind !== 'grammar') {
    throw new TypeError(`GrammarCard: itemId "${itemId}" has kind "${item.kind}", not "grammar"`);
  }
  return item;
}

export function GrammarCardScreen({ route }: GrammarCardScreenProps): ReactElement {
  const { itemId, firstSentence } = route.params;
  const isNew = firstSentence !== undefined;
  const { t } = useTranslation('japanese');
  const goBack = useGoBack();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { pattern, jp, romaji, meanings, jlptLevel, steps, conjugation, exampleIds } =
    getGrammarItem(itemId);
  // The table and the examples are one more part after the last step.
  const [visiblePartCount, setVisiblePartCount] = useState(isNew ? 1 : steps.length + 1);
  const isComplete = visiblePartCount > steps.length;
  useDoubleTapGuard(visiblePartCount);

  function scrollToRevealedPart({ nativeEvent }: LayoutChangeEvent): void {
    if (isNew && visiblePartCount > 1) {
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
    }
  }

  const footer = isComplete ? (
    <Button label={t('grammarCard.finish')} onPress={goBack} />
  ) : (
    <Button
      label={t(
        visiblePartCount < steps.length ? 'grammarCard.nextStep' : 'grammarCard.showExamples',
      )}
      onPress={() => setVisiblePartCount(visiblePartCount + 1)}
    />
  );

  return (
    <Screen
      layout="fixed"
      header={
        <TopBar
          title={t('grammarCard.title')}
          leading={isNew ? 'close' : 'back'}
          trailing={<Badge label={jlptLevel} />}
        />
      }
      footer={isNew && footer}
    >
      <ScrollView ref={scrollRef} contentContainerClassName="gap-4 px-5 pb-5 pt-2">
        <Card className="items-center gap-2">
          {isNew && <Badge label={t('grammarCard.new')} tone="reward" />}
          <Typography variant="headline" className="text-center">
            {pattern}
          </Typography>
          <Typography color="muted" className="text-center">
            {`${jp} (${romaji}): ${meanings.join('; ')}`}
          </Typography>
        </Card>
        {isNew && <ExampleRow sentence={firstSentence} highlightedItemId={itemId} />}
        {steps.slice(0, visiblePartCount).map((step, index) => (
          <View
            key={index}
            onLayout={index === visiblePartCount - 1 ? scrollToRevealedPart : undefined}
          >
            <NumberedStep number={index + 1} text={step} />
          </View>
        ))}
        {isComplete && (
          <View className="gap-4" onLayout={scrollToRevealedPart}>
            {conjugation && (
              <Section title={t('grammarCard.table')}>
                <ConjugationRows table={conjugation} />
              </Section>
            )}
            <Section title={t('grammarCard.examples')}>
              <Incremental initialCount={conjugation ? 0 : 1} batchSize={1}>
                {exampleIds.map(exampleId => (
                  <ExampleRow
                    key={exampleId}
                    sentence={getExample(exampleId)}
                    highlightedItemId={itemId}
                  />
                ))}
              </Incremental>
            </Section>
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}
