/** The Profile tab, and the routes of the screens that need a profile. */
import UserRound from 'lucide-react-native/icons/user-round';
import { RegisterScreen } from '../../screens/account/RegisterScreen';
import { LeaderboardScreen } from '../../screens/leaderboard/LeaderboardScreen';
import { CreditsScreen } from '../../screens/profile/CreditsScreen';
import { EditAvatarScreen } from '../../screens/profile/EditAvatarScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { ResetProgressScreen } from '../../screens/profile/ResetProgressScreen';
import { createLazyRoute } from '../lazyRoute';
import { createTabOptions } from '../tabOptions';

export const PROFILE_SCREENS = {
  EditAvatar: createLazyRoute(() => EditAvatarScreen),
  Register: createLazyRoute(() => RegisterScreen),
  Leaderboard: createLazyRoute(() => LeaderboardScreen),
  ResetProgress: createLazyRoute(() => ResetProgressScreen),
  Credits: createLazyRoute(() => CreditsScreen),
};

export const PROFILE_TABS = {
  Profile: createLazyRoute(() => ProfileScreen, createTabOptions('profile', UserRound)),
};
