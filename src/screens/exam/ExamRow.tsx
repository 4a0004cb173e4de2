import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Divider } from '~/components/ui/Section';
import { useIsLargeText } from '~/theme/largeTextContext';

interface ExamRowProps {
  /** Omitted under large text. */
  leading: ReactNode;
  /** Defaults to a chevron, which also replaces it under large text. */
  trailing?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** A row of the Trainer tab, where dividers span the full width. */
export function ExamRow({ leading, trailing, onPress, children }: ExamRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-2.5 bg-surface px-4 py-2.5 active:bg-fieldFill"
      >
        {!isLargeText && leading}
        <View className="flex-1">{children}</View>
        {(!isLargeText && trailing) || <Icon name="chevron-forward" size={16} color="textMuted" />}
      </Pressable>
      <Divider />
    </>
  );
}
