/** The detail of one kana or kanji, whether or not the story teaches it. It collects nothing. */
import type { StaticScreenProps } from '@react-navigation/native';
import Brush from 'lucide-react-native/icons/brush';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Mnemonic } from '../../components/glyph/Mnemonic';
import { ReadingSection } from '../../components/glyph/ReadingSection';
import { WordRow } from '../../components/glyph/WordRow';
import { Incremental } from '../../components/Incremental';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { StrokeOrderPlayer } from '../../components/writing/StrokeOrderPlayer';
import { getGlyph } from '../../data/glyphs';
import { findGlyphItem } from '../../data/items';
import { findKanjiReference } from '../../data/kanjiReference';
import { listKanjiWords } from '../../game/lesson/material';
import { getGlyphScript } from '../../game/writing/charts';
import { createKanaSample, createWordSample } from '../../game/writing/sampleWords';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { ComponentSection } from './components/ComponentSection';
import { GlyphHeader } from './components/GlyphHeader';
import { LookAlikeSection } from './components/LookAlikeSection';
import { ProgressSection } from './components/ProgressSection';

const PAPER_SIZES = { compact: 176, regular: 240 };

export function GlyphScreen({ route }: StaticScreenProps<{ glyph: string }>): ReactElement {
  const { t } = useTranslation(['glyph', 'writingHub']);
  const navigation = useStackNavigation();
  const paperSize = PAPER_SIZES[useIsCompact() ? 'compact' : 'regular'];
  const { glyph } = route.params;
  const { printedFormNote } = getGlyph(glyph);
  const item = findGlyphItem(glyph);
  const kanji = item?.kind === 'kanji' ? item : findKanjiReference(glyph);
  return (
    <Screen
      header={<TopBar leading="back" title={t(`writingHub:tabs.${getGlyphScript(glyph)}`)} />}
      footer={
        <Button
          label={t('practice')}
          icon={Brush}
          onPress={() => navigation.navigate('Practice', { glyphs: [glyph] })}
        />
      }
    >
      <GlyphHeader glyph={glyph} />
      <StrokeOrderPlayer glyph={glyph} paperSize={paperSize} />
      <Incremental initialCount={0} batchSize={2}>
        {printedFormNote !== null && <Typography color="muted">{printedFormNote}</Typography>}
        {item && <Mnemonic text={item.mnemonic} />}
        {kanji && <ReadingSection onReadings={kanji.onReadings} kunReadings={kanji.kunReadings} />}
        <ComponentSection glyph={glyph} />
        {item?.kind === 'kana' && (
          <Section title={t('exampleWord')}>
            <WordRow word={createKanaSample(item)} />
          </Section>
        )}
        {item?.kind === 'kanji' && (
          <Section title={t('storyWords')}>
            <Incremental initialCount={3}>
              {listKanjiWords(item).map(word => (
                <WordRow key={word.id} word={createWordSample(word)} />
              ))}
            </Incremental>
          </Section>
        )}
        <LookAlikeSection glyph={glyph} />
        <ProgressSection glyph={glyph} />
        <Typography variant="note" color="muted">
          {t('strokeCredit')} {kanji && t('kanjiCredit')}
        </Typography>
      </Incremental>
    </Screen>
  );
}
