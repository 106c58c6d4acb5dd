/**
 * Restores damaged lazy records from the cloud save. After the damage a record starts empty, so the
 * cloud's copy holds only earlier writes and the local one only later writes.
 */
import { mergeMistakes } from '../../game/review/mistakes';
import { applyInkSample, mergeGlyphProgress } from '../../game/writing/progress';
import { getProfile } from '../profile';
import type { SaveStore } from '../save/SaveStore';
import type { SaveSnapshot } from '../save/snapshot';
import type { TableName, TableRecord } from '../tables';
import { SINGLETON_KEY } from '../tables/fields';

type RecordMergers = {
  [Name in TableName]?: (earlier: TableRecord<Name>, later: TableRecord<Name>) => TableRecord<Name>;
};

function getUnion(first: string[], second: string[]): string[] {
  return [...new Set([...first, ...second])];
}

/** A table is absent if each write replaces its whole record, so that the later record stands. */
const RECORD_MERGERS: RecordMergers = {
  conversationPositions: (earlier, later) => ({
    lineIndex: Math.max(earlier.lineIndex, later.lineIndex),
  }),
  dailyTotals: (earlier, later) => ({
    correct: earlier.correct + later.correct,
    wrong: earlier.wrong + later.wrong,
  }),
  glyphInk: (earlier, later) => applyInkSample(earlier, later.best),
  glyphProgress: mergeGlyphProgress,
  lessonProgress: (earlier, later) => ({
    testItemIds: later.testItemIds ?? earlier.testItemIds,
    missedItemIds: getUnion(earlier.missedItemIds, later.missedItemIds),
    completedStepKeys: getUnion(earlier.completedStepKeys, later.completedStepKeys),
  }),
  mistakes: mergeMistakes,
  reviewLogs: (earlier, later) => [...earlier, ...later],
};

function restoreRecord<Name extends TableName>(
  save: SaveStore,
  table: Name,
  key: string,
  earlier: TableRecord<Name>,
): void {
  const later = save.getRecord(table, key);
  const mergeRecords = RECORD_MERGERS[table];
  if (later === undefined) {
    save.putRecord(table, key, earlier);
  } else if (mergeRecords) {
    save.putRecord(table, key, mergeRecords(earlier, later));
  }
}

/** Takes nothing from a `snapshot` of another profile, which is not this save's history. */
export function restoreDamagedRecords(save: SaveStore, snapshot: SaveSnapshot): void {
  const isSameProfile = snapshot.tables.profile[SINGLETON_KEY].id === getProfile(save).id;
  save.runTransaction(() => {
    for (const { table, key } of save.getMeta().damagedRecords) {
      if (isSameProfile && Object.hasOwn(snapshot.tables[table], key)) {
        restoreRecord(save, table, key, snapshot.tables[table][key]);
      }
    }
    save.updateMeta({ damagedRecords: [] });
  });
}
