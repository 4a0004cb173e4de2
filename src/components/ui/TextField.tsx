import { clsx } from 'clsx';
import { type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { MAX_FONT_SCALE, useIsLargeText } from '~/theme/largeTextContext';
import { useColors } from '~/theme/themeContext';

import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  isScientific?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, isScientific, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? 'border-primary' : 'border-border';
  const singleLineClass = isScientific
    ? 'min-h-13 font-serifItalic text-scientificFieldInline'
    : 'min-h-13 font-regular text-headlineInline';
  const multilineClass = clsx(
    'font-regular text-headline',
    useIsLargeText() ? 'min-h-52' : 'min-h-32',
  );
  const footnote = error ?? hint;
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        className={clsx(
          'rounded-field border-[1.5px] px-4 py-3 text-text',
          inputProps.multiline ? multilineClass : singleLineClass,
          error ? 'border-danger' : borderClass,
        )}
      />
      {footnote && (
        <Text variant="caption" color={error ? 'danger' : 'textMuted'}>
          {footnote}
        </Text>
      )}
    </View>
  );
}
