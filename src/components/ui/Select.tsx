import * as SelectPrimitive from '@rn-primitives/select';
import type { ReactNode } from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '~/theme/ThemeScope';

import { Icon } from './Icon';
import { Text } from './Text';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
  /** Shown above the first of the consecutive options that share it. */
  group?: string;
}

interface SelectProps<Value extends string> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  align?: 'start' | 'end';
  /** The content of the trigger. */
  children: ReactNode;
}

const SCREEN_MARGIN = 12;
const MAX_LIST_HEIGHT = 380;

export function Select<Value extends string>(props: SelectProps<Value>) {
  const { label, options, value, onChange, align = 'end', children } = props;
  const { top, bottom } = useSafeAreaInsets();
  // On a small display the list must still fit above or below its trigger.
  const maxHeight = Math.min(MAX_LIST_HEIGHT, useWindowDimensions().height / 2);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  return (
    <SelectPrimitive.Root
      value={{ value, label: selectedLabel }}
      onValueChange={(option) => option && onChange(option.value as Value)}
      onOpenChange={Keyboard.dismiss}
      style={styles.root}
    >
      <SelectPrimitive.Trigger asChild>
        <Pressable
          role="combobox"
          aria-label={`${label}: ${selectedLabel}`}
          className="min-h-11 min-w-11 justify-center active:opacity-60"
        >
          {children}
        </Pressable>
      </SelectPrimitive.Trigger>
      <SelectPrimitive.Portal>
        <SelectPrimitive.Overlay
          accessibilityViewIsModal
          style={Platform.select({ native: StyleSheet.absoluteFill })}
        >
          <SelectPrimitive.Content
            position="popper"
            align={align}
            insets={{ top, bottom, left: SCREEN_MARGIN, right: SCREEN_MARGIN }}
          >
            <ThemeScope>
              <View
                className="w-72 overflow-hidden rounded-field border border-border bg-surface"
                style={styles.popover}
              >
                <ScrollView style={{ maxHeight }} contentContainerClassName="py-1">
                  {options.map((option, index) => (
                    <SelectItem
                      key={option.value}
                      option={option}
                      isSelected={option.value === value}
                      isFirstOfGroup={option.group !== options[index - 1]?.group}
                    />
                  ))}
                </ScrollView>
              </View>
            </ThemeScope>
          </SelectPrimitive.Content>
        </SelectPrimitive.Overlay>
      </SelectPrimitive.Portal>
    </SelectPrimitive.Root>
  );
}

interface SelectItemProps {
  option: SelectOption<string>;
  isSelected: boolean;
  isFirstOfGroup: boolean;
}

function SelectItem({ option, isSelected, isFirstOfGroup }: SelectItemProps) {
  return (
    <>
      {isFirstOfGroup && option.group && (
        // Otherwise `Content` becomes the responder, which blocks the scroll view inside it.
        <View onStartShouldSetResponder={() => true}>
          <Text variant="overline" color="textMuted" className="px-4 pb-1 pt-3">
            {option.group}
          </Text>
        </View>
      )}
      <SelectPrimitive.Item value={option.value} label={option.label}>
        <View className="min-h-11 flex-row items-center gap-3 px-4 py-1.5">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="bodyLarge" color={isSelected ? 'primary' : 'text'} className="shrink">
              {option.label}
            </Text>
            {option.detail && <Text color="textMuted">{option.detail}</Text>}
          </View>
          <View className="w-5">{isSelected && <Icon name="checkmark" color="primary" />}</View>
        </View>
      </SelectPrimitive.Item>
    </>
  );
}

/** The usual trigger: the current choice in the accent colour, with a chevron. */
export function SelectLink({ label }: { label: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="labelStrong" color="primary" className="shrink">
        {label}
      </Text>
      <Icon name="chevron-down" size={16} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexShrink: 1 },
  popover: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)' },
});
