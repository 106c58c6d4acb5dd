/** A short lesson on the general rules of stroke order: one rule a page, with animated examples. */
import Brush from 'lucide-react-native/icons/brush';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Meter } from '../../components/Meter';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { ORDER_RULES } from '../../game/writing/orderRules';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { RuleExamples } from './components/RuleExamples';

export function StrokeRulesScreen(): ReactElement {
  const { t } = useTranslation(['strokeRules', 'common']);
  const navigation = useStackNavigation();
  const [ruleIndex, setRuleIndex] = useState(0);
  const { name, examples } = ORDER_RULES[ruleIndex];
  const ruleNumber = ruleIndex + 1;
  const isLastRule = ruleNumber === ORDER_RULES.length;
  const position = t('position', { number: ruleNumber, total: ORDER_RULES.length });
  useDoubleTapGuard(ruleIndex);

  function practiceExamples(): void {
    const glyphs = ORDER_RULES.map(rule => rule.examples[0].glyph);
    navigation.replace('Practice', { glyphs, title: t('title') });
  }

  const footer = (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        variant="filled"
        label={t('previous')}
        disabled={ruleIndex === 0}
        onPress={() => setRuleIndex(ruleIndex - 1)}
      />
      {isLastRule ? (
        <Button label={t('practice')} icon={Brush} className="flex-1" onPress={practiceExamples} />
      ) : (
        <Button
          label={t('common:next')}
          className="flex-1"
          onPress={() => setRuleIndex(ruleIndex + 1)}
        />
      )}
    </View>
  );
  return (
    <Screen header={<TopBar leading="back" title={t('title')} />} footer={footer}>
      <Meter fraction={ruleNumber / ORDER_RULES.length} label={position} />
      <View aria-live="polite" className="gap-1">
        <Typography variant="label" color="muted">
          {position}
        </Typography>
        <Typography role="heading" variant="title">
          {t(`${name}.title`)}
        </Typography>
        <Typography>{t(`${name}.text`)}</Typography>
      </View>
      <RuleExamples key={name} examples={examples} />
      <Typography variant="note" color="muted" className="text-center">
        {t(isLastRule ? 'exceptions' : 'replayHint')}
      </Typography>
    </Screen>
  );
}
