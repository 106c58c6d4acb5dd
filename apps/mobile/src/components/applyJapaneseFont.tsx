/** Sets Japanese inside interface text in the bundled font. A system font may show Chinese forms. */
import { Children, type ReactNode } from 'react';
import { Text } from 'react-native';
import { FONTS, JAPANESE_FONT_SIZES } from '../theme/tokens';

/** The group makes `split` put each Japanese run at an odd index. */
const JAPANESE_RUN = /([\u2e80-\u30ff\u3400-\u9fff\uff01-\uff9f]+)/;

export function containsJapanese(child: ReactNode): child is string {
  return typeof child === 'string' && JAPANESE_RUN.test(child);
}

export function applyJapaneseFont(children: ReactNode, surroundingFontSize: number): ReactNode {
  const style = {
    fontFamily: FONTS.japanese,
    fontSize: Math.max(surroundingFontSize, JAPANESE_FONT_SIZES.small),
  };
  return Children.map(children, child => {
    if (!containsJapanese(child)) {
      return child;
    }
    return child.split(JAPANESE_RUN).map((run, index) =>
      index % 2 === 0 ? (
        run
      ) : (
        <Text key={index} style={style}>
          {run}
        </Text>
      ),
    );
  });
}
