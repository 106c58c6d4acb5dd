/** Artwork of the tatami room. The television is separate, so that it can cover what is behind it. */
import { memo, type ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { Artwork, Band, RepeatedPath } from '../canvas/Artwork';
import { SvgSprite } from '../canvas/Sprite';

function WallsAndFloor(): ReactElement {
  return (
    <>
      <Band fill="#E8D6B2" />
      <Band top={-22} bottom={-14} fill="#7B5438" />
      <RepeatedPath y={-160} interval={12} d="h3v138h-3Z" fill="#B9966A" />
      <Rect x={82} y={-4} width={156} height={62} fill="#7B5438" />
      <Rect x={86} y={0} width={148} height={54} fill="#C5DAE6" />
      <Path d="M124 54V44q36-12 72 0v10Z" fill="#FFFFFF" />
      <Path d="M144 42q2-11 10-12 0-9 6-9t6 9q8 1 10 12Z" fill="#4F7D62" />
      <Path
        d="M160 4v42M160 4l-22 40M160 4l22 40M160 4l-11 40M160 4l11 40"
        stroke="#B98A52"
        strokeWidth={0.8}
      />
      <Path d="M86 0h40v54H86ZM194 0h40v54h-40Z" fill="#FBF7EC" />
      <Path
        d="M106 0v54M126 0v54M86 18h40M86 36h40M194 0v54M214 0v54M194 18h40M194 36h40"
        stroke="#A07C52"
        strokeWidth={1.5}
      />
      <RepeatedPath x={-3} y={-14} interval={318} d="h8v120h-8Z" fill="#7B5438" />
      <Band top={98} fill="#C9C78A" />
      <Band top={96} bottom={101} fill="#B9966A" />
      <RepeatedPath x={-10} y={150} interval={400} d="h200v52h-200Z" fill="#BDBD7C" />
      <Band top={149} bottom={152} fill="#8C9A66" />
      <Band top={201} bottom={204} fill="#8C9A66" />
      <RepeatedPath x={90} y={101} interval={200} d="h1v48h-1Zm0 103h1v76h-1Z" fill="#A5A96C" />
    </>
  );
}

function Furniture(): ReactElement {
  return (
    <>
      {/* Desk and lamp */}
      <Ellipse cx={62} cy={144} rx={54} ry={7} fill="#2A204A" opacity={0.16} />
      <Path d="M14 96h30v50H14ZM100 96h7v50h-7ZM44 96h56v9H44Z" fill="#8A5A36" />
      <Path d="M17 101h24v12H17ZM17 116h24v12H17ZM17 131h24v12H17Z" fill="#B27C4B" />
      <Path d="M26 106h6v2h-6ZM26 121h6v2h-6ZM26 136h6v2h-6Z" fill="#F1D58A" />
      <Rect x={9} y={89} width={103} height={8} rx={2} fill="#B27C4B" />
      <Path d="M17 89v-3h6V68h3v18h6v3ZM18 58h13l5 13H13Z" fill="#3F7F78" />
      {/* Chair */}
      <Ellipse cx={152} cy={156} rx={30} ry={6} fill="#2A204A" opacity={0.16} />
      <Path d="M133 64h5v84h-5ZM166 64h5v84h-5Z" fill="#744A2C" />
      <Rect x={130} y={63} width={44} height={13} rx={4} fill="#B27C4B" />
      <Path
        d="M128 116h6v42h-6ZM170 116h6v42h-6ZM128 114h48v7h-48ZM138 84h28v5h-28Z"
        fill="#9A673E"
      />
      <Path d="M134 105h36l7 10h-50Z" fill="#C4503C" />
      {/* Light from the television */}
      <Path d="M216 142h52l14 52h-84Z" fill="#FFFBE0" opacity={0.45} />
      {/* Box */}
      <Ellipse cx={86} cy={234} rx={42} ry={5} fill="#2A204A" opacity={0.16} />
      <Path d="M52 194h60v41H52Z" fill="#D6A263" />
      <Path d="m112 194 11-11v40l-11 12Z" fill="#B9834A" />
      <Path d="m49 193 13-12h64l-12 12Z" fill="#EBC58C" />
      <Path d="M49 193h65l12-12v7l-12 12H49Z" fill="#A9733E" />
      {/* Bag */}
      <Ellipse cx={180} cy={234} rx={36} ry={5} fill="#2A204A" opacity={0.16} />
      <Path d="M167 198c0-24 26-24 26 0" fill="none" stroke="#273E63" strokeWidth={4} />
      <Path d="M155 194h50l6 34q0 7-7 7h-48q-7 0-7-7Z" fill="#44679E" />
      <Path d="M155 194h50l1 6h-52Z" fill="#273E63" />
      {/* Floor cushion */}
      <Path d="M254 208q26-4 48 0l9 22q-34 6-64 0Z" fill="#8E5B86" />
      <Path d="M247 230q30 6 64 0-2 5-6 5-28 4-53 0-4 0-5-5ZM276 217h6v3h-6Z" fill="#714469" />
    </>
  );
}

export const Room = memo(function RoomView(): ReactElement {
  return (
    <Artwork>
      <WallsAndFloor />
      <Furniture />
    </Artwork>
  );
});

export const Television = memo(function TelevisionView(): ReactElement {
  return (
    <SvgSprite x={242} y={108} size={96}>
      <Path
        d="m-2-24-13-17M-2-24l11-19M-24 28l-5 12M24 28l5 12"
        stroke="#4A3029"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Rect x={-36} y={-24} width={72} height={54} rx={6} fill="#6B4532" />
      <Rect x={-31} y={-19} width={50} height={43} rx={8} fill="#9FD3E0" />
      <Path d="m-28 20 18-24h8l18 24Z" fill="#4F7FB0" />
      <Path d="m-16 4 6-8h8l6 8-6-2-4 3-4-3Z" fill="#FFFFFF" />
      <Circle cx={27} cy={-10} r={4} fill="#E9DDC2" />
      <Path d="M23 4h9v2h-9ZM23 10h9v2h-9ZM23 16h9v2h-9Z" fill="#E9DDC2" />
    </SvgSprite>
  );
});
