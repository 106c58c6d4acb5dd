/** The tatami room: the player searches the location that the line describes. */
import { useState, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ROOM_LOCATIONS, type RoomLocation } from '../../../../data/types';
import { useTranslation } from '../../../../i18n/useTranslation';
import { Note } from '../../components/Note';
import { Halo } from '../canvas/Halo';
import { POP_IN, SvgSprite, WordSprite } from '../canvas/Sprite';
import { SetPieceLayout } from '../SetPieceLayout';
import { useRound, type StageProps } from '../useRound';
import { useWordCaption } from '../useWordCaption';
import { LOCATION_CENTERS, LocationButton } from './LocationButton';
import { Room, Television } from './RoomArt';

const FOUND_ITEM_LIFT = 14;

function Magnifier({ location }: { location: RoomLocation }): ReactElement {
  return (
    <SvgSprite size={80} entering={POP_IN} {...LOCATION_CENTERS[location]}>
      <Path d="m17-17 15-15" stroke="#4A3029" strokeWidth={7} strokeLinecap="round" />
      <Circle r={22} fill="#FFFFFF" fillOpacity={0.25} stroke="#C4503C" strokeWidth={4} />
    </SvgSprite>
  );
}

export function RoomStage(props: StageProps<'room'>): ReactElement {
  const { t } = useTranslation('setPieces');
  const { itemId, expectedLocation } = props.round;
  const controller = useRound(props);
  const { outcome, shownAnswer } = controller;
  const [searchedLocations, setSearchedLocations] = useState<RoomLocation[]>([]);
  const shownLocation = shownAnswer?.location ?? expectedLocation;
  const { x, y } = LOCATION_CENTERS[shownLocation];
  const word = useWordCaption(itemId);

  function searchLocation(location: RoomLocation): void {
    setSearchedLocations([...searchedLocations, location]);
    controller.startAttempt({ location });
  }

  return (
    <SetPieceLayout
      controller={controller}
      defaultPrompt={t('room.prompt')}
      outcomeText={t(outcome === 'correct' ? 'room.correct' : 'room.wrong', {
        word,
        location: t(`room.locations.${shownLocation}`),
      })}
      controls={<Note kind="tip" text={t('room.tip')} />}
    >
      <Room />
      {ROOM_LOCATIONS.map(location => (
        <LocationButton
          key={location}
          location={location}
          isEmpty={searchedLocations.includes(location) && location !== expectedLocation}
          disabled={controller.attempt !== null}
          onPress={() => searchLocation(location)}
        />
      ))}
      <Television />
      {outcome === 'wrong' && <Magnifier location={shownLocation} />}
      {outcome === 'correct' && (
        <>
          <Halo size={68} x={x} y={y - FOUND_ITEM_LIFT} />
          <WordSprite itemId={itemId} size={42} entering={POP_IN} x={x} y={y - FOUND_ITEM_LIFT} />
        </>
      )}
    </SetPieceLayout>
  );
}
