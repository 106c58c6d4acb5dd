/** One of the Master's remarks with its English. It is voiced as it appears. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JapaneseSentence } from '../../../components/japanese/JapaneseSentence';
import { useEnglishText } from '../../../components/japanese/useEnglishText';
import { JapaneseLabel } from '../../../components/JapaneseLabel';
import { Typography } from '../../../components/Typography';
import type { DialogueLine } from '../../../data/types';
import { useSentenceVoice } from '../../../hooks/useSentenceVoice';

interface RemarkProps {
  line: DialogueLine;
  /** Leaves out the reading aids, to save height. */
  isDense?: boolean;
}

export function Remark({ line, isDense = false }: RemarkProps): ReactElement {
  const english = useEnglishText(line);
  useSentenceVoice(line);
  return (
    <View className={isDense ? 'px-2 py-1' : 'px-3 py-2'}>
      {isDense ? (
        <JapaneseLabel size="small">{line.jp}</JapaneseLabel>
      ) : (
        <JapaneseSentence sentence={line} size="small" />
      )}
      <Typography variant="note" color="muted">
        {english}
      </Typography>
    </View>
  );
}
