/** Renders a drawing of a person with react-native-svg. */
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Drawing } from './drawing/figure';

interface DrawingViewProps {
  drawing: Drawing;
  width: number;
  height: number;
}

export function DrawingView({ drawing, width, height }: DrawingViewProps): ReactElement {
  return (
    <Svg
      width={width}
      height={height}
      viewBox={drawing.viewBox}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      {drawing.paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}
