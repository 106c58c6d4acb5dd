/** The one component that shows a Japanese sentence. Rows break only between words. */
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RubySegment, Sentence, Token } from '../../data/types';
import {
  getLongestClusterLength,
  groupIntoPhrases,
  type Cluster,
  type Phrase,
} from '../../game/dialogue/lineBreaks';
import { useProfile } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { JAPANESE_FONT_SIZES, type ColorRole } from '../../theme/tokens';
import type { JapaneseSize } from '../JapaneseLabel';
import { SentenceToken, type TokenEmphasis } from './SentenceToken';
import { useFittedSize } from './useFittedSize';
import { useReadingAids, type ReadingAids } from './useReadingAids';

const PHRASE_GAP_RATIO = 0.35;
/** Three ideographic spaces, whatever the length of the answer. */
const BLANK_TEXT = '\u3000\u3000\u3000';

export interface JapaneseSentenceProps {
  sentence: Pick<Sentence, 'tokens' | 'isSpaced'>;
  /** Stepped down if the longest word would not fit a row. */
  size?: JapaneseSize;
  color?: ColorRole;
  aids?: ReadingAids;
  isCentered?: boolean;
  /** Words and grammar points whose tokens stand out. */
  highlightedItemIds?: readonly string[];
  /** Blanks one token. `text` fills the blank in. */
  gap?: { tokenIndex: number; text?: string };
  isTokenFaint?(token: Token): boolean;
  onPressToken?(token: Token): void;
}

const styles = StyleSheet.create({
  rows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    maxWidth: '100%',
  },
  aidedRows: { rowGap: 4 },
  centered: { justifyContent: 'center' },
  cluster: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
});

function createPlainSegments(text: string): RubySegment[] {
  return [{ text, reading: null }];
}

function hasTooltip(token: Token): boolean {
  return token.kind !== 'punctuation' && token.kind !== 'player-name';
}

export const JapaneseSentence = memo(function JapaneseSentenceView({
  sentence: { tokens, isSpaced },
  size: maxSize = 'medium',
  color = 'ink',
  aids = 'profile',
  isCentered = false,
  highlightedItemIds = [],
  gap,
  isTokenFaint,
  onPressToken,
}: JapaneseSentenceProps): ReactElement {
  const { t } = useTranslation('japanese');
  const [wordHint, highlightedWordHint] = useMemo(
    () => [t('wordHint'), t('highlightedWordHint')],
    [t],
  );
  const { displayName } = useProfile();
  const { hasFurigana, romajiTexts } = useReadingAids(tokens, aids);
  const size = useFittedSize(maxSize, getLongestClusterLength(tokens));
  const hasRomajiRow = romajiTexts.some(Boolean);
  const phrases = groupIntoPhrases(tokens);
  const rowsStyle = [styles.rows, aids !== 'none' && styles.aidedRows];
  const phraseGap = { marginRight: JAPANESE_FONT_SIZES[size] * PHRASE_GAP_RATIO };

  /** Punctuation is a full character wide, so it brings its own gap. */
  function hasGapAfter(phrase: Phrase): boolean {
    const lastIndex = Math.max(...phrase.flat());
    return isSpaced && lastIndex < tokens.length - 1 && tokens[lastIndex].kind !== 'punctuation';
  }

  function getEmphasis(token: Token): TokenEmphasis {
    if (highlightedItemIds.some(id => id === token.itemId || token.grammarIds.includes(id))) {
      return 'highlighted';
    }
    return onPressToken && hasTooltip(token) ? 'tappable' : 'none';
  }

  function renderToken(tokenIndex: number): ReactElement {
    const token = tokens[tokenIndex];
    if (tokenIndex === gap?.tokenIndex) {
      return (
        <View key={tokenIndex} accessible role="group" aria-label={gap.text ?? t('blank')}>
          <SentenceToken
            segments={createPlainSegments(gap.text ?? BLANK_TEXT)}
            hasFurigana={false}
            romaji={hasRomajiRow ? '' : null}
            size={size}
            color={color}
            emphasis="gap"
          />
        </View>
      );
    }
    const emphasis = getEmphasis(token);
    return (
      <SentenceToken
        key={tokenIndex}
        segments={token.kind === 'player-name' ? createPlainSegments(displayName) : token.segments}
        hasFurigana={hasFurigana}
        romaji={hasRomajiRow ? romajiTexts[tokenIndex] : null}
        size={size}
        color={isTokenFaint?.(token) ? 'faded-ink' : color}
        emphasis={emphasis}
        pressHint={emphasis === 'highlighted' ? highlightedWordHint : wordHint}
        isStartAligned={tokens.length === 1 && !isCentered}
        onPress={onPressToken && hasTooltip(token) ? () => onPressToken(token) : undefined}
      />
    );
  }

  function renderCluster(cluster: Cluster): ReactElement {
    return cluster.length === 1 ? (
      renderToken(cluster[0])
    ) : (
      <View key={cluster[0]} style={styles.cluster}>
        {cluster.map(renderToken)}
      </View>
    );
  }

  return (
    <View testID="japanese-sentence" style={[rowsStyle, isCentered && styles.centered]}>
      {phrases.map((phrase, phraseIndex) => (
        <View key={phraseIndex} style={[rowsStyle, hasGapAfter(phrase) && phraseGap]}>
          {phrase.map(renderCluster)}
        </View>
      ))}
    </View>
  );
});
