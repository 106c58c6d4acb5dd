/** After the test: the characters that are left to learn. */
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useTranslation } from '../../../i18n/useTranslation';
import type { StepProps } from '../useLessonFlow';
import { GlyphTiles } from './GlyphTiles';
import { StepLayout } from './StepLayout';

export function MissedStep({ flow, itemIds }: StepProps & { itemIds: string[] }): ReactElement {
  const { t } = useTranslation(['lesson', 'common']);
  return (
    <StepLayout
      isCentered
      title={t('missed.title', { count: itemIds.length })}
      message={t('missed.message')}
      actions={
        <Button testID="lesson-next" label={t('common:continue')} onPress={flow.advanceStep} />
      }
    >
      <GlyphTiles itemIds={itemIds} />
    </StepLayout>
  );
}
