/** The picture of a word. Screen readers skip it, because the text beside it gives the meaning. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { getPictureSvg } from '../data/pictures';
import { Deferred } from './Deferred';

interface WordPictureProps {
  name: string;
  /** Width and height in points. */
  size: number;
}

function WordPictureView({ name, size }: WordPictureProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {/* Parsing the SVG is slow, so the picture follows the text around it. */}
      <Deferred>
        <SvgXml xml={getPictureSvg(name)} width={size} height={size} />
      </Deferred>
    </View>
  );
}

export const WordPicture = memo(WordPictureView);
