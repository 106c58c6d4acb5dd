/** The answer to a missed question. A character opens its writing practice, and grammar its card. */
import BookOpen from 'lucide-react-native/icons/book-open';
import Brush from 'lucide-react-native/icons/brush';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SolutionRow } from '../../../components/questions/SolutionRow';
import { getSolution } from '../../../game/questions/solution';
import type { Question } from '../../../game/questions/types';
import { useTable } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';

export function MissedRow({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation('boss');
  const navigation = useStackNavigation();
  const { id, kind, jp } = question.item;
  return (
    <View className="flex-row items-center gap-2 border-b border-line py-2">
      <View className="flex-1">
        <SolutionRow solution={getSolution(question, useTable('items'))} />
      </View>
      {(kind === 'kana' || kind === 'kanji') && (
        <IconButton
          icon={Brush}
          label={t('defeat.write', { glyph: jp })}
          variant="filled"
          onPress={() => navigation.navigate('Practice', { glyphs: [jp] })}
        />
      )}
      {kind === 'grammar' && (
        <IconButton
          icon={BookOpen}
          label={t('defeat.openGrammar')}
          variant="filled"
          onPress={() => navigation.navigate('GrammarCard', { itemId: id })}
        />
      )}
    </View>
  );
}
