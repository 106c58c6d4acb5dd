/** The route of the Boss Fight. */
import { BossFightScreen } from '../../screens/boss/BossFightScreen';

export const BOSS_SCREENS = { BossFight: BossFightScreen };
