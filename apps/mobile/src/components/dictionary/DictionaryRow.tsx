/** An item in a list. It opens the item's entry. */
import BookOpen from 'lucide-react-native/icons/book-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { isGlyphItem } from '../../data/items';
import type { Item, KanjiItem } from '../../data/types';
import { getDisplayedSpelling } from '../../game/dialogue/spelling';
import { toRomaji } from '../../game/language';
import { listMainReadings } from '../../game/language/kanjiReadings';
import { useTable } from '../../hooks/useSave';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { GlyphText } from '../glyph/GlyphText';
import { Icon } from '../Icon';
import { JapaneseLabel } from '../JapaneseLabel';
import { Row } from '../Row';
import { Typography } from '../Typography';
import { WordPicture } from '../WordPicture';

const PICTURE_SIZE = 34;
const THUMBNAIL_CLASSES = 'h-12 w-12 items-center justify-center rounded-button';

function formatMainReadings(kanji: KanjiItem): string {
  return listMainReadings(kanji).map(toRomaji).join(', ');
}

function Thumbnail({ item }: { item: Item }): ReactElement {
  if (isGlyphItem(item)) {
    return (
      <View className={`${THUMBNAIL_CLASSES} border border-paper-line bg-paper`}>
        <GlyphText glyph={item.jp} />
      </View>
    );
  }
  return (
    <View className={`${THUMBNAIL_CLASSES} bg-inset`}>
      {item.illustration === null ? (
        <Icon source={item.kind === 'grammar' ? BookOpen : MessageSquareText} />
      ) : (
        <WordPicture name={item.illustration} size={PICTURE_SIZE} />
      )}
    </View>
  );
}

/** A kana or kanji is in the thumbnail, so its text starts with its sound or meaning. */
function EntryText({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('dictionary');
  const progress = useTable('items');
  const meaning = item.meanings.join('; ');
  if (isGlyphItem(item)) {
    return (
      <>
        <Typography variant="strong">{meaning}</Typography>
        <Typography variant="note" color="muted">
          {item.kind === 'kana'
            ? t(`tags.${item.script}`)
            : `${t('tags.kanji')} · ${formatMainReadings(item)}`}
        </Typography>
      </>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <JapaneseLabel size="small" className="shrink">
          {item.kind === 'word' ? getDisplayedSpelling(item, progress) : item.jp}
        </JapaneseLabel>
        <Typography variant="note" color="muted" className="shrink">
          {item.romaji}
        </Typography>
      </View>
      <Typography numberOfLines={2}>{meaning}</Typography>
    </>
  );
}

export function DictionaryRow({
  item,
  trailing,
}: {
  item: Item;
  trailing: ReactNode;
}): ReactElement {
  const navigation = useStackNavigation();
  return (
    <View testID={`entry-${item.id}`}>
      <Row
        leading={<Thumbnail item={item} />}
        title={<EntryText item={item} />}
        trailing={trailing}
        onPress={() => navigation.navigate('Entry', { itemId: item.id })}
      />
    </View>
  );
}
