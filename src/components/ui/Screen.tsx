import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** Lets a picture reach under the status bar. The screen then applies the top inset itself. */
  isFullBleed?: boolean;
}

/** The bottom inset belongs to the tab bar, to an `ActionBar` or to a `BottomInset`. */
export function Screen({ children, isFullBleed = false }: ScreenProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: isFullBleed ? 0 : top }}>
      {children}
    </View>
  );
}

/** Ends scrolling content that reaches the bottom edge of the display. */
export function BottomInset() {
  return <View style={{ height: useSafeAreaInsets().bottom + 16 }} />;
}
