import { Text as NativeText } from 'react-native';

import { splitScientificName } from '~/domain/scientificName';
import { useHyphenator } from '~/i18n/hyphenatorContext';

import { Text, type TextProps } from './ui/Text';

interface ScientificNameProps extends Omit<TextProps, 'children'> {
  name: string;
  author?: string | null;
  /** Family names are set upright. */
  isUpright?: boolean;
}

export function ScientificName({ name, author, isUpright, ...textProps }: ScientificNameProps) {
  const hyphenate = useHyphenator();
  return (
    <Text variant="scientific" color="textSecondary" {...textProps}>
      {splitScientificName(name).map(({ text, isItalic }, index) => (
        <NativeText
          key={index}
          className={isItalic && !isUpright ? 'font-serifItalic' : 'font-serifRegular'}
        >
          {hyphenate(text)}
        </NativeText>
      ))}
      {author && (
        <Text variant="scientificInline" color="textMuted">
          {` ${author}`}
        </Text>
      )}
    </Text>
  );
}
