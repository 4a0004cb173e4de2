import { clsx } from 'clsx';
import { useMemo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '~/theme/colors';
import { useColors } from '~/theme/themeContext';

const VARIANT_CLASSES = {
  wordmark: 'font-serifSemibold text-wordmark',
  display: 'font-semibold text-display',
  titleLarge: 'font-semibold text-titleLarge',
  title: 'font-semibold text-title',
  titleInline: 'font-semibold text-titleInline',
  headline: 'font-semibold text-headline',
  bodyLarge: 'font-medium text-headline',
  paragraph: 'font-regular text-headline',
  body: 'font-regular text-body',
  label: 'font-medium text-body',
  labelStrong: 'font-semibold text-body',
  caption: 'font-regular text-caption',
  captionStrong: 'font-semibold text-caption',
  overline: 'font-semibold text-overline uppercase',
  micro: 'font-medium text-micro',
  microStrong: 'font-semibold text-micro',
  scientificLarge: 'font-serifRegular text-scientificLarge',
  scientificField: 'font-serifRegular text-scientificField',
  scientific: 'font-serifRegular text-scientific',
  scientificInline: 'font-serifRegular text-scientificInline',
  scientificSmall: 'font-serifRegular text-body',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

// iOS offers scales above 3, at which a single botanical name no longer fits on a line.
export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'text', className, style, ...props }: TextProps) {
  const colorValue = useColors()[color];
  // On phones NativeWind renders an element twice whenever its `style` is a new object.
  const textStyle = useMemo(() => [{ color: colorValue }, style], [colorValue, style]);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={textStyle}
      {...props}
    />
  );
}
