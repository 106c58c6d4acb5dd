/** The route of the Boss Fight. */
import { BossFightScreen } from '../../screens/boss/BossFightScreen';
import { createLazyRoute } from '../lazyRoute';

export const BOSS_SCREENS = { BossFight: createLazyRoute(() => BossFightScreen) };
