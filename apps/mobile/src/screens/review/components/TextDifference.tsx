/** Text with the parts that differ from another text marked. */
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { JapaneseLabel } from '../../../components/JapaneseLabel';
import { Typography } from '../../../components/Typography';
import { toRomaji } from '../../../game/language';
import type { TextPart } from '../../../game/questions/textDifference';

interface TextDifferenceProps {
  parts: readonly TextPart[];
  isRomaji: boolean;
}

export function TextDifference({ parts, isRomaji }: TextDifferenceProps): ReactElement {
  const content = parts.map(({ text, isDifferent }, index) =>
    isDifferent ? (
      <Text key={index} testID="difference" className="bg-reward-tint underline">
        {text}
      </Text>
    ) : (
      text
    ),
  );
  if (isRomaji) {
    return <Typography variant="title">{content}</Typography>;
  }
  return (
    <>
      <JapaneseLabel size="small">{content}</JapaneseLabel>
      <Typography variant="note" color="muted">
        {toRomaji(parts.map(part => part.text).join(''))}
      </Typography>
    </>
  );
}
