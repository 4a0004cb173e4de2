import { clsx } from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '~/stores/toastStore';
import { useIsLargeText } from '~/theme/largeTextContext';

import { Text } from './Text';

const TOAST_DURATION_MS = 5000;
// Below the navigation bar, so that the toast does not cover Back.
const TOP_OFFSET = 52;

const swipeUp = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(dismissToast);

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <GestureDetector gesture={swipeUp}>
      <Animated.View
        entering={FadeInUp.duration(160)}
        style={[styles.toast, { top: top + TOP_OFFSET }]}
      >
        <View
          role="alert"
          className={clsx(
            'rounded-field bg-toastFill pl-4',
            !isLargeText && 'flex-row items-center',
          )}
        >
          <Text
            variant="label"
            color="onOverlay"
            className={clsx('py-3.5 pr-4', !isLargeText && 'flex-1')}
          >
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
              className={clsx(
                'min-h-11 justify-center pr-4 active:opacity-60',
                isLargeText && '-mt-2 pb-3',
              )}
            >
              <Text variant="labelStrong" color="toastAction">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ toast: { position: 'absolute', left: 16, right: 16 } });
