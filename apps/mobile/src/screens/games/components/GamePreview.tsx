/** A miniature of a minigame's board with one move made. Screen readers skip it. */
import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Game } from '../../../../../server/src/contract/leaderboard';
import { Icon } from '../../../components/Icon';
import { JapaneseLabel } from '../../../components/JapaneseLabel';
import { Typography } from '../../../components/Typography';
import { WordPicture } from '../../../components/WordPicture';
import { getItem } from '../../../data/items';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { SHADOWS } from '../../../theme/tokens';

const SAMPLE_KANA = { glyph: 'あ', sound: 'a', choices: ['o', 'a', 'me', 'nu'] };
const SAMPLE_KANJI_ID = 'kanji:山';
const SAMPLE_PICTURE_SIZE = 44;

function SampleTile({ rotate, children }: { rotate: string; children: ReactNode }): ReactElement {
  return (
    <View
      className="h-20 w-20 items-center justify-center rounded-card border border-paper-line bg-paper"
      style={{ boxShadow: SHADOWS.floating, transform: [{ rotate }] }}
    >
      {children}
    </View>
  );
}

function SampleGlyph({ glyph }: { glyph: string }): ReactElement {
  return (
    <SampleTile rotate="-5deg">
      <JapaneseLabel size="huge" allowFontScaling={false}>
        {glyph}
      </JapaneseLabel>
    </SampleTile>
  );
}

function KanaSample(): ReactElement {
  const { glyph, sound, choices } = SAMPLE_KANA;
  return (
    <>
      <SampleGlyph glyph={glyph} />
      <View className="ml-2 w-24 flex-row flex-wrap gap-1.5">
        {choices.map(choice => (
          <View
            key={choice}
            className={`h-9 grow basis-2/5 items-center justify-center rounded-input ${choice === sound ? 'bg-reward' : 'bg-raised'}`}
          >
            <Typography
              variant="subtitle"
              color={choice === sound ? 'on-reward' : 'muted'}
              allowFontScaling={false}
            >
              {choice}
            </Typography>
          </View>
        ))}
      </View>
    </>
  );
}

function KanjiSample(): ReactElement {
  const { jp, illustration, meanings } = getItem(SAMPLE_KANJI_ID);
  return (
    <>
      <SampleGlyph glyph={jp} />
      <Icon source={Equal} color="accent" />
      <SampleTile rotate="5deg">
        {illustration !== null && <WordPicture name={illustration} size={SAMPLE_PICTURE_SIZE} />}
        <Typography variant="label" allowFontScaling={false}>
          {meanings[0]}
        </Typography>
      </SampleTile>
    </>
  );
}

export function GamePreview({ game }: { game: Game }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View
      aria-hidden
      className={`flex-row items-center justify-center gap-2 rounded-button ${isCompact ? 'py-4' : 'py-10'} ${game === 'kana' ? 'bg-reward-tint' : 'bg-accent-tint'}`}
    >
      {game === 'kana' ? <KanaSample /> : <KanjiSample />}
    </View>
  );
}
