/** The conversation so far, opened at its end. Its words can be tapped and its lines replayed. */
import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { TappableSentence } from '../../components/japanese/TappableSentence';
import { Portrait } from '../../components/people';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { Utterance } from '../../game/dialogue/utterances';
import { useTranslation } from '../../i18n/useTranslation';
import { SIZES } from '../../theme/tokens';
import { Narration } from './components/Narration';
import { SpeakerRow } from './components/SpeakerRow';
import { Translation } from './components/Translation';
import { useSpeaker } from './hooks/useSpeaker';

function TranscriptEntry({ utterance }: { utterance: Utterance }): ReactElement {
  const { speakerId, expression, narration, sentence } = utterance;
  const { look } = useSpeaker(speakerId);
  return (
    <View className="gap-2.5 border-b border-line py-4">
      {narration !== null && <Narration text={narration} />}
      <SpeakerRow
        utterance={utterance}
        leading={<Portrait look={look} expression={expression} size={SIZES.target} />}
      />
      <TappableSentence sentence={sentence} size="small" />
      <Translation sentence={sentence} />
    </View>
  );
}

export function TranscriptScreen({
  route,
}: StaticScreenProps<{ utterances: Utterance[] }>): ReactElement {
  const { t } = useTranslation('dialogue');
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolledRef = useRef(false);

  function scrollToEndOnce(): void {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Screen layout="fixed" header={<TopBar title={t('transcript')} leading="back" />}>
      <ScrollView
        ref={scrollRef}
        testID="transcript"
        contentContainerClassName="px-5 pb-5"
        onContentSizeChange={scrollToEndOnce}
      >
        {route.params.utterances.map((utterance, index) => (
          <TranscriptEntry key={index} utterance={utterance} />
        ))}
      </ScrollView>
    </Screen>
  );
}
