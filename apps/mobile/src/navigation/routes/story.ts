/** Routes of the story screens. */
import { CityScreen } from '../../screens/city/CityScreen';
import { SignScreen } from '../../screens/sign/SignScreen';
import { createLazyRoute } from '../lazyRoute';

export const STORY_SCREENS = {
  // The iOS back swipe would take the drag that pans the scene to the left.
  City: createLazyRoute(() => CityScreen, { gestureEnabled: false }),
  Sign: createLazyRoute(() => SignScreen),
};
