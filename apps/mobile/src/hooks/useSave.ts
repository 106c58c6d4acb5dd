/** Reads the save from a component, which renders again when what it read changes. */
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../lib/useRequiredContext';
import { getProfile } from '../store/profile';
import type { SaveStore } from '../store/save/SaveStore';
import type { TableName, TableRecord } from '../store/tables';
import type { Profile } from '../store/tables/profile';

export const SaveContext = createContext<SaveStore | null>(null);
/** Replaces `save.subscribe` inside a screen. */
export const SaveSubscriptionContext = createContext<SaveStore['subscribe'] | null>(null);

/** The store to pass to actions. Does not subscribe. */
export function useSave(): SaveStore {
  return useRequiredContext(SaveContext, 'SaveContext');
}

/** `select` must return a primitive, or a value that keeps its identity until the save changes. */
export function useSaveSelector<Value>(select: (save: SaveStore) => Value): Value {
  const save = useSave();
  const subscribe = useContext(SaveSubscriptionContext) ?? save.subscribe;
  return useSyncExternalStore(subscribe, () => select(save));
}

export function useRecord<Name extends TableName>(
  table: Name,
  key: string,
): TableRecord<Name> | undefined {
  return useSaveSelector(save => save.getRecord(table, key));
}

export function useTable<Name extends TableName>(
  table: Name,
): ReadonlyMap<string, TableRecord<Name>> {
  return useSaveSelector(save => save.getTable(table));
}

/** For screens that exist only once there is a profile. */
export function useProfile(): Profile {
  return useSaveSelector(getProfile);
}
