/** A glowing disc behind the thing that a correct answer has won. */
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Point } from '../../../../data/glyphs';
import { POP_IN, SvgSprite } from './Sprite';

const DRAWING_SIZE = 100;

export function Halo(props: Point & { size: number }): ReactElement {
  return (
    <SvgSprite entering={POP_IN} {...props}>
      <G transform={`scale(${props.size / DRAWING_SIZE})`}>
        <Circle r={48} fill="#FFF6DA" opacity={0.6} />
        <Circle r={41} fill="#FBE5A6" />
        <Path
          d="M-34-42q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9ZM37 20q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8Z"
          fill="#FFFFFF"
        />
      </G>
    </SvgSprite>
  );
}
