/** The second mark: whether a stroke that has the right ends also has the right form. */
import { measureForm } from './formMeasures';
import type { ModelStroke } from './model';
import { getFormError } from './shape';
import type { Shape } from './shape';
import type { StrokeFault } from './types';

export function findFormFault(shape: Shape, model: ModelStroke): StrokeFault | null {
  const drawn = measureForm(shape.outline);
  const expected = model.form;
  if (drawn.turning > expected.turning + 240) {
    return { kind: 'scribble' };
  }
  const isCurve = expected.bodyBulge > Math.min(10, Math.max(5, 0.2 * expected.bodyChord));
  if (isCurve && drawn.bulge < 0.25 * expected.bodyBulge) {
    return { kind: 'should-curve' };
  }
  if (!isCurve && drawn.bodyBulge > expected.bulge + 10) {
    return { kind: 'should-be-straight' };
  }
  return !model.isRing && getFormError(shape, model, 'forward') > 200
    ? { kind: 'wrong-shape' }
    : null;
}
