/** The picture, name and premise of the game. The picture takes the height that the screen has spare. */
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import heroImage from '../../../assets/map/welcome.webp';
import { Typography } from '../../components/Typography';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTranslation } from '../../i18n/useTranslation';

const styles = StyleSheet.create({
  hero: { position: 'absolute', width: '100%', height: '100%' },
});

export function WelcomeIntro(): ReactElement {
  const { t } = useTranslation('onboarding');
  const isCompact = useIsCompact();
  return (
    <View className="grow gap-1.5">
      <View className={isCompact ? 'grow flex-row gap-3' : 'grow gap-4'}>
        <View className="min-h-20 flex-1 overflow-hidden rounded-card bg-inset">
          <Image aria-hidden source={heroImage} resizeMode="cover" style={styles.hero} />
        </View>
        <View className={isCompact ? 'flex-1 justify-center' : 'gap-0.5'}>
          <Typography role="heading" variant={isCompact ? 'title' : 'headline'}>
            Fudemichi
          </Typography>
          <Typography variant={isCompact ? 'label' : 'strong'}>{t('welcome.tagline')}</Typography>
        </View>
      </View>
      <Typography variant={isCompact ? 'note' : 'body'} color="muted">
        {t('welcome.intro')}
      </Typography>
    </View>
  );
}
