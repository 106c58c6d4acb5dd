/** Artwork of the kissaten: a velvet booth under stained glass, and the table in front of it. */
import { memo, type ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import { Artwork, Band, RepeatedPath } from '../canvas/Artwork';

export const Booth = memo(function BoothView(): ReactElement {
  return (
    <Artwork>
      <Band fill="#6B4532" />
      <RepeatedPath y={-160} interval={32} d="h2v280h-2Z" fill="#5B3929" />
      <RepeatedPath x={22} y={84} interval={190} d="v-62a43 43 0 0 1 86 0v62Z" fill="#462B20" />
      <RepeatedPath x={27} y={80} interval={190} d="v-58a38 38 0 0 1 76 0v58Z" fill="#F6DFA4" />
      <RepeatedPath x={27} y={20} interval={190} d="a38 38 0 0 1 76 0Z" fill="#E5A552" />
      <RepeatedPath x={65} y={-14} interval={190} d="l13 17-13 17-13-17Z" fill="#4F9488" />
      <RepeatedPath
        x={41}
        y={4}
        interval={190}
        d="l7 8-7 8-7-8Zm48 0 7 8-7 8-7-8Z"
        fill="#C4503C"
      />
      <RepeatedPath x={27} y={20} interval={190} d="h76v3h-36.5v58h-3v-58h-36.5Z" fill="#462B20" />
      <Band top={100} fill="#8C2F35" />
      <RepeatedPath x={1} y={200} interval={40} d="v-94q0-14 19-14t19 14v94Z" fill="#AE4144" />
      <RepeatedPath
        x={20}
        y={116}
        interval={40}
        d="l3 3-3 3-3-3Zm0 28 3 3-3 3-3-3Z"
        fill="#8C2F35"
      />
      <Path d="M140 40h40l52 140H88Z" fill="#FFE9A8" opacity={0.16} />
      <Path d="M159-160h2V16h-2Z" fill="#2F1D17" />
      <Ellipse cx={160} cy={41} rx={9} ry={7} fill="#FFF6DA" />
      <Path d="M132 40a28 28 0 0 1 56 0Z" fill="#E5A552" />
      <Path d="M160 12q-13 8-13 28h26q0-20-13-28Z" fill="#4F9488" />
      <Rect x={130} y={37} width={60} height={5} rx={2} fill="#C4503C" />
    </Artwork>
  );
});

export const Table = memo(function TableView(): ReactElement {
  return (
    <Artwork>
      <Band top={170} fill="#B57F4E" />
      <Band top={170} bottom={175} fill="#CE9B66" />
      <Path d="M104 182h112l12 50H92Z" fill="#F7EEDA" />
      <Ellipse cx={160} cy={210} rx={52} ry={17} fill="#D8CBB0" />
      <Ellipse cx={160} cy={207} rx={52} ry={17} fill="#FFFFFF" />
      <Ellipse cx={160} cy={207} rx={37} ry={11} fill="#EEF0EE" />
      <Path d="M56 176h22l-3 30H59ZM242 176h22l-3 30h-16Z" fill="#E4F1F3" />
      <Path d="M59 186h16l-2 17H61ZM245 186h16l-2 17h-12Z" fill="#A9D3DF" />
      <Rect x={20} y={214} width={50} height={12} rx={6} fill="#FBF7EC" />
      <Path d="M16 222h58l-5 8H21Z" fill="#6B4532" />
      <Path d="M274 208h32q0 20-16 20t-16-20Z" fill="#C3C9CC" />
      <Path d="M273 208q4-10 14-11v-4h6v4q10 1 14 11Z" fill="#E4E8EA" />
    </Artwork>
  );
});
