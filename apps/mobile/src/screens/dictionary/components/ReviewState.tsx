/** An item's box, when it is due, and how its answers have gone. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { isLearned, isWeak, MAX_BOX, type ItemProgress } from '../../../game/review/schedule';
import { useDueText } from '../../../hooks/useDueText';
import { useTranslation } from '../../../i18n/useTranslation';

export function ReviewState({ progress }: { progress: ItemProgress }): ReactElement {
  const { t } = useTranslation(['dictionary', 'review']);
  const dueText = useDueText(progress);
  const { box, correct, wrong } = progress;
  const total = correct + wrong;
  return (
    <Section title={t('review:title')}>
      <View testID="review-state" className="gap-2.5 pt-1">
        <View className="flex-row flex-wrap items-center gap-2">
          <Typography variant="subtitle" className="grow">
            {t('review:box', { box })}
          </Typography>
          {isWeak(progress) && <Badge tone="error" label={t('state.weak')} />}
          {isLearned(progress) && <Badge tone="accent" label={t('state.learned')} />}
        </View>
        <View aria-hidden className="flex-row gap-1">
          {Array.from({ length: MAX_BOX }, (_, index) => (
            <View
              key={index}
              className={`h-2 flex-1 rounded-full ${index < box ? 'bg-accent' : 'bg-line'}`}
            />
          ))}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Typography variant="note" color="muted">
            {dueText}
          </Typography>
          <Typography variant="note" color="muted">
            {total === 0 ? t('state.noAnswers') : t('state.answers', { correct, total })}
          </Typography>
        </View>
      </View>
    </Section>
  );
}
