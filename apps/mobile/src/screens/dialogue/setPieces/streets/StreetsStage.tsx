/** Kyoto's grid: the player walks the spoken route, and only then sees what stands at its end. */
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Circle } from 'react-native-svg';
import type { Point } from '../../../../data/glyphs';
import type { StreetMove } from '../../../../data/types';
import { getLandmarkItemId, traceRoute, type Waypoint } from '../../../../game/setPieces/streets';
import { useTranslation } from '../../../../i18n/useTranslation';
import { Halo } from '../canvas/Halo';
import { ReactionBubble } from '../canvas/ReactionBubble';
import { POP_IN, SvgSprite, WordSprite } from '../canvas/Sprite';
import { SetPieceLayout } from '../SetPieceLayout';
import { useRound, type StageProps } from '../useRound';
import { useWordCaption } from '../useWordCaption';
import { MoveButtons } from './MoveButtons';
import { StreetGrid, toCanvasPoint } from './StreetsArt';
import { Walker } from './Walker';

const BUILDING_OFFSET = { x: 44, y: -12 };
const BUBBLE_OFFSET = { x: 8, y: -44 };

/** The building stands beside the avatar, on the side nearer the middle of the map. */
function getBuildingCenter(position: Waypoint): Point {
  const { x, y } = toCanvasPoint(position);
  return { x: x + (position.x > 0 ? -1 : 1) * BUILDING_OFFSET.x, y: y + BUILDING_OFFSET.y };
}

export function StreetsStage(props: StageProps<'streets'>): ReactElement {
  const { t } = useTranslation('setPieces');
  const { itemId, expectedMoves } = props.round;
  const controller = useRound(props);
  const { outcome } = controller;
  const [moves, setMoves] = useState<StreetMove[]>([]);
  const route = traceRoute(moves, expectedMoves.length);
  const { position, isFinished, isOutsideGrid } = route;
  const buildingItemId = outcome === 'correct' ? itemId : getLandmarkItemId(position, itemId);
  const buildingCenter = getBuildingCenter(position);
  const avatarPoint = toCanvasPoint(position);
  const word = useWordCaption(buildingItemId);
  const arrivalText = t(outcome === 'correct' ? 'streets.correct' : 'streets.wrong', { word });

  function addMove(move: StreetMove): void {
    const nextMoves = [...moves, move];
    setMoves(nextMoves);
    if (traceRoute(nextMoves, expectedMoves.length).isFinished) {
      controller.startAttempt({ moves: nextMoves });
    } else {
      AccessibilityInfo.announceForAccessibility(t('streets.nextCorner'));
    }
  }

  return (
    <SetPieceLayout
      controller={controller}
      defaultPrompt={t('streets.prompt')}
      outcomeText={isOutsideGrid ? t(`streets.outside.${position.heading}`) : arrivalText}
      controls={<MoveButtons route={route} onMove={addMove} onReset={() => setMoves([])} />}
      onRetry={() => setMoves([])}
    >
      <StreetGrid />
      <Walker route={route} outcome={outcome} onMove={addMove} />
      {isOutsideGrid && (
        <ReactionBubble
          outcome={outcome}
          x={avatarPoint.x + BUBBLE_OFFSET.x}
          y={avatarPoint.y + BUBBLE_OFFSET.y}
        />
      )}
      {isFinished && !isOutsideGrid && (
        <>
          <SvgSprite size={56} entering={POP_IN} {...buildingCenter}>
            <Circle r={26} fill="#FFFFFF" stroke="#5E6B7D" strokeWidth={2} />
          </SvgSprite>
          {outcome === 'correct' && <Halo size={68} {...buildingCenter} />}
          <WordSprite itemId={buildingItemId} size={38} entering={POP_IN} {...buildingCenter} />
        </>
      )}
    </SetPieceLayout>
  );
}
