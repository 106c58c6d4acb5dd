/** Picks the stage on which a round is played. */
import type { ReactElement } from 'react';
import type { StageName } from '../../../game/setPieces/rounds';
import { ClinicStage } from './clinic/ClinicStage';
import { CoinsStage } from './coins/CoinsStage';
import { ComedyStage } from './comedy/ComedyStage';
import { GiftsStage } from './gifts/GiftsStage';
import { MenuStage } from './menu/MenuStage';
import { RoomStage } from './room/RoomStage';
import { StreetsStage } from './streets/StreetsStage';
import type { StageProps } from './useRound';

export function SetPiece({ round, ...props }: StageProps<StageName>): ReactElement {
  switch (round.stage) {
    case 'coins':
      return <CoinsStage round={round} {...props} />;
    case 'menu':
      return <MenuStage round={round} {...props} />;
    case 'room':
      return <RoomStage round={round} {...props} />;
    case 'streets':
      return <StreetsStage round={round} {...props} />;
    case 'comedy':
      return <ComedyStage round={round} {...props} />;
    case 'clinic':
      return <ClinicStage round={round} {...props} />;
    case 'gifts':
      return <GiftsStage round={round} {...props} />;
  }
}
