/** A sentence's English: shown on Easy, and behind a tap on the other difficulties. */
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { useEnglishText } from '../../../components/japanese/useEnglishText';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import type { Sentence } from '../../../data/types';
import { hasEnglishByDefault } from '../../../game/difficulty';
import { useProfile } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';

export function Translation({ sentence }: { sentence: Sentence }): ReactElement {
  const { t } = useTranslation('dialogue');
  const { difficulty } = useProfile();
  const english = useEnglishText(sentence);
  const [isRequested, setIsRequested] = useState(false);
  if (isRequested || hasEnglishByDefault(difficulty)) {
    return <Typography variant="strong">{english}</Typography>;
  }
  return (
    <Touchable
      feedback="dim"
      className="min-h-target flex-row items-center gap-1.5 self-start"
      onPress={() => setIsRequested(true)}
    >
      <Icon source={Eye} size="small" />
      <Typography variant="label" color="muted">
        {t('showEnglish')}
      </Typography>
    </Touchable>
  );
}
