/** A page with a space for each Grand Master's seal. An earned seal replays what its Master told. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Incremental } from '../../../components/Incremental';
import { Seal } from '../../../components/story/Seal';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { getBoss, listCities } from '../../../data/story';
import type { City } from '../../../data/types';
import { getCityProgress } from '../../../game/story/cities';
import { useTable } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';

const SEAL_SIZE = 88;
const INITIAL_SEAL_COUNT = 4;
const CELL_CLASSES = 'w-1/2 items-center px-2 py-3';

function EarnedSeal({ city }: { city: City }): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useStackNavigation();
  const { name, seal, victoryConversationId } = getBoss(city.bossId);
  return (
    <Touchable
      accessibilityHint={t('seals.replayHint')}
      className={CELL_CLASSES}
      onPress={() => navigation.navigate('Dialogue', { conversationId: victoryConversationId })}
    >
      <Seal glyph={seal.glyph} size={SEAL_SIZE} />
      <Typography variant="label" className="pt-2 text-center">
        {`${seal.reading} · ${seal.meaning}`}
      </Typography>
      <Typography variant="note" color="muted" className="text-center">
        {`${name}, ${city.name}`}
      </Typography>
    </Touchable>
  );
}

function EmptySlot({ city }: { city: City }): ReactElement {
  const { t } = useTranslation('journal');
  return (
    <View accessible className={CELL_CLASSES}>
      <View
        className="items-center justify-center rounded-button border-2 border-dashed border-paper-line"
        style={{ width: SEAL_SIZE, height: SEAL_SIZE }}
      >
        <Typography variant="title" color="muted">
          {city.order}
        </Typography>
      </View>
      <Typography variant="label" className="pt-2 text-center">
        {city.name}
      </Typography>
      <Typography variant="note" color="muted" className="text-center">
        {t('seals.missing')}
      </Typography>
    </View>
  );
}

export function SealBook(): ReactElement {
  const { t } = useTranslation('journal');
  const progressTable = useTable('cities');
  const cities = listCities();
  const earnedCities = cities.filter(city => getCityProgress(city, progressTable).sealEarned);
  return (
    <>
      <View className="gap-1">
        <Typography variant="strong">
          {t('seals.progress', { earnedCount: earnedCities.length, totalCount: cities.length })}
        </Typography>
        <Typography variant="note" color="muted">
          {t(earnedCities.length === 0 ? 'seals.empty' : 'seals.help')}
        </Typography>
      </View>
      <View className="flex-row flex-wrap rounded-input border border-paper-line bg-paper py-2">
        <Incremental initialCount={INITIAL_SEAL_COUNT}>
          {cities.map(city =>
            earnedCities.includes(city) ? (
              <EarnedSeal key={city.id} city={city} />
            ) : (
              <EmptySlot key={city.id} city={city} />
            ),
          )}
        </Incremental>
      </View>
    </>
  );
}
