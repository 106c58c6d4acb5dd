/** A setting that is on or off. The whole row is the touch target. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';

interface SwitchRowProps {
  title: string;
  detail: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ title, detail, isOn, onChange }: SwitchRowProps): ReactElement {
  const track = isOn ? 'items-end bg-accent' : 'items-start bg-outline';
  return (
    <Touchable role="switch" aria-checked={isOn} feedback="dim" onPress={() => onChange(!isOn)}>
      <Row
        title={title}
        detail={detail}
        trailing={
          <View className={`w-12 rounded-full p-1 ${track}`}>
            <View className="h-5 w-5 rounded-full bg-page" />
          </View>
        }
      />
    </Touchable>
  );
}
