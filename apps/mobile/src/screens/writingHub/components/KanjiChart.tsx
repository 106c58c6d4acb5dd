/** The jōyō kanji of one JLPT level or one school grade. */
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { describeKanjiGroup } from '../../../components/glyph/describeKanjiGroup';
import { GlyphGrid } from '../../../components/glyph/GlyphGrid';
import { Incremental } from '../../../components/Incremental';
import { ViewSwitcher } from '../../../components/ViewSwitcher';
import { KANJI_JLPT_LEVELS } from '../../../data/kanjiReference';
import { KANJI_GROUPS, listGroupKanji } from '../../../game/writing/charts';
import { useTranslation } from '../../../i18n/useTranslation';
import { PracticeCell } from './PracticeCell';
import { WrittenCount } from './WrittenCount';

export function KanjiChart(): ReactElement {
  const { t } = useTranslation('writingHub');
  const [selectedGroup, setSelectedGroup] = useState(KANJI_GROUPS[0]);
  const sections = useMemo(
    () => [{ title: describeKanjiGroup(t, selectedGroup), cells: listGroupKanji(selectedGroup) }],
    [selectedGroup, t],
  );
  return (
    <>
      <View role="radiogroup" aria-label={t('kanji.groups')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-1 px-5 pb-1 pt-3"
        >
          <Incremental initialCount={KANJI_JLPT_LEVELS.length} batchSize={KANJI_GROUPS.length}>
            {KANJI_GROUPS.map(group => (
              <Chip
                key={group}
                label={typeof group === 'string' ? group : describeKanjiGroup(t, group)}
                isSelected={group === selectedGroup}
                onPress={() => setSelectedGroup(group)}
              />
            ))}
          </Incremental>
        </ScrollView>
      </View>
      <ViewSwitcher>
        <GlyphGrid
          key={selectedGroup}
          sections={sections}
          Cell={PracticeCell}
          SectionDetail={WrittenCount}
        />
      </ViewSwitcher>
    </>
  );
}
