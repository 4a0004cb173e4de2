import { clsx } from 'clsx';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[22px] bg-fieldFill"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 max-w-full grow p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow justify-center rounded-[19px] px-2',
                isSelected ? 'bg-segmentSelected' : 'bg-transparent',
              )}
              style={isSelected && styles.selected}
            >
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'text' : 'textSecondary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.2)' } });
