/** Stands in for the text of a listening line, and reveals it when the line cannot be heard. */
import Ear from 'lucide-react-native/icons/ear';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { useClipStatus } from '../../../hooks/useAudio';
import { useProfile } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';

interface HiddenTextProps {
  clipPath: string;
  onReveal(): void;
}

export function HiddenText({ clipPath, onReveal }: HiddenTextProps): ReactElement {
  const { t } = useTranslation('dialogue');
  const { voiceVolume } = useProfile();
  const clipStatus = useClipStatus(clipPath);
  const isInaudible = clipStatus === 'failed' || voiceVolume === 0;

  useEffect(() => {
    if (isInaudible) {
      onReveal();
    }
  }, [isInaudible, onReveal]);

  return (
    <View className="flex-row items-center gap-2 rounded-button border border-dashed border-outline py-1 pl-3">
      <Icon source={Ear} color={clipStatus === 'playing' ? 'accent' : 'muted'} />
      <Typography variant="strong" className="flex-1">
        {t('listen')}
      </Typography>
      <Button label={t('showText')} variant="text" isSmall onPress={() => onReveal()} />
    </View>
  );
}
