/** Artwork of the inn's corridor, with an open sliding door for each recipient. */
import { memo, type ReactElement } from 'react';
import { Artwork, Band, RepeatedPath } from '../canvas/Artwork';

const LATTICE_PATH = `m7 0h1v150h-1Zm-7 0${'m0 21h15v1h-15Z'.repeat(6)}`;

export const Corridor = memo(function CorridorView({
  doorWidth,
}: {
  doorWidth: number;
}): ReactElement {
  const lanternX = doorWidth / 2 - 6;
  return (
    <Artwork>
      <Band fill="#C9A877" />
      <Band bottom={-18} fill="#4A3029" />
      <RepeatedPath y={-18} interval={10} d="h2.5v54h-2.5Z" fill="#A8835A" />
      <Band top={38} fill="#F0C87E" />
      <Band top={164} fill="#C9C78A" />
      <RepeatedPath x={3} y={40} interval={doorWidth} d="h15v150h-15Z" fill="#FBF3E0" />
      <RepeatedPath x={3} y={40} interval={doorWidth} d={LATTICE_PATH} fill="#B9966A" />
      <RepeatedPath
        x={-3}
        y={38}
        interval={doorWidth}
        d="h6v152h-6Zm21 0h2v152h-2Z"
        fill="#6B4532"
      />
      <Band top={33} bottom={41} fill="#5B3929" />
      <RepeatedPath
        x={lanternX}
        y={-6}
        interval={doorWidth}
        d="h5v-12h2v12h5v32h-12Z"
        fill="#4A3029"
      />
      <RepeatedPath
        x={lanternX}
        y={-3}
        interval={doorWidth}
        d="h12c10 5 10 21 0 26h-12c-10-5-10-21 0-26Z"
        fill="#FFF1C9"
      />
      <Band top={188} fill="#8A5A36" />
      <Band top={188} bottom={193} fill="#5B3929" />
      <Band top={208} bottom={246} fill="#A8423C" />
      <Band top={211} bottom={212.5} fill="#E5A552" />
    </Artwork>
  );
});
