/** Offers the conversation's uncollected words, one by one or all at once. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Incremental } from '../../../components/Incremental';
import { CollectButton } from '../../../components/japanese/CollectButton';
import { JapaneseWord } from '../../../components/japanese/JapaneseWord';
import { useCollect } from '../../../components/japanese/useCollect';
import { Row } from '../../../components/Row';
import { Typography } from '../../../components/Typography';
import { WordPicture } from '../../../components/WordPicture';
import type { WordItem } from '../../../data/types';
import { useSaveSelector } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { isCollected } from '../../../store/collection';
import { postToast } from '../../../store/toast';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { AdvanceButton } from './AdvanceButton';
import { Panel } from './Panel';

const PICTURE_SIZE = 36;

function WordSummary({ word }: { word: WordItem }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <JapaneseWord word={word} size="small" />
        <Typography variant="label">{word.meanings.join('; ')}</Typography>
      </View>
      {word.illustration !== null && <WordPicture name={word.illustration} size={PICTURE_SIZE} />}
    </View>
  );
}

export function SummaryPanel({
  flow,
  words,
}: {
  flow: ConversationFlow;
  words: WordItem[];
}): ReactElement {
  const { t } = useTranslation(['dialogue', 'common']);
  const collect = useCollect();
  const wordIds = words.map(word => word.id);
  const isAllCollected = useSaveSelector(save => wordIds.every(id => isCollected(save, id)));

  function collectAndFinish(): void {
    collect(wordIds);
    postToast(t('summary.collected', { count: words.length }));
    flow.advanceStep();
  }

  const footer = (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <AdvanceButton
          flow={flow}
          label={t('common:done')}
          variant={isAllCollected ? 'primary' : 'secondary'}
        />
      </View>
      {!isAllCollected && (
        <View className="w-3/5">
          <Button label={t('summary.collectAll')} onPress={collectAndFinish} />
        </View>
      )}
    </View>
  );
  return (
    <Panel footer={footer}>
      <View className="gap-1">
        <Typography role="heading" variant="title">
          {t('summary.title', { count: words.length })}
        </Typography>
        <Typography color="muted">{t('summary.note')}</Typography>
      </View>
      <View>
        <Incremental initialCount={2}>
          {words.map(word => (
            <Row
              key={word.id}
              title={<WordSummary word={word} />}
              trailing={<CollectButton itemId={word.id} isSmall />}
            />
          ))}
        </Incremental>
      </View>
    </Panel>
  );
}
