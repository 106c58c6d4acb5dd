/** A labelled dropdown. The library's touchables have no role or state, so ours cover them. */
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalRegistration } from '../hooks/useOpenModals';
import { activateGuard } from '../store/doubleTapGuard';
import { MAX_FONT_SCALE, RADII, SHADOWS, SIZES, TEXT_STYLES } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Touchable } from './Touchable';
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

function renderChevron(): ReactElement {
  return <Icon source={ChevronDown} />;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  useModalRegistration(isOpen);
  const selectedLabel = options.find(option => option.value === value)?.label;

  function selectOption(option: Option<Value>): void {
    // The menu closes over other controls, which a second tap would press.
    activateGuard();
    dropdownRef.current?.close();
    onChange(option.value);
  }

  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        feedback="dim"
        className="min-h-control flex-row items-center justify-between px-3.5"
        onPress={() => selectOption(option)}
      >
        <Typography>{option.label}</Typography>
        {isSelected && <Icon source={Check} color="accent" />}
      </Touchable>
    );
  }

  return (
    <Field {...fieldProps}>
      <View>
        <Dropdown
          ref={dropdownRef}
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
          selectedTextProps={{ 'aria-hidden': true, maxFontSizeMultiplier: MAX_FONT_SCALE }}
          flatListProps={{ role: 'radiogroup', accessibilityLabel: fieldProps.label }}
          renderItem={renderOption}
          renderRightIcon={renderChevron}
          onFocus={() => setIsOpen(true)}
          onBlur={() => setIsOpen(false)}
          onChange={selectOption}
        />
        <Touchable
          aria-label={`${fieldProps.label}, ${selectedLabel}`}
          className="absolute inset-0"
          onPress={() => dropdownRef.current?.open()}
        />
      </View>
    </Field>
  );
}
