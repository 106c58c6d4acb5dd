/** The clinic: the patient shows where it hurts, and the doctor bandages the part that is named. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getBodyPartOffset } from '../../../../components/people';
import type { Point } from '../../../../data/glyphs';
import type { BodyPart, Look } from '../../../../data/types';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useSpeaker } from '../../hooks/useSpeaker';
import { Actor, RECEIVER_EXPRESSIONS, SENDER_EXPRESSIONS } from '../canvas/Actor';
import { ReactionBubble } from '../canvas/ReactionBubble';
import { POP_IN, SvgSprite } from '../canvas/Sprite';
import { SentenceCards } from '../SentenceCards';
import { SetPieceLayout } from '../SetPieceLayout';
import { useRound, type StageProps } from '../useRound';
import { Bandage, ConsultingRoom, PainMark } from './ClinicArt';

const PATIENT = { x: 106, y: 234, height: 232 };

function getPartCenter(look: Look, part: BodyPart): Point {
  const offset = getBodyPartOffset(look, part);
  return { x: PATIENT.x + offset.x * PATIENT.height, y: PATIENT.y + offset.y * PATIENT.height };
}

export function ClinicStage(props: StageProps<'clinic'>): ReactElement {
  const { t } = useTranslation('setPieces');
  const { patientId, complaints, expectedPart } = props.round;
  const { name, look } = useSpeaker(patientId);
  const controller = useRound(props);
  const { outcome, shownAnswer } = controller;
  // A hand is raised to be bandaged, even when another part hurts.
  const indicatedPart = shownAnswer?.part === 'hand' ? 'hand' : expectedPart;

  function sayComplaint(index: number): void {
    const { part, sentence } = complaints[index];
    controller.startAttempt({ part }, sentence);
  }

  return (
    <SetPieceLayout
      controller={controller}
      defaultPrompt={t('clinic.prompt')}
      outcomeText={t(outcome === 'correct' ? 'clinic.correct' : 'clinic.wrong', {
        name,
        part: t(`clinic.parts.${shownAnswer?.part ?? expectedPart}`),
      })}
      cards={
        <SentenceCards
          sentences={complaints.map(({ sentence }) => sentence)}
          onPress={sayComplaint}
        />
      }
    >
      <ConsultingRoom />
      <Actor
        speakerId={props.flow.state.line.npcId}
        x={shownAnswer ? 216 : 244}
        y={230}
        height={212}
        facing="left"
        expression={SENDER_EXPRESSIONS[outcome]}
      />
      <Actor
        speakerId={patientId}
        indicatedPart={indicatedPart}
        expression={outcome === 'pending' ? 'sad' : RECEIVER_EXPRESSIONS[outcome]}
        {...PATIENT}
      />
      {outcome !== 'correct' && (
        <SvgSprite size={60} entering={POP_IN} {...getPartCenter(look, expectedPart)}>
          <PainMark />
        </SvgSprite>
      )}
      {shownAnswer && (
        <SvgSprite
          testID={`bandage-${shownAnswer.part}`}
          size={72}
          entering={POP_IN}
          {...getPartCenter(look, shownAnswer.part)}
        >
          <Bandage part={shownAnswer.part} />
        </SvgSprite>
      )}
      <ReactionBubble outcome={outcome} x={152} y={26} />
      {/* Describes the picture in the interface language. The answer is its Japanese. */}
      <View
        accessible
        role="img"
        aria-label={t('clinic.patient', { name, part: t(`clinic.parts.${expectedPart}`) })}
        className="absolute inset-0"
      />
    </SetPieceLayout>
  );
}
