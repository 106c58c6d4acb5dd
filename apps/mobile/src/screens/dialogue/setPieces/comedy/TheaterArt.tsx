/** Artwork of the comedy hall: curtains, lanterns, a gold screen and the duo's one microphone. */
import { memo, type ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import { Artwork, Band, RepeatedPath } from '../canvas/Artwork';

export const Theater = memo(function TheaterView(): ReactElement {
  return (
    <Artwork>
      <Band fill="#A8323A" />
      <RepeatedPath y={-160} interval={18} d="h7v340h-7Z" fill="#8C2731" />
      <Rect x={44} y={0} width={232} height={164} fill="#E9BE5E" />
      <Path d="M83 0h38v164H83ZM160 0h38v164h-38ZM237 0h39v164h-39Z" fill="#DBA947" />
      <Path d="M40 0h40Q76 70 40 110ZM280 0h-40q4 70 40 110Z" fill="#A8323A" />
      <Band top={160} fill="#C99459" />
      <Ellipse cx={160} cy={177} rx={104} ry={13} fill="#F3D596" />
      <Band top={192} fill="#2B2238" />
      <Band top={190} bottom={197} fill="#7B5438" />
      <Band bottom={2} fill="#6F1F2A" />
      <RepeatedPath y={1} interval={40} d="h40a20 12 0 0 1-40 0Z" fill="#6F1F2A" />
      <RepeatedPath
        x={14}
        y={-26}
        interval={40}
        d="h12c9 5 9 21 0 26h-12c-9-5-9-21 0-26Z"
        fill="#FFE9B8"
      />
      <RepeatedPath
        x={14}
        y={-29}
        interval={40}
        d="h12v3h-12Zm0 29h12v3h-12Zm-6.5-16h25v6h-25Z"
        fill="#D2553F"
      />
      <Ellipse cx={160} cy={183} rx={12} ry={3.5} fill="#3A3E49" />
      <Rect x={158.5} y={96} width={3} height={87} fill="#596069" />
      <Rect x={154} y={80} width={12} height={20} rx={3} fill="#3A3E49" />
      <Path d="M156 83h8v10h-8Z" fill="#D5D9DA" />
    </Artwork>
  );
});
