/** One of the Master's remarks with its English. It is voiced as it appears. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JapaneseSentence } from '../../../components/japanese/JapaneseSentence';
import { useEnglishText } from '../../../components/japanese/useEnglishText';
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
    <View className={isDense ? 'pl-2 pr-1 py-0.5' : 'px-3 py-2'}>
      <JapaneseSentence sentence={line} size="small" aids={isDense ? 'none' : 'profile'} />
      <Typography variant="note" color="muted">
        {english}
      </Typography>
    </View>
  );
}
