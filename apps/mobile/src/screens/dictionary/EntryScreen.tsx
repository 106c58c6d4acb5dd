/** One item of the Dictionary. Grammar leads to its card, and a character to practice. */
import type { StaticScreenProps } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brush from 'lucide-react-native/icons/brush';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { ReadingSection } from '../../components/glyph/ReadingSection';
import { WordRow } from '../../components/glyph/WordRow';
import { ExampleRow } from '../../components/japanese/ExampleRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { getExample, getItem } from '../../data/items';
import type { GrammarItem, Item, KanaItem, KanjiItem } from '../../data/types';
import { createKanaSample } from '../../game/writing/sampleWords';
import { useRecord } from '../../hooks/useSave';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { EntryCard } from './components/EntryCard';
import { ReviewState } from './components/ReviewState';

function useEntryTitle(item: Item): string {
  const { t } = useTranslation(['dictionary', 'japanese']);
  if (item.kind === 'word') {
    return t(`japanese:categories.${item.partOfSpeech}`);
  }
  return t(`tags.${item.kind === 'kana' ? item.script : item.kind}`);
}

function EntryActions({ item }: { item: GrammarItem | KanaItem | KanjiItem }): ReactElement {
  const { t } = useTranslation(['dictionary', 'japanese', 'glyph']);
  const navigation = useStackNavigation();
  if (item.kind === 'grammar') {
    return (
      <Button
        icon={BookOpen}
        label={t('japanese:openGrammarCard')}
        onPress={() => navigation.navigate('GrammarCard', { itemId: item.id })}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={t('strokeOrder')}
        className="grow"
        onPress={() => navigation.navigate('Glyph', { glyph: item.jp })}
      />
      <Button
        icon={Brush}
        label={t('glyph:practice')}
        className="grow"
        onPress={() => navigation.navigate('Practice', { glyphs: [item.jp] })}
      />
    </View>
  );
}

export function EntryScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactElement {
  const { t } = useTranslation('dictionary');
  const item = getItem(route.params.itemId);
  const progress = useRecord('items', item.id);
  const title = useEntryTitle(item);
  return (
    <Screen
      header={<TopBar leading="back" title={title} />}
      footer={item.kind !== 'word' && <EntryActions item={item} />}
    >
      <EntryCard item={item} />
      <Deferred>
        {item.kind === 'kanji' && (
          <ReadingSection onReadings={item.onReadings} kunReadings={item.kunReadings} />
        )}
        {(item.kind === 'kana' || item.exampleIds.length > 0) && (
          <Section title={t('examples')}>
            {item.kind === 'kana' && <WordRow word={createKanaSample(item)} />}
            {item.exampleIds.map(exampleId => (
              <ExampleRow
                key={exampleId}
                sentence={getExample(exampleId)}
                highlightedItemId={item.id}
              />
            ))}
          </Section>
        )}
        {progress && <ReviewState progress={progress} />}
      </Deferred>
    </Screen>
  );
}
