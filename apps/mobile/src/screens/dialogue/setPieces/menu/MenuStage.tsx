/** The kissaten: the player orders aloud for the speaker, and the dish that was named arrives. */
import type { ReactElement } from 'react';
import { SlideInRight } from 'react-native-reanimated';
import { PLAYER_ID } from '../../../../data/types';
import { useTranslation } from '../../../../i18n/useTranslation';
import { Actor, RECEIVER_EXPRESSIONS, SENDER_EXPRESSIONS } from '../canvas/Actor';
import { ReactionBubble } from '../canvas/ReactionBubble';
import { MOVE_DURATION_MS, WordSprite } from '../canvas/Sprite';
import { SetPieceLayout } from '../SetPieceLayout';
import { useRound, type StageProps } from '../useRound';
import { useWordCaption } from '../useWordCaption';
import { Booth, Table } from './CafeArt';
import { MenuCard } from './MenuCard';

const DISH_ENTRANCE = SlideInRight.duration(MOVE_DURATION_MS);

export function MenuStage(props: StageProps<'menu'>): ReactElement {
  const { t } = useTranslation('setPieces');
  const { round, flow } = props;
  const controller = useRound(props);
  const { outcome, shownAnswer } = controller;
  const word = useWordCaption(shownAnswer?.itemId ?? round.expectedItemId);
  return (
    <SetPieceLayout
      controller={controller}
      defaultPrompt={t('menu.prompt')}
      outcomeText={t(outcome === 'correct' ? 'menu.correct' : 'menu.wrong', { word })}
      controls={
        <MenuCard
          dishes={round.dishes}
          onOrder={({ itemId, order }) => controller.startAttempt({ itemId }, order)}
        />
      }
    >
      <Booth />
      <Actor
        speakerId={flow.state.line.npcId}
        x={78}
        y={258}
        height={224}
        expression={RECEIVER_EXPRESSIONS[outcome]}
      />
      <Actor
        speakerId={PLAYER_ID}
        x={244}
        y={262}
        height={224}
        facing="left"
        expression={SENDER_EXPRESSIONS[outcome]}
      />
      <Table />
      {shownAnswer && (
        <WordSprite
          itemId={shownAnswer.itemId}
          x={160}
          y={178}
          size={84}
          entering={DISH_ENTRANCE}
        />
      )}
      <ReactionBubble outcome={outcome} x={128} y={72} />
    </SetPieceLayout>
  );
}
