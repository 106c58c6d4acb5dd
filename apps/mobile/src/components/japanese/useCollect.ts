/** Collects items, with the collect sound when any of them is new. */
import { useAudio } from '../../hooks/useAudio';
import { useSave } from '../../hooks/useSave';
import { collectItems } from '../../store/collection';

export function useCollect(): (itemIds: readonly string[]) => void {
  const save = useSave();
  const audio = useAudio();
  return itemIds => {
    if (collectItems(save, itemIds).length > 0) {
      audio.playSound('collect');
    }
  };
}
