/** The picture of a word. Screen readers skip it, because the text beside it gives the meaning. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { getPictureSvg } from '../data/pictures';

interface WordPictureProps {
  name: string;
  /** Width and height in points. */
  size: number;
}

function WordPictureView({ name, size }: WordPictureProps): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={getPictureSvg(name)} width={size} height={size} />
    </View>
  );
}

export const WordPicture = memo(WordPictureView);
