/** Artwork of the fish stall: the harbour behind the seller, and the counter in front. */
import { memo, type ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Artwork, Band, RepeatedPath } from '../canvas/Artwork';

export const Harbor = memo(function HarborView(): ReactElement {
  return (
    <Artwork>
      <Band fill="#CDE7EE" />
      <Circle cx={214} cy={66} r={20} fill="#FFF1C9" />
      <Path
        d="M-320 80-90 48l70 14 50-16 60 22 60 12ZM236 80l50-22 40 8 70-20 244 34Z"
        fill="#9DC3CE"
      />
      <Band top={78} fill="#5FA3C0" />
      <RepeatedPath y={92} interval={58} d="h20v2h-20Z" fill="#A6D3E2" />
      <RepeatedPath x={26} y={108} interval={66} d="h26v2h-26Z" fill="#A6D3E2" />
      <Path d="M246 86h54l-8 12h-40ZM270 74h17v12h-17Z" fill="#FBF7EC" />
      <Path d="M250 94h45l-3 4h-40ZM260 60h1.5v26H260ZM260 60v11h-15l4-5-4-6Z" fill="#D2553F" />
      <RepeatedPath x={-4} y={0} interval={318} d="h10v130h-10Z" fill="#8A5E3C" />
      <Band bottom={8} fill="#FBF3E0" />
      <RepeatedPath x={32} y={7} interval={64} d="h32a16 11 0 0 1-32 0Z" fill="#E9DDC2" />
      <RepeatedPath y={-160} interval={64} d="h32v168h-32Z" fill="#35619A" />
      <RepeatedPath y={7} interval={64} d="h32a16 11 0 0 1-32 0Z" fill="#294D7D" />
    </Artwork>
  );
});

export const Counter = memo(function CounterView(): ReactElement {
  return (
    <Artwork>
      <Band top={124} fill="#D9AC72" />
      <Band top={124} bottom={129} fill="#EBC793" />
      <Band top={166} bottom={167.5} fill="#C7975D" />
      <Band top={208} bottom={209.5} fill="#C7975D" />
      <Rect x={8} y={146} width={104} height={86} rx={7} fill="#B98A52" />
      <Rect x={8} y={138} width={104} height={89} rx={7} fill="#FAFBF8" />
      <Rect x={15} y={145} width={90} height={72} rx={4} fill="#C7E4EE" />
      <Path
        d="m20 152 9-3 3 9-9 3Zm66-2 10 2-2 9-10-2Zm-64 48 9 2-2 10-9-2Zm68 2 9-3 3 9-9 3Zm-38 6 8-2 2 8-8 2Zm2-58 8 1-1 7-8-1Z"
        fill="#F0FAFD"
      />
      <Path d="M18 200q20-52 84-38-16 50-84 38Z" fill="#6FA66B" />
      <Rect x={118} y={138} width={196} height={99} rx={16} fill="#1F4372" />
      <Rect x={118} y={134} width={196} height={99} rx={16} fill="#4479B8" />
      <Rect x={123} y={138} width={186} height={91} rx={12} fill="#2F5F9B" />
    </Artwork>
  );
});
