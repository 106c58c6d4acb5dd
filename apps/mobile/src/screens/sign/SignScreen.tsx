/** One of Fumi's signs, close up. The player repaints it by hand, and their strokes stay on it. */
import type { StaticScreenProps } from '@react-navigation/native';
import Brush from 'lucide-react-native/icons/brush';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { TappableSentence } from '../../components/japanese/TappableSentence';
import { Screen } from '../../components/Screen';
import { SpeakerButton } from '../../components/SpeakerButton';
import { useCityFacts } from '../../components/story/useStory';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { WordWriting, type WrittenGlyph } from '../../components/writing/WordWriting';
import { getDistrict, getSign } from '../../data/story';
import { getStoryWritingLevel } from '../../game/difficulty';
import { getSignState } from '../../game/story/exploration';
import { useAudio } from '../../hooks/useAudio';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { usePreloadedGlyphs } from '../../hooks/usePreloadedContent';
import { useProfile, useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { repaintSign } from '../../store/story';
import { SignCloseUp } from './components/SignCloseUp';

export function SignScreen({ route }: StaticScreenProps<{ signId: string }>): ReactElement {
  const { t } = useTranslation('city');
  const goBack = useGoBack();
  const save = useSave();
  const audio = useAudio();
  const { difficulty } = useProfile();
  const sign = getSign(route.params.signId);
  const state = getSignState(sign, useCityFacts(getDistrict(sign.districtId).cityId));
  const [isWriting, setIsWriting] = useState(false);
  useDoubleTapGuard(isWriting);
  usePreloadedGlyphs(sign.glyphs);

  function finishPainting(inks: WrittenGlyph[]): void {
    repaintSign(save, sign.id, inks);
    audio.playSound('collect');
    setIsWriting(false);
  }

  if (isWriting) {
    const speaker = <SpeakerButton path={sign.text.audio} />;
    return (
      <Screen
        layout="fixed"
        header={<TopBar leading="close" title={sign.text.en} trailing={speaker} />}
      >
        <WordWriting
          text={sign.glyphs.join('')}
          level={getStoryWritingLevel(difficulty)}
          onComplete={finishPainting}
        />
      </Screen>
    );
  }

  const startWriting = (): void => setIsWriting(true);
  const footer =
    state === 'paintable' ? (
      <Button label={t('sign.paint')} icon={Brush} onPress={startWriting} />
    ) : (
      <>
        <Button label={t('sign.leave')} onPress={goBack} />
        {state === 'painted' && (
          <Button label={t('sign.paintAgain')} variant="text" isSmall onPress={startWriting} />
        )}
      </>
    );
  return (
    <Screen header={<TopBar leading="close" title={sign.title} />} footer={footer}>
      <SignCloseUp sign={sign} label={t(`sign.labels.${state}`)} />
      {state !== 'faded' && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <TappableSentence sentence={sign.text} aids="all" />
            <Typography variant="strong">{sign.text.en}</Typography>
          </View>
          <SpeakerButton path={sign.text.audio} />
        </View>
      )}
      <Typography color="muted">{t(`sign.messages.${state}`)}</Typography>
    </Screen>
  );
}
