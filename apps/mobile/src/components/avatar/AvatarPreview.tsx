/** The traveller on the road. The sky behind the head is plain, so that hair and face stand out. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { getAvatarLook, type Avatar } from '../../data/avatar';
import { Deferred } from '../Deferred';
import { FIGURE_ASPECT_RATIO } from '../people';
import { StandingFigure } from '../story/StandingFigure';

interface AvatarPreviewProps {
  avatar: Avatar;
  figureHeight: number;
}

const Landscape = memo(function LandscapeView(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 520 226" preserveAspectRatio="xMidYMax slice">
        <Rect width={520} height={226} fill="#CBE6F2" />
        <Circle cx={392} cy={66} r={22} fill="#F07B4F" />
        <Path d="M104 62a9 9 0 0 1 10-12 17 17 0 0 1 32-5 12 12 0 0 1 20 17z" fill="#FFFFFF" />
        <Path d="M262 172q60-36 86-92h26q26 56 86 92z" fill="#93A3D3" />
        <Path d="M366 80h8q26 56 86 92h-70z" fill="#8091C5" />
        <Path d="M348 80h26q6 13 14 25l-11-5-7 9-9-9-9 9-6-9-12 5q8-12 14-25z" fill="#FFFFFF" />
        <Path d="M0 150q120-36 250 4 130 10 270-8v80H0z" fill="#B9DAA4" />
        <Path d="M0 184q130-26 270-8 130-14 250 2v48H0z" fill="#96C781" />
        <Path d="M176 226q20-28 74-42 34-12-16-34 76 18 62 36-8 16 48 40z" fill="#FAF2DA" />
        <Path d="M136 180l3-46h6l3 46z" fill="#7A5647" />
        <Circle cx={122} cy={128} r={19} fill="#F2B0C6" />
        <Circle cx={162} cy={128} r={19} fill="#F2B0C6" />
        <Circle cx={142} cy={114} r={25} fill="#FACBDA" />
      </Svg>
    </View>
  );
});

function AvatarPreviewView({ avatar, figureHeight }: AvatarPreviewProps): ReactElement {
  return (
    <View className="items-center overflow-hidden rounded-card bg-inset px-4 py-2">
      <Deferred>
        <Landscape />
      </Deferred>
      <View style={{ width: figureHeight * FIGURE_ASPECT_RATIO, height: figureHeight }}>
        <Deferred phase="mount">
          <StandingFigure look={getAvatarLook(avatar)} height={figureHeight} />
        </Deferred>
      </View>
    </View>
  );
}

/** Memoised, so that typing a name does not redraw the figure. */
export const AvatarPreview = memo(AvatarPreviewView);
