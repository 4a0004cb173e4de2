import { View } from 'react-native';

import { useIsLargeText } from '~/theme/largeTextContext';

import { Text } from '../ui/Text';

interface ScoreHeadingProps {
  value: string | number;
  /** Continues the phrase that `value` starts, such as "of 20 correct". */
  suffix: string;
}

export function ScoreHeading({ value, suffix }: ScoreHeadingProps) {
  // A nested suffix that wraps would inherit the line height of the value.
  if (useIsLargeText()) {
    return (
      <View
        accessible
        role="group"
        aria-label={`${value} ${suffix}`}
        className="flex-row flex-wrap items-end gap-x-2"
      >
        <Text variant="display">{value}</Text>
        <Text variant="title" color="textSecondary" className="max-w-full">
          {suffix}
        </Text>
      </View>
    );
  }
  return (
    <Text variant="display">
      {value}
      <Text variant="titleInline" color="textSecondary">
        {` ${suffix}`}
      </Text>
    </Text>
  );
}
