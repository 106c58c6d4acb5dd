/** Sets Japanese inside interface text in the bundled font. A system font may show Chinese forms. */
import { Children, type ReactNode } from 'react';
import { Text } from 'react-native';
import { insertWordJoiners, JAPANESE_RUN } from '../lib/japaneseRuns';
import { FONTS, JAPANESE_FONT_SIZES } from '../theme/tokens';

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
          {insertWordJoiners(run)}
        </Text>
      ),
    );
  });
}
