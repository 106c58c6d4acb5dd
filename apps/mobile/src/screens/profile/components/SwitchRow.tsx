/** A setting that is on or off. */
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Row } from '../../../components/Row';
import { usePalette } from '../../../theme/usePalette';

/** Extends the system's switch to a 44-point target. */
const HIT_SLOP = 12;

interface SwitchRowProps {
  title: string;
  detail: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ title, detail, isOn, onChange }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Row
      title={title}
      detail={detail}
      trailing={
        <Switch
          aria-label={title}
          hitSlop={HIT_SLOP}
          trackColor={{ false: palette.outline, true: palette.accent }}
          thumbColor={palette.page}
          value={isOn}
          onValueChange={onChange}
        />
      }
    />
  );
}
