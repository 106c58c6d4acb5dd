/** Everything that a district drawing needs, from one import. */
export { createSpots, getFarWidth, GROUND_Y } from '../geometry';
export type * from '../types';
export * from './atmosphere';
export * from './color';
export * from './distance';
export * from './gardenTrees';
export * from './ground';
export * from './lettering';
export * from './sky';
export * from './streetFurniture';
export * from './svg';
export * from './trees';
export * from './vehicles';
