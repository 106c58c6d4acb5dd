/** A character's model on a square of practice paper. */
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { ModelGlyph } from '../writing/ModelGlyph';
import { Paper } from '../writing/Paper';

export function ModelTile(props: ComponentProps<typeof ModelGlyph>): ReactElement {
  return (
    <View accessible role="img" aria-label={props.glyph} accessibilityLanguage="ja">
      <Paper size={props.size}>
        <ModelGlyph {...props} />
      </Paper>
    </View>
  );
}
