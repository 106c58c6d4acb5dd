/** Says what to do next. Its button points the way, and its text opens the list of quests. */
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Footprints from 'lucide-react-native/icons/footprints';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/Icon';
import { OverlayBar } from '../../../components/story/OverlayBar';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { getConversation } from '../../../data/story';
import type { City } from '../../../data/types';
import { findNextCity } from '../../../game/story/cities';
import type { NextStep } from '../../../game/story/nextStep';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTranslation } from '../../../i18n/useTranslation';
import { SHADOWS } from '../../../theme/tokens';

const ACTION_ICONS = { resume: Play, show: Navigation, travel: Footprints, map: MapIcon };

interface QuestPanelProps {
  city: City;
  nextStep: NextStep;
  /** The district on screen. */
  districtId: string;
  onOpenQuests(): void;
  onFollow(): void;
}

interface StepText {
  title: string;
  instruction: string;
  counter?: string;
}

function useStepText(city: City, nextStep: NextStep): StepText {
  const { t } = useTranslation('city');
  switch (nextStep.kind) {
    case 'arrival':
      return {
        title: getConversation(nextStep.conversationId).title,
        instruction: t('panel.arrival'),
      };
    case 'quest': {
      const { quest, stepIndex } = nextStep.status;
      const counter = `${stepIndex + 1}/${quest.steps.length}`;
      return { title: quest.title, instruction: nextStep.step.instruction, counter };
    }
    case 'boss':
      return { title: city.castleName, instruction: t('panel.boss') };
    case 'cleared': {
      const nextCity = findNextCity(city.id);
      const instruction = nextCity
        ? t('panel.nextCity', { name: nextCity.name })
        : t('panel.lastCity');
      return { title: t('panel.cleared'), instruction };
    }
  }
}

function getAction(nextStep: NextStep, districtId: string): keyof typeof ACTION_ICONS {
  if ('target' in nextStep) {
    return nextStep.target.districtId === districtId ? 'show' : 'travel';
  }
  return nextStep.kind === 'arrival' ? 'resume' : 'map';
}

export function QuestPanel({
  city,
  nextStep,
  districtId,
  onOpenQuests,
  onFollow,
}: QuestPanelProps): ReactElement {
  const { t } = useTranslation('city');
  const isCompact = useIsCompact();
  const { title, instruction, counter } = useStepText(city, nextStep);
  const action = getAction(nextStep, districtId);
  return (
    <OverlayBar edge="bottom" inset={useSafeAreaInsets().bottom}>
      <View
        className="flex-1 flex-row items-center gap-2 rounded-card bg-raised p-2"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <Touchable
          testID="quest-panel"
          accessibilityHint={t('panel.hint')}
          feedback="dim"
          className="min-h-target flex-1 justify-center gap-0.5 pl-1.5"
          onPress={onOpenQuests}
        >
          <View className="flex-row items-center gap-1.5">
            <Typography variant="badge" color="muted" numberOfLines={1} className="shrink">
              {title}
            </Typography>
            {counter !== undefined && (
              <Typography variant="badge" color="accent">
                {counter}
              </Typography>
            )}
            <Icon source={ChevronUp} size="small" />
          </View>
          <Typography variant={isCompact ? 'note' : 'label'}>{instruction}</Typography>
        </Touchable>
        <Touchable
          testID="quest-guide"
          className="min-h-row min-w-row items-center justify-center gap-0.5 rounded-button bg-accent px-2"
          onPress={onFollow}
        >
          <Icon source={ACTION_ICONS[action]} color="on-accent" />
          <Typography variant="badge" color="on-accent">
            {t(`panel.actions.${action}`)}
          </Typography>
        </Touchable>
      </View>
    </OverlayBar>
  );
}
