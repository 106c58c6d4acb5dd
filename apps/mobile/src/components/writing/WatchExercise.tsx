/** The first guide level: the model writes itself. */
import Brush from 'lucide-react-native/icons/brush';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { getGlyph } from '../../data/glyphs';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../Button';
import { Typography } from '../Typography';
import { StrokeOrderPlayer } from './StrokeOrderPlayer';

interface WatchExerciseProps {
  glyph: string;
  onWatched?(): void;
}

export function WatchExercise({ glyph, onWatched }: WatchExerciseProps): ReactElement {
  const { t } = useTranslation('writing');
  const { printedFormNote } = getGlyph(glyph);
  return (
    <View className="flex-1 gap-2 px-5 pb-3 pt-2">
      <ScrollView className="flex-1" contentContainerClassName="grow gap-2">
        <StrokeOrderPlayer glyph={glyph} />
        {printedFormNote !== null && (
          <Typography variant="note" color="muted" className="text-center">
            {printedFormNote}
          </Typography>
        )}
      </ScrollView>
      {onWatched && <Button label={t('startTracing')} icon={Brush} onPress={() => onWatched()} />}
    </View>
  );
}
