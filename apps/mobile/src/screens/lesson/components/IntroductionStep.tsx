/** One new character: its sound or meaning, its mnemonic, the brush writing it, and words with it. */
import Brush from 'lucide-react-native/icons/brush';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Mnemonic } from '../../../components/glyph/Mnemonic';
import { WordRow } from '../../../components/glyph/WordRow';
import { Typography } from '../../../components/Typography';
import { StrokeOrderPlayer } from '../../../components/writing/StrokeOrderPlayer';
import { getGlyph } from '../../../data/glyphs';
import type { Item } from '../../../data/types';
import { listTeachingWords } from '../../../game/lesson/material';
import { createKanaSample, createWordSample } from '../../../game/writing/sampleWords';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTable } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import type { StepProps } from '../useLessonFlow';
import { ItemPrompt } from './ItemPrompt';
import { StepLayout } from './StepLayout';

const PAPER_SIZES = { compact: 156, regular: 232 };

export function IntroductionStep({ flow, item }: StepProps & { item: Item }): ReactElement {
  const { t } = useTranslation('writing');
  const items = useTable('items');
  const paperSize = PAPER_SIZES[useIsCompact() ? 'compact' : 'regular'];
  const { printedFormNote } = getGlyph(item.jp);
  const action = (
    <Button
      testID="lesson-next"
      label={t('startTracing')}
      icon={Brush}
      onPress={flow.advanceStep}
    />
  );
  return (
    <>
      <ItemPrompt item={item} />
      <StepLayout actions={action}>
        {'mnemonic' in item && <Mnemonic text={item.mnemonic} />}
        <StrokeOrderPlayer glyph={item.jp} paperSize={paperSize} />
        {printedFormNote !== null && <Typography color="muted">{printedFormNote}</Typography>}
        <View className="border-t border-line">
          {item.kind === 'kana' && <WordRow word={createKanaSample(item)} />}
          {item.kind === 'kanji' &&
            listTeachingWords(item, items).map(word => (
              <WordRow key={word.id} word={createWordSample(word)} />
            ))}
        </View>
      </StepLayout>
    </>
  );
}
