/** A labelled dropdown. */
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, RADII, SHADOWS, SIZES, TEXT_STYLES } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Typography } from './Typography';

interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

const styles = StyleSheet.create({
  control: {
    minHeight: SIZES.control,
    borderWidth: 1,
    borderRadius: RADII.input,
    paddingHorizontal: 14,
  },
  menu: {
    // The library adds Android's status bar height, which an edge-to-edge position already includes.
    marginTop: -(StatusBar.currentHeight ?? 0),
    borderRadius: RADII.input,
    overflow: 'hidden',
    boxShadow: SHADOWS.floating,
  },
});

function renderOption({ label }: Option<unknown>, isSelected?: boolean): ReactElement {
  return (
    <View className="min-h-control flex-row items-center justify-between px-3.5">
      <Typography>{label}</Typography>
      {isSelected && <Icon source={Check} color="accent" />}
    </View>
  );
}

/** Its height stretches the library's touch target over the whole control. */
function renderChevron(): ReactElement {
  return (
    <View className="h-control justify-center">
      <Icon source={ChevronDown} />
    </View>
  );
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Field {...fieldProps}>
      <Dropdown
        accessibilityLabel={fieldProps.label}
        data={options}
        labelField="label"
        valueField="value"
        value={value}
        autoScroll={false}
        activeColor={palette['accent-tint']}
        style={[styles.control, { backgroundColor: palette.inset, borderColor: palette.line }]}
        containerStyle={[
          styles.menu,
          {
            marginBottom: insets.bottom,
            backgroundColor: palette.raised,
            borderColor: palette.line,
          },
        ]}
        selectedTextStyle={[TEXT_STYLES.body, { color: palette.ink }]}
        selectedTextProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
        renderItem={renderOption}
        renderRightIcon={renderChevron}
        onChange={(option: Option<Value>) => onChange(option.value)}
      />
    </Field>
  );
}
