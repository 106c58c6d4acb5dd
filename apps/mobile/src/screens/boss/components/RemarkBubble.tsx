/** A speech bubble with one of the Master's remarks, which is voiced as it appears. */
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { JapaneseSentence } from '../../../components/japanese/JapaneseSentence';
import { useEnglishText } from '../../../components/japanese/useEnglishText';
import { JapaneseLabel } from '../../../components/JapaneseLabel';
import { Typography } from '../../../components/Typography';
import type { DialogueLine } from '../../../data/types';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useSentenceVoice } from '../../../hooks/useSentenceVoice';
import { SHADOWS } from '../../../theme/tokens';

export function RemarkBubble({ line }: { line: DialogueLine }): ReactElement {
  const english = useEnglishText(line);
  const isCompact = useIsCompact();
  useSentenceVoice(line);
  return (
    <View
      testID="remark"
      className="-ml-5 shrink justify-center self-stretch rounded-card bg-raised"
      style={{ boxShadow: SHADOWS.floating }}
    >
      <View className="absolute -left-1.5 h-3 w-3 rotate-45 bg-raised" />
      <ScrollView
        className="grow-0"
        contentContainerClassName={isCompact ? 'px-2 py-1' : 'px-3 py-2'}
      >
        {isCompact ? (
          <JapaneseLabel size="small">{line.jp}</JapaneseLabel>
        ) : (
          <JapaneseSentence sentence={line} size="small" />
        )}
        <Typography variant="note" color="muted">
          {english}
        </Typography>
      </ScrollView>
    </View>
  );
}
