import { clsx } from 'clsx';
import { Children, useMemo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useHyphenator } from '~/i18n/hyphenatorContext';
import type { ColorToken } from '~/theme/colors';
import { MAX_FONT_SCALE, useIsLargeText } from '~/theme/largeTextContext';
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

/** Headings grow less than body text, as the system's do. dev/preview.css applies the same limits. */
const HEADING_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  wordmark: 1.2,
  display: 1.2,
  titleLarge: 1.3,
  title: 1.6,
  titleInline: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text(props: TextProps) {
  const { variant = 'body', color = 'text', className, style, children, ...nativeProps } = props;
  const isLargeText = useIsLargeText();
  const hyphenate = useHyphenator();
  const colorValue = useColors()[color];
  // On phones NativeWind renders an element twice whenever its `style` is a new object.
  const textStyle = useMemo(() => [{ color: colorValue }, style], [colorValue, style]);
  return (
    <NativeText
      maxFontSizeMultiplier={HEADING_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={textStyle}
      // With `none`, Android ignores soft hyphens.
      android_hyphenationFrequency={isLargeText ? 'normal' : 'none'}
      {...nativeProps}
    >
      {isLargeText
        ? Children.map(children, (child) => (typeof child === 'string' ? hyphenate(child) : child))
        : children}
    </NativeText>
  );
}
