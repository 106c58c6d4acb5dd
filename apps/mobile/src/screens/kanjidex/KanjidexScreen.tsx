/** The Kanjidex tab: every kanji of the story by city, greyed and locked until it is collected. */
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GlyphCell } from '../../components/glyph/GlyphCell';
import { GlyphGrid } from '../../components/glyph/GlyphGrid';
import { Icon } from '../../components/Icon';
import { Meter } from '../../components/Meter';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { getGlyphItemId } from '../../data/itemIds';
import { getItem } from '../../data/items';
import { listCities } from '../../data/story';
import { listCityGlyphItems } from '../../game/writing/sets';
import { useSaveSelector } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { createLazy } from '../../lib/lazy';
import { isCollected } from '../../store/collection';

const listCitySections = createLazy(() =>
  listCities()
    .map(city => ({
      title: city.name,
      cells: listCityGlyphItems(city.id)
        .filter(item => item.kind === 'kanji')
        .map(item => item.jp),
    }))
    .filter(({ cells }) => cells.length > 0),
);

function useCollectedCount(glyphs: readonly string[]): number {
  return useSaveSelector(
    save => glyphs.filter(glyph => isCollected(save, getGlyphItemId('kanji', glyph))).length,
  );
}

function CollectedCount({ glyphs }: { glyphs: string[] }): ReactElement {
  const { t } = useTranslation('kanjidex');
  const collectedCount = useCollectedCount(glyphs);
  return (
    <Typography variant="note" color="muted">
      {t('collectedCount', { collected: collectedCount, total: glyphs.length })}
    </Typography>
  );
}

function KanjidexCell({ glyph }: { glyph: string }): ReactElement {
  const { t } = useTranslation('kanjidex');
  const { id, meanings } = getItem(getGlyphItemId('kanji', glyph));
  return useSaveSelector(save => isCollected(save, id)) ? (
    <GlyphCell glyph={glyph} description={meanings.join(', ')} caption={meanings[0]} />
  ) : (
    <GlyphCell glyph={glyph} description={t('notCollected')} isGreyed>
      <Icon source={Lock} size="small" color="outline" />
    </GlyphCell>
  );
}

export function KanjidexScreen(): ReactElement {
  const { t } = useTranslation(['kanjidex', 'common']);
  const sections = listCitySections();
  const glyphs = sections.flatMap(section => section.cells);
  const collectedCount = useCollectedCount(glyphs);
  const total = (
    <View className="pr-2">
      <CollectedCount glyphs={glyphs} />
    </View>
  );
  return (
    <Screen layout="fixed" header={<TopBar title={t('common:tabs.kanjidex')} trailing={total} />}>
      <View className="gap-2 px-5 pb-2">
        <Meter fraction={collectedCount / glyphs.length} label={t('progress')} />
        {collectedCount === 0 && (
          <Typography variant="note" color="muted">
            {t('empty', { city: sections[0].title })}
          </Typography>
        )}
      </View>
      <GlyphGrid sections={sections} Cell={KanjidexCell} SectionDetail={CollectedCount} />
    </Screen>
  );
}
