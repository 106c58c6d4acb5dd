/** A view that the next tap is likely to show. While hidden it renders in the background, with no effects. */
import { Activity, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Prerendered({
  isVisible,
  ...viewProps
}: ViewProps & { isVisible: boolean }): ReactElement {
  return (
    <Activity mode={isVisible ? 'visible' : 'hidden'}>
      <View aria-hidden={!isVisible} {...viewProps} />
    </Activity>
  );
}
