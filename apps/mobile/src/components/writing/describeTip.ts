/** Puts the grader's faults and advice into the teacher's words. */
import type { TFunction } from 'i18next';
import { findLookAlikeTip } from '../../data/lookAlikes';
import type { Tip } from '../../game/strokes';
import type { Remark } from './TeacherNote';

function formatTip(t: TFunction<'teacher'>, tip: Tip): string {
  const number = 'strokeIndex' in tip ? tip.strokeIndex + 1 : 0;
  switch (tip.kind) {
    case 'out-of-order':
      return t(tip.actualIndex > tip.expectedIndex ? 'tips.too-early' : 'tips.too-late', {
        actual: tip.actualIndex + 1,
        expected: tip.expectedIndex + 1,
      });
    case 'look-alike':
      return t('tips.look-alike', { glyph: tip.character });
    case 'start-offset':
    case 'end-offset':
    case 'stroke-position':
    case 'off-center':
      return t(`tips.${tip.kind}`, { number, offset: t(`offsets.${tip.direction}`) });
    case 'ending':
      return t(`tips.ending.${tip.ending}`, { number });
    case 'stroke-length':
      return t(`tips.stroke-length.${tip.length}`, { number });
    case 'proportion':
      return t(`tips.proportion.${tip.shape}`);
    case 'size':
      return t(`tips.size.${tip.size}`);
    default:
      return t(`tips.${tip.kind}`, { number });
  }
}

export function describeTip(t: TFunction<'teacher'>, glyph: string, tip: Tip): Remark {
  const detail = tip.kind === 'look-alike' ? findLookAlikeTip(glyph, tip.character) : undefined;
  return { title: formatTip(t, tip), detail };
}
