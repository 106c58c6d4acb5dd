/** The kana that follow from a rule, each beside the kana that it is made from. */
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ModelTile } from '../../../components/glyph/ModelTile';
import { Icon } from '../../../components/Icon';
import { Incremental } from '../../../components/Incremental';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Typography } from '../../../components/Typography';
import { ModelGlyph } from '../../../components/writing/ModelGlyph';
import { getGlyph } from '../../../data/glyphs';
import { getItem } from '../../../data/items';
import type { KanaItem } from '../../../data/types';
import { findBaseKana } from '../../../game/lesson/material';
import { useTranslation } from '../../../i18n/useTranslation';
import type { StepProps } from '../useLessonFlow';
import { StepLayout } from './StepLayout';

const PAPER_SIZE = 60;
const BASE_SIZE = 44;

function DerivedRow({ kana }: { kana: KanaItem }): ReactElement {
  const base = findBaseKana(kana);
  const baseStrokeCount = getGlyph((base ?? kana).jp).strokes.length;
  const markStrokeIndices = [...getGlyph(kana.jp).strokes.keys()].slice(baseStrokeCount);
  return (
    <View className="gap-2 border-b border-line py-2.5">
      <View className="flex-row items-center gap-3">
        {base && (
          <>
            <View accessible role="img" aria-label={base.jp} className="items-center">
              <ModelGlyph glyph={base.jp} size={BASE_SIZE} />
              <Typography variant="note" color="muted">
                {base.romaji}
              </Typography>
            </View>
            <Icon source={ArrowRight} size="small" />
          </>
        )}
        <ModelTile glyph={kana.jp} size={PAPER_SIZE} highlightedStrokeIndices={markStrokeIndices} />
        <Typography variant="title" className="flex-1">
          {kana.romaji}
        </Typography>
        {kana.audio !== null && <SpeakerButton path={kana.audio} />}
      </View>
      {/* A kana with no sound of its own is explained instead. */}
      {kana.audio === null && <Typography>{kana.mnemonic}</Typography>}
    </View>
  );
}

export function DerivedStep({ flow, itemIds }: StepProps & { itemIds: string[] }): ReactElement {
  const { t } = useTranslation(['lesson', 'common']);
  const kanaItems = itemIds.map(getItem).filter(item => item.kind === 'kana');
  return (
    <StepLayout
      title={t('derived.title', { count: kanaItems.length })}
      message={t('derived.message', { count: kanaItems.length })}
      actions={
        <Button testID="lesson-next" label={t('common:continue')} onPress={flow.advanceStep} />
      }
    >
      <View>
        <Incremental initialCount={2}>
          {kanaItems.map(kana => (
            <DerivedRow key={kana.id} kana={kana} />
          ))}
        </Incremental>
      </View>
    </StepLayout>
  );
}
