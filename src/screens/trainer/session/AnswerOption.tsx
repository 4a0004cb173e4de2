import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useIsLargeText } from '~/theme/largeTextContext';
import { useColors } from '~/theme/themeContext';

const GRADE_STYLES = {
  right: { icon: 'checkmark-circle', color: 'primary', fill: 'primarySubtle' },
  wrong: { icon: 'close-circle', color: 'danger', fill: 'dangerSubtle' },
} as const;

const TRANSITION_MS = 180;
const LAYOUT_TRANSITION = LinearTransition.duration(TRANSITION_MS);

interface AnswerOptionProps {
  /** Undefined until the question is answered. */
  grade?: { result: keyof typeof GRADE_STYLES; label: string };
  onPress?: () => void;
  children: ReactNode;
}

export function AnswerOption({ grade, onPress, children }: AnswerOptionProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const gradeStyle = grade && GRADE_STYLES[grade.result];
  const gradeIcon = gradeStyle && (
    <Icon name={gradeStyle.icon} size={26} color={gradeStyle.color} />
  );
  return (
    <Animated.View
      layout={LAYOUT_TRANSITION}
      style={{
        overflow: 'hidden',
        borderRadius: 12,
        borderWidth: grade ? 2 : 1,
        borderColor: colors[gradeStyle?.color ?? 'border'],
        backgroundColor: colors[gradeStyle?.fill ?? 'surface'],
        transitionProperty: ['borderColor', 'backgroundColor'],
        transitionDuration: TRANSITION_MS,
      }}
    >
      <Pressable
        role="button"
        disabled={!onPress}
        onPress={onPress}
        className={clsx(
          'min-h-[54px] px-4 py-1.5 active:bg-fieldFill',
          !isLargeText && 'flex-row items-center gap-3',
        )}
      >
        {!isLargeText && gradeIcon}
        <View className={isLargeText ? undefined : 'flex-1'}>{children}</View>
        {gradeStyle && (
          <View className="flex-row items-center gap-2">
            {isLargeText && gradeIcon}
            <Text variant="captionStrong" color={gradeStyle.color}>
              {grade.label}
            </Text>
          </View>
        )}
      </Pressable>
    </Animated.View>
  );
}
