/** A search input with a button that clears it. */
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useTranslation } from '../i18n/useTranslation';
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 60;
// A query can be Japanese, for which a system font may show Chinese forms.
const INPUT_STYLE = { fontFamily: FONTS.japanese, fontSize: TEXT_STYLES.body.fontSize };
const ICON_STYLE = { pointerEvents: 'none' } as const;

interface SearchFieldProps {
  /** For screen readers. */
  label: string;
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasClearButton = inputProps.value !== '';
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        className={`min-h-target rounded-input border border-line bg-inset pl-10 text-ink ${hasClearButton ? 'pr-11' : 'pr-3'}`}
        style={INPUT_STYLE}
        {...inputProps}
      />
      <View className="absolute left-2.5" style={ICON_STYLE}>
        <Icon source={Search} />
      </View>
      {hasClearButton && (
        <View className="absolute right-0">
          <IconButton
            icon={X}
            label={t('clearSearch')}
            color="muted"
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
