/** The inn: the player picks up a gift, carries it to a Master's door and hands it over. */
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../../components/Typography';
import { getCharacter } from '../../../../data/story';
import { PLAYER_ID, type Character } from '../../../../data/types';
import { useTranslation } from '../../../../i18n/useTranslation';
import { Actor, RECEIVER_EXPRESSIONS, SENDER_EXPRESSIONS } from '../canvas/Actor';
import { Halo } from '../canvas/Halo';
import { ReactionBubble } from '../canvas/ReactionBubble';
import { CanvasButton, POP_IN, WordSprite } from '../canvas/Sprite';
import { PLAY_AREA } from '../canvas/useCanvasLayout';
import { SetPieceLayout } from '../SetPieceLayout';
import { useRound, type StageProps } from '../useRound';
import { useWordCaption } from '../useWordCaption';
import { GiftPicker } from './GiftPicker';
import { Corridor } from './InnArt';

/** Horizontal offsets from the centre of a door. */
const OFFSETS_X = { player: -20, carriedGift: 0, recipient: 11, bubble: 22 };

function NamePlate({ name, isSelected }: { name: string; isSelected: boolean }): ReactElement {
  return (
    <View className={`mb-auto rounded-input px-1.5 ${isSelected ? 'bg-accent' : 'bg-paper'}`}>
      <Typography variant="badge" color={isSelected ? 'on-accent' : 'ink'} className="text-center">
        {name.replace(' ', '\n')}
      </Typography>
    </View>
  );
}

export function GiftsStage(props: StageProps<'gifts'>): ReactElement {
  const { t } = useTranslation('setPieces');
  const { itemIds, recipientIds, expectedItemId, expectedRecipientId } = props.round;
  const controller = useRound(props);
  const { outcome } = controller;
  const [itemId, setItemId] = useState<string | null>(null);
  const [recipient, setRecipient] = useState<Character | null>(null);
  const word = useWordCaption(itemId ?? expectedItemId);
  const doorWidth = PLAY_AREA.width / recipientIds.length;
  const getDoorX = ({ id }: Character): number => (recipientIds.indexOf(id) + 0.5) * doorWidth;
  // The player starts between the first two doors, which favours no recipient.
  const targetX = recipient ? getDoorX(recipient) : doorWidth - OFFSETS_X.player;
  const giftCenter =
    outcome === 'correct'
      ? { x: targetX + OFFSETS_X.recipient, y: 156 }
      : { x: targetX + OFFSETS_X.carriedGift, y: 194 };
  const wrongKey =
    recipient?.id === expectedRecipientId ? 'gifts.wrongGift' : 'gifts.wrongRecipient';

  function giveGift(): void {
    if (itemId !== null && recipient !== null) {
      controller.startAttempt({ itemId, recipientId: recipient.id });
    }
  }

  return (
    <SetPieceLayout
      controller={controller}
      defaultPrompt={t('gifts.prompt')}
      outcomeText={t(outcome === 'correct' ? 'gifts.correct' : wrongKey, {
        word,
        name: recipient?.name,
      })}
      controls={
        <GiftPicker
          itemIds={itemIds}
          selectedItemId={itemId}
          recipient={recipient}
          onSelect={setItemId}
          onGive={giveGift}
        />
      }
    >
      <Corridor doorWidth={doorWidth} />
      {recipientIds.map(getCharacter).map(character => {
        const isSelected = character.id === recipient?.id;
        return (
          <Fragment key={character.id}>
            <Actor
              speakerId={character.id}
              x={getDoorX(character) + OFFSETS_X.recipient}
              y={198}
              height={122}
              facing="left"
              expression={RECEIVER_EXPRESSIONS[isSelected ? outcome : 'pending']}
            />
            <CanvasButton
              testID={`recipient-${character.id}`}
              role="radio"
              aria-label={`${character.name}, ${character.job}`}
              aria-checked={isSelected}
              x={getDoorX(character)}
              y={126}
              width={doorWidth}
              height={150}
              disabled={controller.attempt !== null}
              onPress={() => setRecipient(character)}
            >
              {!(isSelected && controller.attempt) && (
                <NamePlate name={character.name} isSelected={isSelected} />
              )}
            </CanvasButton>
          </Fragment>
        );
      })}
      <Actor
        speakerId={PLAYER_ID}
        x={targetX + OFFSETS_X.player}
        y={238}
        height={112}
        expression={SENDER_EXPRESSIONS[outcome]}
      />
      {outcome === 'correct' && <Halo size={52} {...giftCenter} />}
      {itemId !== null && (
        <WordSprite key={itemId} itemId={itemId} size={32} entering={POP_IN} {...giftCenter} />
      )}
      <ReactionBubble outcome={outcome} x={targetX + OFFSETS_X.bubble} y={70} />
    </SetPieceLayout>
  );
}
