/** The Profile tab, and the routes of the screens that need a profile. */
import UserRound from 'lucide-react-native/icons/user-round';
import { RegisterScreen } from '../../screens/account/RegisterScreen';
import { LeaderboardScreen } from '../../screens/leaderboard/LeaderboardScreen';
import { CreditsScreen } from '../../screens/profile/CreditsScreen';
import { EditAvatarScreen } from '../../screens/profile/EditAvatarScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { ResetProgressScreen } from '../../screens/profile/ResetProgressScreen';
import { createTabOptions } from '../tabOptions';

export const PROFILE_SCREENS = {
  EditAvatar: EditAvatarScreen,
  Register: RegisterScreen,
  Leaderboard: LeaderboardScreen,
  ResetProgress: ResetProgressScreen,
  Credits: CreditsScreen,
};

export const PROFILE_TABS = {
  Profile: { screen: ProfileScreen, options: createTabOptions('profile', UserRound) },
};
