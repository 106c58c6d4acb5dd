/** A remark in a speech bubble beside the Master. */
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { DialogueLine } from '../../../data/types';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { SHADOWS } from '../../../theme/tokens';
import { Remark } from './Remark';

export function RemarkBubble({ line }: { line: DialogueLine }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View
      className="-my-1 -ml-6 -mr-2 shrink justify-center self-stretch rounded-card bg-raised"
      style={{ boxShadow: SHADOWS.floating }}
    >
      <View
        className="absolute -left-1.5 h-3 w-3 bg-raised"
        style={{ transform: [{ rotate: '45deg' }] }}
      />
      <ScrollView className="grow-0">
        <Remark line={line} isDense={isCompact} />
      </ScrollView>
    </View>
  );
}
