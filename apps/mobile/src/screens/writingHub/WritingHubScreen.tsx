/** The Writing hub: every character that can be written, the practice sets, and where to go on. */
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { ChartTabs } from './components/ChartTabs';
import { ContinueButton } from './components/ContinueButton';

export function WritingHubScreen(): ReactElement {
  const { t } = useTranslation(['writingHub', 'strokeRules']);
  const navigation = useStackNavigation();
  const searchButton = (
    <Deferred>
      <IconButton
        icon={Search}
        label={t('search.label')}
        onPress={() => navigation.navigate('GlyphSearch')}
      />
    </Deferred>
  );
  const footer = (
    <View className="min-h-control">
      <Deferred>
        <ContinueButton />
      </Deferred>
    </View>
  );
  return (
    <Screen
      layout="fixed"
      header={<TopBar leading="back" title={t('title')} trailing={searchButton} />}
      footer={footer}
    >
      <View className="min-h-target flex-row gap-2 px-5">
        <Deferred>
          <Button
            isSmall
            variant="secondary"
            icon={ListOrdered}
            label={t('strokeRules:title')}
            className="shrink grow"
            onPress={() => navigation.navigate('StrokeRules')}
          />
          <Button
            isSmall
            variant="secondary"
            icon={BookOpenText}
            label={t('notebook.title')}
            className="shrink grow"
            onPress={() => navigation.navigate('Notebook')}
          />
        </Deferred>
      </View>
      <ChartTabs />
    </Screen>
  );
}
