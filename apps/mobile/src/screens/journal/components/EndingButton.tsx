/** Opens the ending once the last Master has told their story, and replays it afterwards. */
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useSaveSelector } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { getEndingStatus } from '../../../store/ending';

export function EndingButton(): ReactElement | null {
  const { t } = useTranslation('ending');
  const navigation = useStackNavigation();
  const status = useSaveSelector(getEndingStatus);
  if (status === 'locked') {
    return null;
  }
  return (
    <Button
      label={t(`journal.${status}`)}
      onPress={() => navigation.navigate('Ending', { isReplay: status === 'finished' })}
    />
  );
}
