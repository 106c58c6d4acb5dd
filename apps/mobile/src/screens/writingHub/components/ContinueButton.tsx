/** Opens practice where the player left off, or on the first row of hiragana. */
import Brush from 'lucide-react-native/icons/brush';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { describeGlyph } from '../../../components/writing/describeGlyph';
import { useSaveSelector } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { findPracticePosition } from '../../../store/writing';

const FIRST_ROW = ['あ', 'い', 'う', 'え', 'お'];

export function ContinueButton(): ReactElement {
  const { t } = useTranslation('writingHub');
  const { t: translateWriting } = useTranslation('writing');
  const navigation = useStackNavigation();
  const savedPosition = useSaveSelector(findPracticePosition);
  const position = savedPosition ?? {
    glyphs: FIRST_ROW,
    title: t('kana.row', { glyph: FIRST_ROW[0] }),
  };
  const name = position.title ?? describeGlyph(translateWriting, position.glyphs[0]).title;
  return (
    <Button
      icon={Brush}
      label={t(savedPosition ? 'continue' : 'start', { name })}
      onPress={() => navigation.navigate('Practice', position)}
    />
  );
}
