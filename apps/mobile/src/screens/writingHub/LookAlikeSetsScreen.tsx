/** The groups of characters that learners confuse. Each is a practice set. */
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GlyphText } from '../../components/glyph/GlyphText';
import { IncrementalList } from '../../components/IncrementalList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopBar } from '../../components/TopBar';
import { ViewSwitcher } from '../../components/ViewSwitcher';
import { listLookAlikeGroups } from '../../data/lookAlikes';
import { getGlyphScript, GLYPH_SCRIPTS, type GlyphScript } from '../../game/writing/charts';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { WrittenCount } from './components/WrittenCount';

function GroupRow({ glyphs }: { glyphs: string[] }): ReactElement {
  const { t } = useTranslation('writingHub');
  const navigation = useStackNavigation();
  return (
    <Row
      title={
        <View className="flex-row gap-3">
          {glyphs.map(glyph => (
            <GlyphText key={glyph} glyph={glyph} size="large" />
          ))}
        </View>
      }
      trailing={<WrittenCount glyphs={glyphs} />}
      onPress={() => navigation.navigate('Practice', { glyphs, title: t('lookAlikes') })}
    />
  );
}

export function LookAlikeSetsScreen(): ReactElement {
  const { t } = useTranslation('writingHub');
  const [script, setScript] = useState<GlyphScript>('hiragana');
  const groups = listLookAlikeGroups()
    .map(({ members }) => members.map(member => member.character))
    .filter(glyphs => glyphs.some(glyph => getGlyphScript(glyph) === script));
  return (
    <Screen layout="fixed" header={<TopBar leading="back" title={t('lookAlikes')} />}>
      <View className="px-5">
        <SegmentedControl
          options={GLYPH_SCRIPTS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={script}
          onChange={setScript}
        />
      </View>
      <ViewSwitcher>
        <IncrementalList
          key={script}
          data={groups}
          keyExtractor={glyphs => glyphs.join('')}
          renderItem={({ item }) => <GroupRow glyphs={item} />}
          initialCount={3}
          visibleCount={10}
          contentContainerClassName="px-5 pb-5"
        />
      </ViewSwitcher>
    </Screen>
  );
}
