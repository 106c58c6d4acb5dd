/** Clears all progress once the player has typed RESET, and the cloud save too if they tick it. */
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorNotice } from '../../components/account/ErrorNotice';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useAccount, useSession } from '../../hooks/useAccount';
import { useTranslation } from '../../i18n/useTranslation';
import { isResetKeyword, RESET_KEYWORD, resetProgress } from '../../store/reset';

export function ResetProgressScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const account = useAccount();
  const session = useSession();
  const [confirmation, setConfirmation] = useState('');
  const [isCloudTicked, setIsCloudTicked] = useState(false);
  const reset = useMutation({
    mutationFn: () =>
      resetProgress(account, { shouldDeleteCloudSave: isCloudTicked && session !== null }),
    onError: error => account.sync.reportFailure(error),
  });

  return (
    <Screen header={<TopBar leading="back" title={t('reset.title')} />}>
      <Typography color="muted">{t('reset.intro')}</Typography>
      {session && (
        <Touchable
          role="checkbox"
          aria-checked={isCloudTicked}
          feedback="dim"
          className="flex-row gap-3 border-y border-line py-3"
          onPress={() => setIsCloudTicked(!isCloudTicked)}
        >
          <Icon
            source={isCloudTicked ? SquareCheck : Square}
            color={isCloudTicked ? 'error' : 'muted'}
          />
          <View className="flex-1">
            <Typography variant="strong">{t('reset.deleteCloud')}</Typography>
            <Typography variant="note" color="muted">
              {t(isCloudTicked ? 'reset.cloudDeletedNote' : 'reset.cloudKeptNote')}
            </Typography>
          </View>
        </Touchable>
      )}
      <TextField
        label={t('reset.confirmation', { keyword: RESET_KEYWORD })}
        value={confirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setConfirmation}
      />
      {reset.isError && <ErrorNotice message={t('reset.cloudFailed')} />}
      <Button
        variant="destructive"
        label={t('reset.submit')}
        disabled={!isResetKeyword(confirmation)}
        isBusy={reset.isPending}
        onPress={() => reset.mutate()}
      />
    </Screen>
  );
}
