/** Opens the routes of a rendered app directly. Needs fake timers. */
import { CommonActions } from '@react-navigation/native';
import { NativeStackView } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
  persist: () => {},
};
/** Longer than the delay before the session is loaded. */
const SETTLE_DURATION_MS = 500;

const laidOutViews = new WeakSet();

export async function advanceTimers(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function isInCoveredScreen(node: typeof screen.root | null): boolean {
  if (node === null) {
    return false;
  }
  return (node.type === 'RNSScreen' && node.props['aria-hidden']) || isInCoveredScreen(node.parent);
}

/** Scenes and canvases render only after their first layout event. */
export async function settleScreen() {
  const views = screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  ).filter(view => !laidOutViews.has(view) && !isInCoveredScreen(view));
  views.forEach(view => laidOutViews.add(view));
  await act(async () => views.forEach(view => view.props.onLayout(LAYOUT_EVENT)));
  await advanceTimers();
}

export function getStackProps() {
  return screen.UNSAFE_getByType(NativeStackView).props;
}

export async function openRoute(name: string, params?: object) {
  await act(async () => getStackProps().navigation.dispatch(CommonActions.navigate(name, params)));
  await settleScreen();
}
