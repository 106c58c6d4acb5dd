/** The Profile tab: the avatar, the settings and the account. */
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccountRows } from '../../components/account/AccountRows';
import { Deferred } from '../../components/Deferred';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { AvatarCard } from './components/AvatarCard';
import { Settings } from './components/Settings';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'account', 'common', 'progress']);
  const navigation = useStackNavigation();
  return (
    <Screen header={<TopBar title={t('common:tabs.profile')} />}>
      <View className="gap-1">
        <AvatarCard />
        <Row
          leading={<Icon source={ChartColumn} />}
          title={t('progress:title')}
          detail={t('progress:summary')}
          onPress={() => navigation.navigate('Progress')}
        />
      </View>
      <Deferred>
        <Section title={t('account:title')}>
          <AccountRows />
        </Section>
        <Section title={t('settings')}>
          <Settings />
        </Section>
        <Section title={t('more')}>
          <Row
            leading={<Icon source={Info} />}
            title={t('credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
          <Row
            leading={<Icon source={RotateCcw} color="error" />}
            title={t('reset.title')}
            color="error"
            onPress={() => navigation.navigate('ResetProgress')}
          />
        </Section>
      </Deferred>
    </Screen>
  );
}
