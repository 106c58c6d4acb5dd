/** A sheet that explains one tapped word, particle or conjugated form, and collects it. */
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Token } from '../../data/types';
import { getTokenText } from '../../game/dialogue/spelling';
import { getTokenDetails } from '../../game/dialogue/tokenDetails';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { BottomSheet } from '../BottomSheet';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { SpeakerButton } from '../SpeakerButton';
import { Typography } from '../Typography';
import { WordPicture } from '../WordPicture';
import { CollectButton } from './CollectButton';
import { JapanesePhrase } from './JapanesePhrase';
import { JapaneseWord } from './JapaneseWord';
import { useFittedSize } from './useFittedSize';

const PICTURE_SIZE = 56;
const PICTURE_GAP = 12;

interface WordTooltipProps {
  token: Token;
  /** Offered on a row of its own for a token that has no clip of its own, such as a particle. */
  sentenceAudio?: string;
  onClose(): void;
}

export function WordTooltip({ token, sentenceAudio, onClose }: WordTooltipProps): ReactElement {
  const { t } = useTranslation('japanese');
  const navigation = useStackNavigation();
  const { category, meaning, item, dictionaryWord, audio, grammarPoints } = getTokenDetails(token);
  const size = useFittedSize('large', getTokenText(token).length, PICTURE_SIZE + PICTURE_GAP);
  const hasSentenceRow = audio === null && sentenceAudio !== undefined;

  function openGrammarCard(itemId: string): void {
    onClose();
    navigation.push('GrammarCard', { itemId });
  }

  return (
    <BottomSheet title={t(`categories.${category}`)} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <JapanesePhrase segments={token.segments} romaji={token.romaji} aids="all" size={size} />
        </View>
        {item?.illustration ? <WordPicture name={item.illustration} size={PICTURE_SIZE} /> : null}
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Typography variant="subtitle">{meaning}</Typography>
          {token.forms.length > 0 && (
            <Typography color="muted">
              {t('formOfWord', { forms: token.forms.map(form => t(`forms.${form}`)).join(', ') })}
            </Typography>
          )}
        </View>
        {audio !== null && <SpeakerButton path={audio} />}
      </View>
      {(dictionaryWord !== null || hasSentenceRow || grammarPoints.length > 0) && (
        <View className="border-t border-line">
          {dictionaryWord && (
            <Row
              title={<JapaneseWord word={dictionaryWord} size="small" aids="all" />}
              detail={
                token.kind === 'number' ? dictionaryWord.meanings.join('; ') : t('dictionaryForm')
              }
              trailing={
                dictionaryWord.audio !== null && (
                  <SpeakerButton path={dictionaryWord.audio} label={t('playDictionaryForm')} />
                )
              }
            />
          )}
          {hasSentenceRow && (
            <Row
              title={t('wholeSentence')}
              trailing={<SpeakerButton path={sentenceAudio} label={t('playWholeSentence')} />}
            />
          )}
          {grammarPoints.map(point => (
            <Row
              key={point.id}
              title={point.pattern}
              detail={t('openGrammarCard')}
              leading={<Icon source={BookOpen} />}
              onPress={() => openGrammarCard(point.id)}
            />
          ))}
        </View>
      )}
      {item && <CollectButton itemId={item.id} />}
    </BottomSheet>
  );
}
