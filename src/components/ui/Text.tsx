import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '~/theme/colors';
import { useColors } from '~/theme/themeContext';

const VARIANT_CLASSES = {
  wordmark: 'font-serifSemibold text-wordmark',
  display: 'font-semibold text-display',
  titleLarge: 'font-semibold text-titleLarge',
  title: 'font-semibold text-title',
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
  scientificLarge: 'font-serif text-scientificLarge',
  scientificField: 'font-serif text-scientificField',
  scientific: 'font-serif text-scientific',
  scientificSmall: 'font-serif text-body',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

// iOS offers scales above 3, at which a single botanical name no longer fits on a line.
export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'text', className, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
