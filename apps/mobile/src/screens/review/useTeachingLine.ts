/** The line that taught an item, for the feedback on a miss. */
import { useMemo } from 'react';
import type { DialogueLine, Item } from '../../data/types';
import { findTeachingLine } from '../../game/questions/metLines';
import { useSave } from '../../hooks/useSave';
import { readFinishedConversationIds } from '../../store/questionContext';

/** Undefined for an item that no finished conversation taught, such as a word from an object. */
export function useTeachingLine(item: Item | undefined): DialogueLine | undefined {
  const save = useSave();
  return useMemo(
    () => item && findTeachingLine(item, readFinishedConversationIds(save)),
    [item, save],
  );
}
