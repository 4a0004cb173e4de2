import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';

import { MAX_FONT_SCALE, useIsLargeText } from '~/theme/largeTextContext';
import { useColors } from '~/theme/themeContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-full bg-fieldFill pl-4">
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('species.searchShort') : label}
        placeholderTextColor={colors.textMuted}
        // Android takes the colour from the native theme's accent.
        selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 py-1 font-regular text-headlineInline text-text"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
