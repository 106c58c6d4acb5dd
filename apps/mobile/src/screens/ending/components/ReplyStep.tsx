/** The player picks a reply to Fumi and writes it by hand. The last stroke records the ending. */
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { JapaneseSentence } from '../../../components/japanese/JapaneseSentence';
import { Screen } from '../../../components/Screen';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { TopBar } from '../../../components/TopBar';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { WordWriting } from '../../../components/writing/WordWriting';
import { getEnding } from '../../../data/story';
import { getStoryWritingLevel } from '../../../game/difficulty';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useProfile, useSave } from '../../../hooks/useSave';
import { useSentenceVoice } from '../../../hooks/useSentenceVoice';
import { useTranslation } from '../../../i18n/useTranslation';
import { recordEnding } from '../../../store/ending';

function ReplyWriting({
  replyIndex,
  onBack,
}: {
  replyIndex: number;
  onBack(): void;
}): ReactElement {
  const save = useSave();
  const { difficulty } = useProfile();
  const { sentence, glyphs } = getEnding().replies[replyIndex];
  useSentenceVoice(sentence);
  usePreventRemove(true, onBack);
  const speaker = <SpeakerButton path={sentence.audio} />;
  return (
    <Screen
      layout="fixed"
      header={<TopBar leading="back" title={sentence.en} trailing={speaker} />}
    >
      <WordWriting
        text={glyphs.join('')}
        level={getStoryWritingLevel(difficulty)}
        onComplete={inks => recordEnding(save, replyIndex, inks)}
      />
    </Screen>
  );
}

export function ReplyStep(): ReactElement {
  const { t } = useTranslation('ending');
  const [replyIndex, setReplyIndex] = useState<number | null>(null);
  useDoubleTapGuard(replyIndex);
  if (replyIndex !== null) {
    return <ReplyWriting replyIndex={replyIndex} onBack={() => setReplyIndex(null)} />;
  }
  return (
    <Screen header={<TopBar leading="close" title={t('reply.title')} />}>
      <Typography role="heading" variant="title">
        {t('reply.question')}
      </Typography>
      <Typography color="muted">{t('reply.instruction')}</Typography>
      {getEnding().replies.map(({ sentence }, index) => (
        <Touchable
          key={sentence.jp}
          className="gap-1 rounded-input border border-paper-line bg-paper px-4 py-5"
          onPress={() => setReplyIndex(index)}
        >
          <JapaneseSentence sentence={sentence} isCentered />
          <Typography color="muted" className="text-center">
            {sentence.en}
          </Typography>
        </Touchable>
      ))}
    </Screen>
  );
}
