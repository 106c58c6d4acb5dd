/** The player's first clean writing of a character beside their best. Empty until there is one. */
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_STARS, type InkSample } from '../../game/writing/progress';
import { useRecord } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { DeferredBox } from '../DeferredBox';
import { Icon } from '../Icon';
import { Typography } from '../Typography';
import { Handwriting } from '../writing/Handwriting';
import { Paper } from '../writing/Paper';
import { StarRating } from '../writing/StarRating';

const STAR_SIZE = 12;

interface SampleViewProps {
  label: string;
  sample: InkSample;
  size: number;
}

function SampleView({ label, sample, size }: SampleViewProps): ReactElement {
  return (
    <View style={{ width: size }}>
      <Paper size={size}>
        <Handwriting ink={sample.ink} size={size} />
      </Paper>
      <View className="flex-row flex-wrap items-center justify-between pt-1">
        <Typography variant="label">{label}</Typography>
        <DeferredBox height={STAR_SIZE} width={MAX_STARS * STAR_SIZE}>
          <StarRating stars={sample.stars} size={STAR_SIZE} />
        </DeferredBox>
      </View>
      <Typography variant="note" color="muted">
        {moment(sample.at).format('ll')}
      </Typography>
    </View>
  );
}

export function InkComparison({
  glyph,
  paperSize,
}: {
  glyph: string;
  paperSize: number;
}): ReactElement | null {
  const { t } = useTranslation('writingHub');
  const glyphInk = useRecord('glyphInk', glyph);
  if (!glyphInk) {
    return null;
  }
  return (
    <View className="flex-row justify-center gap-1.5">
      <SampleView label={t('notebook.first')} sample={glyphInk.first} size={paperSize} />
      <View className="justify-center" style={{ height: paperSize }}>
        <Icon source={ArrowRight} size="small" />
      </View>
      <SampleView label={t('notebook.best')} sample={glyphInk.best} size={paperSize} />
    </View>
  );
}
