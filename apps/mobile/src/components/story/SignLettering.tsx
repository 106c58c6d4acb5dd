/** The text on a signboard in a scene: Fumi's faded strokes, or the player's own. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getScene } from '../../data/scenes';
import { getSign } from '../../data/story';
import { useRecord } from '../../hooks/useSave';
import { Handwriting } from '../writing/Handwriting';
import { ModelGlyph } from '../writing/ModelGlyph';
import { getTargetRect, scaleRect } from './sceneGeometry';

interface SignLetteringProps {
  signId: string;
  /** Points per scene unit. */
  scale: number;
  /** Animates the player's strokes. */
  isReplayed?: boolean;
}

export const SignLettering = memo(function SignLetteringView({
  signId,
  scale,
  isReplayed = false,
}: SignLetteringProps): ReactElement {
  const inks = useRecord('signInk', signId);
  const { districtId, glyphs } = getSign(signId);
  const frame = scaleRect(getTargetRect({ kind: 'sign', id: signId, districtId }), scale);
  const color = getScene(districtId).sign?.inkColor;
  const size = Math.min(frame.height, frame.width / (inks ?? glyphs).length);
  return (
    <View
      testID={inks ? 'sign-ink' : 'sign-faded'}
      className={`pointer-events-none absolute flex-row items-center justify-center ${inks ? 'opacity-100' : 'opacity-20'}`}
      style={frame}
    >
      {inks
        ? inks.map(({ ink }, index) => (
            <Handwriting
              key={index}
              ink={ink}
              size={size}
              color={color}
              replayCount={Number(isReplayed)}
            />
          ))
        : glyphs.map((glyph, index) => (
            <ModelGlyph key={index} glyph={glyph} size={size} color={color} />
          ))}
    </View>
  );
});
