/** The gifts to choose from, the chosen recipient, and the button that hands the gift over. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Touchable } from '../../../../components/Touchable';
import { Typography } from '../../../../components/Typography';
import { WordPicture } from '../../../../components/WordPicture';
import { getItem } from '../../../../data/items';
import type { Character } from '../../../../data/types';
import { useIsCompact } from '../../../../hooks/useIsCompact';
import { useTranslation } from '../../../../i18n/useTranslation';

const PICTURE_SIZES = { compact: 30, regular: 48 };

interface GiftPickerProps {
  itemIds: string[];
  selectedItemId: string | null;
  recipient: Character | null;
  onSelect(itemId: string): void;
  onGive(): void;
}

export function GiftPicker({
  itemIds,
  selectedItemId,
  recipient,
  onSelect,
  onGive,
}: GiftPickerProps): ReactElement {
  const { t } = useTranslation('setPieces');
  const pictureSize = PICTURE_SIZES[useIsCompact() ? 'compact' : 'regular'];
  return (
    <>
      <View role="radiogroup" className="flex-row gap-1">
        {itemIds.map(getItem).map(({ id, illustration, meanings }) => (
          <Touchable
            key={id}
            testID={`gift-${id}`}
            role="radio"
            aria-checked={id === selectedItemId}
            className={`flex-1 items-center rounded-button border-2 py-1 ${id === selectedItemId ? 'border-accent bg-accent-tint' : 'border-inset bg-inset'}`}
            onPress={() => onSelect(id)}
          >
            {illustration !== null && <WordPicture name={illustration} size={pictureSize} />}
            <Typography variant="badge" className="text-center">
              {meanings[0]}
            </Typography>
          </Touchable>
        ))}
      </View>
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          {recipient && <Typography variant="label">{recipient.name}</Typography>}
          <Typography variant="note" color="muted">
            {recipient?.job ?? t('gifts.tip')}
          </Typography>
        </View>
        <Button
          testID="give"
          label={t('gifts.give')}
          disabled={selectedItemId === null || recipient === null}
          onPress={() => onGive()}
        />
      </View>
    </>
  );
}
