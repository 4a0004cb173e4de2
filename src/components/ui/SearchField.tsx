import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MAX_FONT_SCALE } from '~/theme/largeTextContext';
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
  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-full bg-fieldFill pl-4">
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 py-2 font-regular text-headlineInline text-text"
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
