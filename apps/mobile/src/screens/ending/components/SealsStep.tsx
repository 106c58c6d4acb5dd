/** The eight seals are stamped one by one in route order, and their readings form a sentence. */
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { DeferredBox } from '../../../components/DeferredBox';
import { JapaneseSentence } from '../../../components/japanese/JapaneseSentence';
import { JapaneseLabel } from '../../../components/JapaneseLabel';
import { Portrait } from '../../../components/people';
import { Screen } from '../../../components/Screen';
import { StampedSeal } from '../../../components/story/StampedSeal';
import { TopBar } from '../../../components/TopBar';
import { Typography } from '../../../components/Typography';
import { getCharacter } from '../../../data/story';
import type { Boss } from '../../../data/types';
import { getSealMessage, listBosses } from '../../../game/story/ending';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useSentenceVoice } from '../../../hooks/useSentenceVoice';
import { useTranslation } from '../../../i18n/useTranslation';

const STAMP_INTERVAL_MS = 600;
const SEAL_WIDTH_RATIO = 0.2;

function SealSlot({ boss, isStamped }: { boss: Boss; isStamped: boolean }): ReactElement {
  const size = Math.round(useContentWidth() * SEAL_WIDTH_RATIO);
  const { glyph, reading } = boss.seal;
  return (
    <View
      accessible
      role="img"
      aria-label={`${boss.name}: ${reading}`}
      className="w-1/4 items-center gap-1.5 py-2"
    >
      {!useIsCompact() && (
        <DeferredBox height={size}>
          <Portrait
            look={getCharacter(boss.characterId).look}
            expression={isStamped ? 'happy' : 'neutral'}
            size={size}
          />
        </DeferredBox>
      )}
      <View style={{ width: size, height: size }}>
        {isStamped ? (
          <StampedSeal glyph={glyph} size={size} />
        ) : (
          <View className="flex-1 rounded-button border-2 border-dashed border-paper-line" />
        )}
      </View>
      <JapaneseLabel className={isStamped ? 'opacity-100' : 'opacity-0'}>{reading}</JapaneseLabel>
    </View>
  );
}

function SealMessage(): ReactElement {
  const message = getSealMessage();
  useSentenceVoice(message);
  return (
    <View testID="seal-message" role="alert" className="gap-1">
      <JapaneseSentence sentence={message} aids="none" isCentered />
      <Typography variant="title" className="text-center">
        {message.en}
      </Typography>
    </View>
  );
}

export function SealsStep({ onFinish }: { onFinish(): void }): ReactElement {
  const { t } = useTranslation(['ending', 'common']);
  const bosses = listBosses();
  const [stampedCount, setStampedCount] = useState(0);
  const isComplete = stampedCount >= bosses.length;

  useEffect(() => {
    if (isComplete) {
      return undefined;
    }
    const interval = setInterval(() => setStampedCount(count => count + 1), STAMP_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isComplete]);

  return (
    <Screen
      header={<TopBar leading="close" title={t('seals.title')} />}
      footer={<Button label={t('common:continue')} disabled={!isComplete} onPress={onFinish} />}
    >
      <View className="flex-row flex-wrap rounded-input border border-paper-line bg-paper p-2">
        {bosses.map((boss, index) => (
          <SealSlot key={boss.id} boss={boss} isStamped={index < stampedCount} />
        ))}
      </View>
      {isComplete && <SealMessage />}
    </Screen>
  );
}
