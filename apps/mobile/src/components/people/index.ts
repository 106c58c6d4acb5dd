/** The people kit's public exports. */
export { getBodyPartOffset } from './drawing/bodyParts';
export { FIGURE_ASPECT_RATIO } from './drawing/figure';
export type { Pose } from './drawing/legs';
export { HAIR_PALETTE, OUTFIT_PALETTE, SKIN_PALETTE } from './drawing/palette';
export { PersonFigure } from './PersonFigure';
export { Portrait } from './Portrait';
