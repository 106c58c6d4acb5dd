/** The conversation so far, opened at its end. Its words can be tapped and its lines replayed. */
import type { StaticScreenProps } from '@react-navigation/native';
import { memo, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { DeferredBox } from '../../components/DeferredBox';
import { TappableSentence } from '../../components/japanese/TappableSentence';
import { Portrait } from '../../components/people';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { Utterance } from '../../game/dialogue/utterances';
import { useIncrementalCount } from '../../hooks/useIncrementalCount';
import { useTranslation } from '../../i18n/useTranslation';
import { SIZES } from '../../theme/tokens';
import { Narration } from './components/Narration';
import { SpeakerRow } from './components/SpeakerRow';
import { Translation } from './components/Translation';
import { useSpeaker } from './hooks/useSpeaker';

const ENTRIES_PER_BATCH = 4;

function TranscriptEntryView({ utterance }: { utterance: Utterance }): ReactElement {
  const { speakerId, expression, narration, sentence } = utterance;
  const { look } = useSpeaker(speakerId);
  return (
    <View className="gap-2.5 border-b border-line py-4">
      {narration !== null && <Narration text={narration} />}
      <SpeakerRow
        utterance={utterance}
        isMountDeferred
        leading={
          <DeferredBox height={SIZES.target}>
            <Portrait look={look} expression={expression} size={SIZES.target} />
          </DeferredBox>
        }
      />
      <TappableSentence sentence={sentence} size="small" />
      <Translation sentence={sentence} />
    </View>
  );
}

const TranscriptEntry = memo(TranscriptEntryView);

export function TranscriptScreen({
  route,
}: StaticScreenProps<{ utterances: Utterance[] }>): ReactElement {
  const { t } = useTranslation('dialogue');
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { utterances } = route.params;
  // The last line renders first, and earlier ones are added above it.
  const entryCount = useIncrementalCount(utterances.length, 1, ENTRIES_PER_BATCH);
  const scrolledEntryCount = useRef(0);

  function scrollToEndAfterBatch(): void {
    if (scrolledEntryCount.current !== entryCount) {
      scrolledEntryCount.current = entryCount;
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Screen layout="fixed" header={<TopBar title={t('transcript')} leading="back" />}>
      <ScrollView
        ref={scrollRef}
        testID="transcript"
        contentContainerClassName="px-5 pb-5"
        maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
        onContentSizeChange={scrollToEndAfterBatch}
      >
        {utterances
          .map((utterance, index) => <TranscriptEntry key={index} utterance={utterance} />)
          .slice(-entryCount)}
      </ScrollView>
    </Screen>
  );
}
