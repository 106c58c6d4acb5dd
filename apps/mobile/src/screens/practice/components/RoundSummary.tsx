/** The page that a set ends on: the player's best writing of each character, with its stars. */
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IncrementalList } from '../../../components/IncrementalList';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { Typography } from '../../../components/Typography';
import { CornerHanamaru } from '../../../components/writing/CornerHanamaru';
import { Handwriting } from '../../../components/writing/Handwriting';
import { ModelGuide } from '../../../components/writing/ModelGuide';
import { Paper } from '../../../components/writing/Paper';
import { StarRating } from '../../../components/writing/StarRating';
import { MAX_STARS, type WritingAttempt } from '../../../game/writing/progress';
import { listImperfectGlyphs, listRoundGlyphs, type Round } from '../../../game/writing/round';
import { useGoBack } from '../../../hooks/useGoBack';
import { useTranslation } from '../../../i18n/useTranslation';
import { SIZES } from '../../../theme/tokens';

const COLUMN_COUNT = 3;
const CELL_PADDING = 5;
const LIST_PADDING = 15;

const LIST_STYLE = { paddingHorizontal: LIST_PADDING };
const CELL_STYLE = { padding: CELL_PADDING };

interface SummaryCellProps {
  glyph: string;
  attempt?: WritingAttempt;
  size: number;
}

function SummaryCell({ glyph, attempt, size }: SummaryCellProps): ReactElement {
  const { t } = useTranslation('writing');
  const stars = attempt?.grade.stars ?? 0;
  const outcome = attempt ? t('stars', { count: stars }) : t('summary.skipped');
  return (
    <View
      accessible
      role="img"
      aria-label={`${glyph}, ${outcome}`}
      className="mb-1 items-center gap-1"
      style={CELL_STYLE}
    >
      <Paper size={size}>
        {stars === 0 && <ModelGuide glyph={glyph} />}
        {attempt && <Handwriting ink={attempt.ink} size={size} />}
        {stars === MAX_STARS && <CornerHanamaru glyph={glyph} paperSize={size} />}
      </Paper>
      {attempt ? (
        <StarRating stars={stars} />
      ) : (
        <Typography variant="badge" color="muted">
          {outcome}
        </Typography>
      )}
    </View>
  );
}

interface RoundSummaryProps {
  round: Round;
  title?: string;
  onRepeat(glyphs: string[]): void;
}

export function RoundSummary({ round, title, onRepeat }: RoundSummaryProps): ReactElement {
  const { t } = useTranslation(['writing', 'common']);
  const goBack = useGoBack();
  const listWidth = Math.min(useWindowDimensions().width, SIZES.content) - 2 * LIST_PADDING;
  const paperSize = Math.floor(listWidth / COLUMN_COUNT) - 2 * CELL_PADDING;
  const glyphs = listRoundGlyphs(round);
  const imperfectGlyphs = listImperfectGlyphs(round);
  const cleanCount = [...round.attempts.values()].filter(({ grade }) => grade.clean).length;
  const footer = (
    <>
      {imperfectGlyphs.length > 0 && (
        <Button
          variant="secondary"
          label={t('summary.repeat', { count: imperfectGlyphs.length })}
          onPress={() => onRepeat(imperfectGlyphs)}
        />
      )}
      <Button label={t('common:done')} onPress={goBack} />
    </>
  );
  return (
    <Screen
      layout="fixed"
      header={<TopBar leading="back" title={title ?? t('practice.title')} />}
      footer={footer}
    >
      <IncrementalList
        data={glyphs}
        numColumns={COLUMN_COUNT}
        keyExtractor={glyph => glyph}
        initialCount={COLUMN_COUNT}
        visibleCount={3 * COLUMN_COUNT}
        contentContainerStyle={LIST_STYLE}
        ListHeaderComponent={
          <View className="mb-2" style={CELL_STYLE}>
            <Typography role="heading" variant="headline">
              {t('summary.title')}
            </Typography>
            <Typography color="muted">
              {t('summary.cleanCount', { clean: cleanCount, total: glyphs.length })}
            </Typography>
          </View>
        }
        renderItem={({ item: glyph }) => (
          <SummaryCell glyph={glyph} attempt={round.attempts.get(glyph)} size={paperSize} />
        )}
      />
    </Screen>
  );
}
