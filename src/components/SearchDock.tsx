import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ComponentProps, useContext } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeferredChange } from '~/hooks/useDeferredChange';

import { SearchField } from './ui/SearchField';

/**
 * The last child of a screen: a search field above the tab bar, the bottom inset or the keyboard.
 * It grows with the keyboard, so the list above it shrinks and none of its rows is covered.
 */
export function SearchDock({ label, value, onChangeText }: ComponentProps<typeof SearchField>) {
  const [text, changeText] = useDeferredChange(value, onChangeText);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  // `height` is a translation: it runs from 0 to minus the keyboard's height.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const minSpacerHeight = tabBarHeight === undefined ? bottom : 0;
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(minSpacerHeight, -keyboardTranslation.value - (tabBarHeight ?? 0)),
  }));
  return (
    <View className="border-t border-divider bg-surface px-4 py-2">
      <SearchField label={label} value={text} onChangeText={changeText} />
      <Animated.View style={spacerStyle} />
    </View>
  );
}
