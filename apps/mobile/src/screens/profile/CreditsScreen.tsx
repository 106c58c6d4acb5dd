/** Names the source and the licence of each third-party asset. */
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Incremental } from '../../components/Incremental';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { useTranslation } from '../../i18n/useTranslation';
import { postToast } from '../../store/toast';
import { CREDITS } from './credits';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('profile');

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => postToast(t('credits.linkFailed', { url }), 'error'));
  }

  return (
    <Screen header={<TopBar leading="back" title={t('credits.title')} />}>
      <Typography>{t('credits.intro')}</Typography>
      <Typography>{t('credits.voices')}</Typography>
      <View>
        <Incremental initialCount={3}>
          {CREDITS.map(({ usage, name, owner, license, url }) => (
            <Row
              key={name}
              title={
                <>
                  <Typography variant="strong">{name}</Typography>
                  <Typography variant="note">{t(`credits.usage.${usage}`)}</Typography>
                </>
              }
              detail={`${owner} · ${license}`}
              onPress={() => openLink(url)}
            />
          ))}
        </Incremental>
      </View>
    </Screen>
  );
}
