/** The fish market: the player puts the spoken price on the tray. A retry keeps the tray. */
import { useState, type ReactElement } from 'react';
import { readNumber } from '../../../../game/language';
import {
  addPiece,
  countPieces,
  DENOMINATIONS,
  getTotalYen,
  gradePayment,
  removePiece,
  type Tray,
} from '../../../../game/setPieces/coins';
import { useTranslation } from '../../../../i18n/useTranslation';
import { Actor, RECEIVER_EXPRESSIONS } from '../canvas/Actor';
import { Halo } from '../canvas/Halo';
import { ReactionBubble } from '../canvas/ReactionBubble';
import { WordSprite } from '../canvas/Sprite';
import { SetPieceLayout } from '../SetPieceLayout';
import { useRound, type StageProps } from '../useRound';
import { Counter, Harbor } from './MarketArt';
import { TrayStack } from './TrayStack';
import { Wallet } from './Wallet';

const UNSOLD_POSITION = { x: 60, y: 180 };
const SOLD_POSITION = { x: 216, y: 76 };

export function CoinsStage(props: StageProps<'coins'>): ReactElement {
  const { t } = useTranslation('setPieces');
  const { round, flow } = props;
  const controller = useRound(props);
  const { outcome } = controller;
  const [tray, setTray] = useState<Tray>([]);
  const yen = getTotalYen(tray);
  const { reading } = readNumber(yen, '円');
  return (
    <SetPieceLayout
      controller={controller}
      defaultPrompt={t('coins.prompt')}
      outcomeText={t(`coins.${gradePayment(tray, round.priceYen)}`, { yen, reading })}
      controls={
        <Wallet
          tray={tray}
          onAdd={denomination => setTray(current => addPiece(current, denomination))}
          onPay={() => controller.startAttempt({ tray })}
        />
      }
    >
      <Harbor />
      <Actor
        speakerId={flow.state.line.npcId}
        x={104}
        y={208}
        height={196}
        expression={RECEIVER_EXPRESSIONS[outcome]}
      />
      <Counter />
      {outcome === 'correct' && <Halo size={104} {...SOLD_POSITION} />}
      <WordSprite
        itemId={round.itemId}
        size={64}
        {...(outcome === 'correct' ? SOLD_POSITION : UNSOLD_POSITION)}
      />
      <ReactionBubble outcome={outcome} x={150} y={44} />
      {DENOMINATIONS.filter(denomination => tray.includes(denomination)).map(denomination => (
        <TrayStack
          key={denomination}
          denomination={denomination}
          count={countPieces(tray, denomination)}
          disabled={controller.attempt !== null}
          onPress={() => setTray(current => removePiece(current, denomination))}
        />
      ))}
    </SetPieceLayout>
  );
}
