/** Before a round: how to play, and the characters in it that the player has not collected. */
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Game } from '../../../../../server/src/contract/leaderboard';
import { Button } from '../../../components/Button';
import { Deferred } from '../../../components/Deferred';
import { JapaneseLabel } from '../../../components/JapaneseLabel';
import { NumberedStep } from '../../../components/NumberedStep';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { TopBar } from '../../../components/TopBar';
import { Typography } from '../../../components/Typography';
import type { Item } from '../../../data/types';
import { BASE_POINTS, MAX_BONUS, ROUND_DURATION_SEC } from '../../../game/minigames/scoring';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTranslation } from '../../../i18n/useTranslation';
import { GamePreview } from './GamePreview';

/** Five kana make a row of the kana chart. A kanji's meaning needs a wider cell. */
const CELL_WIDTHS: Record<Game, string> = { kana: 'w-1/5', kanji: 'w-1/4' };

interface RulesViewProps {
  game: Game;
  newItems: readonly Item[];
  onStart(): void;
}

export function RulesView({ game, newItems, onStart }: RulesViewProps): ReactElement {
  const { t } = useTranslation(['games', 'leaderboard']);
  const hasNewItems = newItems.length > 0;
  const isCrowded = useIsCompact() && hasNewItems;
  return (
    <Screen
      header={<TopBar leading="back" title={t(`leaderboard:games.${game}`)} />}
      footer={<Button icon={Play} label={t('start')} onPress={onStart} />}
    >
      {!isCrowded && <GamePreview game={game} />}
      <NumberedStep number={1} text={t(`${game}.rule`, { seconds: ROUND_DURATION_SEC })} />
      <NumberedStep
        number={2}
        text={t('scoringRule', { points: BASE_POINTS, maxBonus: MAX_BONUS })}
      />
      {hasNewItems && (
        <Section title={t('newItems')}>
          <View className="-m-1 flex-row flex-wrap pt-1">
            <Deferred>
              {newItems.map(item => (
                <View
                  key={item.id}
                  accessible
                  testID="new-item"
                  className={`p-1 ${CELL_WIDTHS[game]}`}
                >
                  <View className="grow items-center rounded-button border border-paper-line bg-paper py-1.5">
                    <JapaneseLabel>{item.jp}</JapaneseLabel>
                    <Typography variant="note" className="text-center">
                      {item.meanings[0]}
                    </Typography>
                  </View>
                </View>
              ))}
            </Deferred>
          </View>
        </Section>
      )}
      <Typography variant="note" color="muted">
        {t('poolNote')}
      </Typography>
    </Screen>
  );
}
