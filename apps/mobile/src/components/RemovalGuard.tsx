/** Keeps its screen open on Back. `usePreventRemove` renders its caller twice, so it has this leaf. */
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';

interface RemovalGuardProps {
  isActive: boolean;
  onPrevent(action: NavigationAction): void;
}

export function RemovalGuard({ isActive, onPrevent }: RemovalGuardProps): null {
  usePreventRemove(isActive, ({ data }) => onPrevent(data.action));
  return null;
}
