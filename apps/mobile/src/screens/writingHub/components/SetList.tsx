/** The practice sets other than the kana rows, which start from the charts. */
import Blend from 'lucide-react-native/icons/blend';
import BookMarked from 'lucide-react-native/icons/book-marked';
import MapPin from 'lucide-react-native/icons/map-pin';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Deferred } from '../../../components/Deferred';
import { GlyphText } from '../../../components/glyph/GlyphText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { listCities } from '../../../data/story';
import type { City } from '../../../data/types';
import type { SampleWord } from '../../../game/writing/sampleWords';
import {
  drawWordSet,
  listCityGlyphItems,
  listCollectedWords,
  listExampleWords,
  listWeakestGlyphs,
} from '../../../game/writing/sets';
import { useTable } from '../../../hooks/useSave';
import { useServices } from '../../../hooks/useServices';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { WrittenCount } from './WrittenCount';

function SetSymbol({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-input bg-inset">
      {children}
    </View>
  );
}

function WeakestRow(): ReactElement {
  const { t } = useTranslation('writingHub');
  const navigation = useStackNavigation();
  const glyphs = listWeakestGlyphs(useTable('glyphProgress'), useTable('items'));
  const title = t('sets.weakest');
  const isEmpty = glyphs.length === 0;
  return (
    <Row
      leading={
        <SetSymbol>
          <Icon source={Target} />
        </SetSymbol>
      }
      title={title}
      color={isEmpty ? 'muted' : 'ink'}
      detail={isEmpty ? t('sets.weakestEmpty') : t('glyphCount', { count: glyphs.length })}
      onPress={isEmpty ? undefined : () => navigation.navigate('Practice', { glyphs, title })}
    />
  );
}

interface WordSetRowProps {
  symbol: ReactNode;
  title: string;
  words: SampleWord[];
}

function WordSetRow({ symbol, title, words }: WordSetRowProps): ReactElement {
  const { t } = useTranslation('writingHub');
  const navigation = useStackNavigation();
  const { random } = useServices();
  const isEmpty = words.length === 0;
  const startSet = (): void =>
    navigation.navigate('WordPractice', { words: drawWordSet(words, random) });
  return (
    <Row
      leading={<SetSymbol>{symbol}</SetSymbol>}
      title={title}
      color={isEmpty ? 'muted' : 'ink'}
      detail={isEmpty ? t('sets.wordsEmpty') : t('sets.wordCount', { count: words.length })}
      onPress={isEmpty ? undefined : startSet}
    />
  );
}

function CityRow({ city }: { city: City }): ReactElement | null {
  const navigation = useStackNavigation();
  const glyphs = listCityGlyphItems(city.id).map(item => item.jp);
  if (glyphs.length === 0) {
    return null;
  }
  return (
    <Row
      leading={
        <SetSymbol>
          <Icon source={MapPin} />
        </SetSymbol>
      }
      title={city.name}
      trailing={<WrittenCount glyphs={glyphs} />}
      onPress={() => navigation.navigate('Practice', { glyphs, title: city.name })}
    />
  );
}

function WordSets(): ReactElement {
  const { t } = useTranslation('writingHub');
  const collectedWords = listCollectedWords(useTable('items'));
  return (
    <Section title={t('sets.words')}>
      <WordSetRow
        symbol={<GlyphText glyph="あ" size="small" color="muted" />}
        title={t('sets.hiraganaWords')}
        words={listExampleWords('hiragana')}
      />
      <WordSetRow
        symbol={<GlyphText glyph="ア" size="small" color="muted" />}
        title={t('sets.katakanaWords')}
        words={listExampleWords('katakana')}
      />
      <WordSetRow
        symbol={<Icon source={BookMarked} />}
        title={t('sets.collectedWords')}
        words={collectedWords}
      />
    </Section>
  );
}

export function SetList(): ReactElement {
  const { t } = useTranslation('writingHub');
  const navigation = useStackNavigation();
  return (
    <ScrollView contentContainerClassName="gap-3 px-5 pb-3">
      <View>
        <Row
          leading={
            <SetSymbol>
              <Icon source={Blend} />
            </SetSymbol>
          }
          title={t('lookAlikes')}
          detail={t('sets.lookAlikesDetail')}
          onPress={() => navigation.navigate('LookAlikeSets')}
        />
        {/* Reads the record of every character that has been written. */}
        <Deferred>
          <WeakestRow />
        </Deferred>
      </View>
      <Deferred>
        <WordSets />
        <Section title={t('sets.cities')}>
          {listCities().map(city => (
            <CityRow key={city.id} city={city} />
          ))}
        </Section>
      </Deferred>
    </ScrollView>
  );
}
