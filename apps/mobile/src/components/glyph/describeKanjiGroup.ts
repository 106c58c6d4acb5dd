/** The name of a JLPT level or a school grade. */
import type { TFunction } from 'i18next';
import { SECONDARY_GRADE, type KanjiGroup } from '../../game/writing/charts';

export function describeKanjiGroup(t: TFunction<'writingHub'>, group: KanjiGroup): string {
  if (typeof group === 'string') {
    return t('kanji.level', { level: group });
  }
  return group === SECONDARY_GRADE ? t('kanji.secondary') : t('kanji.grade', { grade: group });
}
