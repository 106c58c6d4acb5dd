/** The ninth seal names the player a Grand Master, above the reply in their own handwriting. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { DeferredBox } from '../../../components/DeferredBox';
import { CastleLayout } from '../../../components/story/CastleLayout';
import { SealAward } from '../../../components/story/SealAward';
import { Handwriting } from '../../../components/writing/Handwriting';
import { getAvatarLook } from '../../../data/avatar';
import { getEnding } from '../../../data/story';
import { NINTH_SEAL_GLYPH } from '../../../game/story/ending';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { useProfile } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import type { WrittenGlyphs } from '../../../store/tables/story';

export function TitleStep({
  inks,
  onFinish,
}: {
  inks: WrittenGlyphs;
  onFinish(): void;
}): ReactElement {
  const { t } = useTranslation('ending');
  const { avatar, displayName } = useProfile();
  const glyphSize = Math.floor(useContentWidth() / inks.length);
  return (
    <CastleLayout
      cityId={getEnding().cityId}
      look={getAvatarLook(avatar)}
      expression="happy"
      footer={<Button label={t('title.travel')} onPress={onFinish} />}
    >
      <SealAward
        glyph={NINTH_SEAL_GLYPH}
        title={t('title.name', { name: displayName })}
        detail={t('title.seal')}
      />
      <View
        accessible
        role="img"
        aria-label={t('title.reply', { text: inks.map(({ glyph }) => glyph).join('') })}
        className="flex-row justify-center"
      >
        {inks.map(({ ink }, index) => (
          <DeferredBox key={index} height={glyphSize}>
            <Handwriting ink={ink} size={glyphSize} />
          </DeferredBox>
        ))}
      </View>
    </CastleLayout>
  );
}
