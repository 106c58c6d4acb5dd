/** Routes of the story screens. */
import { CityScreen } from '../../screens/city/CityScreen';
import { SignScreen } from '../../screens/sign/SignScreen';

export const STORY_SCREENS = {
  // The iOS back swipe would take the drag that pans the scene to the left.
  City: { screen: CityScreen, options: { gestureEnabled: false } },
  Sign: SignScreen,
};
