import { Text as NativeText } from 'react-native';

import { splitScientificName } from '~/domain/scientificName';

import { Text, type TextProps } from './ui/Text';

interface ScientificNameProps extends Omit<TextProps, 'children'> {
  name: string;
  author?: string | null;
  /** Family names are set upright. */
  isUpright?: boolean;
}

export function ScientificName({ name, author, isUpright, ...textProps }: ScientificNameProps) {
  return (
    <Text variant="scientific" color="textSecondary" {...textProps}>
      {splitScientificName(name).map(({ text, isItalic }, index) => (
        <NativeText
          key={index}
          className={isItalic && !isUpright ? 'font-serifItalic' : 'font-serifRegular'}
        >
          {text}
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
