/** A tile of Kanji Match. Its state shows as a colour and as a mark. */
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { JapaneseLabel } from '../../../components/JapaneseLabel';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { WordPicture } from '../../../components/WordPicture';
import type { Tile, TileState } from '../../../game/minigames/kanjiMatch';
import { getMeaningLabel } from '../../../game/questions/meanings';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTranslation } from '../../../i18n/useTranslation';

const PICTURE_SIZES = { compact: 28, regular: 44 };

const SURFACES: Record<TileState, string> = {
  open: 'border-paper-line bg-paper',
  selected: 'border-accent bg-accent-tint',
  matched: 'border-accent-tint bg-accent-tint opacity-40',
  mismatched: 'border-error bg-error-tint',
};

const MARKS: Record<TileState, ReactElement | null> = {
  open: null,
  selected: <Icon source={CircleDot} size="small" color="accent" />,
  matched: <Icon source={Check} size="small" color="accent" />,
  mismatched: <Icon source={X} size="small" color="error" />,
};

interface MatchTileProps {
  tile: Tile;
  state: TileState;
  onPress(): void;
}

export function MatchTile({ tile: { side, item }, state, onPress }: MatchTileProps): ReactElement {
  const { t } = useTranslation('games');
  const isCompact = useIsCompact();
  const label = side === 'kanji' ? item.jp : getMeaningLabel(item);
  return (
    <Touchable
      testID={`${side}-tile`}
      aria-label={state === 'open' ? label : t(`tile.${state}`, { label })}
      disabled={state === 'matched'}
      className={`max-h-28 flex-1 flex-row items-center justify-center gap-3 rounded-button border-2 px-3 ${SURFACES[state]}`}
      onPress={() => onPress()}
    >
      {side === 'kanji' ? (
        <JapaneseLabel size={isCompact ? 'large' : 'huge'} allowFontScaling={false}>
          {label}
        </JapaneseLabel>
      ) : (
        <>
          {item.illustration !== null && (
            <WordPicture
              name={item.illustration}
              size={PICTURE_SIZES[isCompact ? 'compact' : 'regular']}
            />
          )}
          <Typography variant="subtitle" numberOfLines={3} adjustsFontSizeToFit className="flex-1">
            {label}
          </Typography>
        </>
      )}
      <View className="absolute right-1.5 top-1.5">{MARKS[state]}</View>
    </Touchable>
  );
}
