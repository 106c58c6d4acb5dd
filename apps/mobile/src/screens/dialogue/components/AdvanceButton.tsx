/** The button that moves the conversation to its next step. */
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ConversationFlow } from '../hooks/useConversationFlow';

interface AdvanceButtonProps extends Pick<
  Partial<ComponentProps<typeof Button>>,
  'label' | 'variant'
> {
  flow: ConversationFlow;
}

export function AdvanceButton({ flow, label, variant }: AdvanceButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      testID="advance-dialogue"
      label={label ?? t('next')}
      variant={variant}
      onPress={() => flow.advanceStep()}
    />
  );
}
