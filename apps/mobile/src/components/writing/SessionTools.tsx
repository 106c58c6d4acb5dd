/** Undo, clear, hint and check. They share the bottom row, so that either thumb reaches them. */
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { hasAllStrokes } from '../../game/writing/session';
import { useTranslation } from '../../i18n/useTranslation';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import type { SessionControl } from './useWritingSession';

const TOOLS = {
  undo: { icon: Undo2, surface: 'bg-inset', color: 'ink' },
  clear: { icon: Eraser, surface: 'bg-inset', color: 'ink' },
  hint: { icon: Lightbulb, surface: 'bg-inset', color: 'ink' },
  check: { icon: Check, surface: 'bg-accent', color: 'on-accent' },
} as const;

interface ToolProps extends Pick<SessionControl, 'dispatch'> {
  type: keyof typeof TOOLS;
  disabled: boolean;
}

function ToolView({ type, disabled, dispatch }: ToolProps): ReactElement {
  const { t } = useTranslation('writing');
  const { icon, surface, color } = TOOLS[type];
  return (
    <Touchable
      disabled={disabled}
      className={`min-h-control flex-1 items-center justify-center rounded-button ${surface} ${disabled ? 'opacity-40' : ''}`}
      onPress={() => dispatch({ type })}
    >
      <Icon source={icon} color={color} />
      <Typography variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {t(`tools.${type}`)}
      </Typography>
    </Touchable>
  );
}

const Tool = memo(ToolView);

export function SessionTools({
  session,
  dispatch,
  hasHint = true,
}: SessionControl & { hasHint?: boolean }): ReactElement {
  const isBlank = session.strokes.length === 0 && !session.miss;
  return (
    <>
      <Tool type="undo" disabled={isBlank} dispatch={dispatch} />
      <Tool type="clear" disabled={isBlank} dispatch={dispatch} />
      {hasHint && <Tool type="hint" disabled={hasAllStrokes(session)} dispatch={dispatch} />}
      {session.level === 'memory' && <Tool type="check" disabled={isBlank} dispatch={dispatch} />}
    </>
  );
}
