import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 12;

interface ActionBarProps {
  /** Buttons take `className="grow"`, and wrap onto their own lines under large text. */
  children: ReactNode;
  hasDivider?: boolean;
  /** The tab bar has already applied the bottom inset. */
  isAboveTabBar?: boolean;
}

export function ActionBar({ children, hasDivider = false, isAboveTabBar = false }: ActionBarProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center gap-3 bg-surface px-4 pt-2.5',
        hasDivider && 'border-t border-divider',
      )}
      style={{ paddingBottom: Math.max(isAboveTabBar ? 0 : bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
}
