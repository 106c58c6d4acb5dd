/** Routes of the review screens. */
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import Layers from 'lucide-react-native/icons/layers';
import { Deferred } from '../../components/Deferred';
import { DueBadge } from '../../screens/review/components/DueBadge';
import { ReviewScreen } from '../../screens/review/ReviewScreen';
import { ReviewSessionScreen } from '../../screens/review/ReviewSessionScreen';
import { createLazyRoute } from '../lazyRoute';
import { createTabOptions } from '../tabOptions';

export const REVIEW_SCREENS = { ReviewSession: createLazyRoute(() => ReviewSessionScreen) };

const { tabBarLabel, ...tabOptions } = createTabOptions('review', Layers);

/** `tabBarBadge` takes a fixed value, so the live badge is rendered with the label. */
const reviewTabOptions: BottomTabNavigationOptions = {
  ...tabOptions,
  tabBarLabel: labelProps => (
    <>
      {typeof tabBarLabel === 'function' && tabBarLabel(labelProps)}
      <Deferred>
        <DueBadge />
      </Deferred>
    </>
  ),
};

export const REVIEW_TABS = { Review: createLazyRoute(() => ReviewScreen, reviewTabOptions) };
