/** The Minigames tab, and the route of a game. */
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import { GamesScreen } from '../../screens/games/GamesScreen';
import { MinigameScreen } from '../../screens/games/MinigameScreen';
import { createLazyRoute } from '../lazyRoute';
import { createTabOptions } from '../tabOptions';

export const GAMES_SCREENS = { Minigame: createLazyRoute(() => MinigameScreen) };

export const GAMES_TABS = {
  Games: createLazyRoute(() => GamesScreen, createTabOptions('games', Gamepad2)),
};
