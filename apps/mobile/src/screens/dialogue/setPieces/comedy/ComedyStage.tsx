/** The comedy hall: the partner says the cue card that the player picks, and the audience reacts. */
import type { ReactElement } from 'react';
import { useTranslation } from '../../../../i18n/useTranslation';
import { Actor, RECEIVER_EXPRESSIONS, SENDER_EXPRESSIONS } from '../canvas/Actor';
import { SentenceCards } from '../SentenceCards';
import { SetPieceLayout } from '../SetPieceLayout';
import { useRound, type StageProps } from '../useRound';
import { Audience } from './Audience';
import { Theater } from './TheaterArt';

export function ComedyStage(props: StageProps<'comedy'>): ReactElement {
  const { t } = useTranslation('setPieces');
  const { cards, partnerId } = props.round;
  const { line } = props.flow.state;
  const controller = useRound(props);
  const { outcome, attempt } = controller;
  return (
    <SetPieceLayout
      controller={controller}
      defaultPrompt={t('comedy.prompt')}
      outcomeText={t(outcome === 'correct' ? 'comedy.correct' : 'comedy.wrong')}
      cards={
        <SentenceCards
          sentences={cards}
          onPress={cardIndex => controller.startAttempt({ cardIndex }, cards[cardIndex])}
        />
      }
    >
      <Theater />
      <Actor
        speakerId={line.npcId}
        x={116}
        y={182}
        height={164}
        expression={outcome === 'pending' ? line.expression : RECEIVER_EXPRESSIONS[outcome]}
      />
      {/* The partner steps up to the microphone to say the card. */}
      <Actor
        speakerId={partnerId}
        x={attempt ? 196 : 214}
        y={182}
        height={164}
        facing="left"
        expression={attempt?.phase === 'speech' ? 'surprised' : SENDER_EXPRESSIONS[outcome]}
      />
      <Audience outcome={outcome} />
    </SetPieceLayout>
  );
}
