/** The player on the street grid, with their trail and markers for ahead, left and right. */
import { useEffect, useState, type ReactElement } from 'react';
import { Circle, Path, Polyline, Text as SvgText } from 'react-native-svg';
import type { Pose } from '../../../../components/people';
import { PLAYER_ID, STREET_MOVES, type StreetMove } from '../../../../data/types';
import {
  applyMove,
  getHeadingDegrees,
  type Route,
  type Waypoint,
} from '../../../../game/setPieces/streets';
import { interpolatePoint } from '../../../../game/strokes/geometry';
import { useTranslation } from '../../../../i18n/useTranslation';
import { FONTS, SIZES } from '../../../../theme/tokens';
import { Actor, SENDER_EXPRESSIONS } from '../canvas/Actor';
import { Artwork } from '../canvas/Artwork';
import { CanvasButton, MOVE_DURATION_MS, SvgSprite } from '../canvas/Sprite';
import type { Outcome } from '../useRound';
import { toCanvasPoint } from './StreetsArt';

const FIGURE_HEIGHT = 50;
/** The feet stand this far below the position, so that the figure leaves all four markers clear. */
const FEET_OFFSET = 18;
const MARKER_DISTANCE_IN_BLOCKS = { horizontal: 0.5, vertical: 0.77 };
const WALK_POSES: Pose[] = ['walk-1', 'walk-2', 'walk-1', 'stand'];
const POSE_DURATION_MS = MOVE_DURATION_MS / (WALK_POSES.length - 1);

/** Plays the walking frames once after each move. */
function useWalkPose(moveCount: number): Pose {
  const [pose, setPose] = useState<Pose>('stand');
  useEffect(() => {
    const poses: Pose[] = moveCount === 0 ? [] : WALK_POSES;
    const timeouts = poses.map((nextPose, index) =>
      setTimeout(() => setPose(nextPose), index * POSE_DURATION_MS),
    );
    return () => timeouts.forEach(clearTimeout);
  }, [moveCount]);
  return moveCount === 0 ? 'stand' : pose;
}

interface MoveMarkerProps {
  position: Waypoint;
  move: StreetMove;
  onPress(): void;
}

/** Hidden from screen readers, which have the same moves in MoveButtons. */
function MoveMarker({ position, move, onPress }: MoveMarkerProps): ReactElement {
  const { t } = useTranslation('setPieces');
  const next = applyMove(position, move);
  const distance = MARKER_DISTANCE_IN_BLOCKS[next.y === position.y ? 'horizontal' : 'vertical'];
  const center = toCanvasPoint(interpolatePoint(position, next, distance));
  return (
    <>
      <SvgSprite size={24} {...center}>
        <Circle
          r={10}
          fill={move === 'straight' ? '#14714B' : '#FFFFFF'}
          stroke="#14714B"
          strokeWidth={1.5}
        />
        {move === 'straight' ? (
          <Path
            d="M0-7 6 5 0 2-6 5Z"
            fill="#FFFFFF"
            transform={`rotate(${getHeadingDegrees(next.heading)})`}
          />
        ) : (
          <SvgText y={4.5} fontFamily={FONTS.bold} fontSize={13} fill="#14714B" textAnchor="middle">
            {t(`streets.initials.${move}`)}
          </SvgText>
        )}
      </SvgSprite>
      <CanvasButton
        testID={`marker-${move}`}
        aria-hidden
        tabIndex={-1}
        width={SIZES.target}
        height={SIZES.target}
        {...center}
        onPress={onPress}
      />
    </>
  );
}

interface WalkerProps {
  route: Route;
  outcome: Outcome;
  onMove(move: StreetMove): void;
}

export function Walker({ route, outcome, onMove }: WalkerProps): ReactElement {
  const { waypoints, position, isFinished } = route;
  const pose = useWalkPose(waypoints.length - 1);
  const { x, y } = toCanvasPoint(position);
  return (
    <>
      <Artwork>
        <Polyline
          points={waypoints
            .map(toCanvasPoint)
            .map(point => `${point.x},${point.y}`)
            .join(' ')}
          fill="none"
          stroke="#CC4A2B"
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
      </Artwork>
      {!isFinished &&
        STREET_MOVES.map(move => (
          <MoveMarker key={move} position={position} move={move} onPress={() => onMove(move)} />
        ))}
      <Actor
        speakerId={PLAYER_ID}
        x={x}
        y={y + FEET_OFFSET}
        height={FIGURE_HEIGHT}
        facing={position.heading === 'west' ? 'left' : 'right'}
        pose={pose}
        expression={SENDER_EXPRESSIONS[outcome]}
      />
    </>
  );
}
