import { Portal } from '@rn-primitives/portal';
import { type ReactNode, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '~/hooks/useAndroidBack';
import { registerOpenSheet } from '~/stores/sheetStore';

import { IconButton } from './IconButton';
import { BottomInset } from './Screen';
import { Text } from './Text';

const ENTER_DURATION_MS = 160;
const MIN_TOP_GAP = 48;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Rendered at the root: keep the state of a text input in a child component. */
  children: ReactNode;
}

/**
 * A bottom sheet that is open for as long as it is mounted. It is a portal and not a native modal,
 * because iOS cannot present a share sheet or the image viewer over a modal.
 */
export function Sheet(props: SheetProps) {
  const name = useId();
  useEffect(registerOpenSheet, []);
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(props.onClose);
  return (
    <Portal name={name}>
      <SheetOverlay key={name} {...props} />
    </Portal>
  );
}

function SheetOverlay({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      // A native `View` ignores `aria-modal`.
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1 bg-scrim" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { marginTop: top + MIN_TOP_GAP }]}
      >
        <Animated.View entering={FadeInDown.duration(ENTER_DURATION_MS)} style={styles.panel}>
          <View className="shrink rounded-t-sheet bg-surface">
            <View className="flex-row items-center py-2 pl-4 pr-1.5">
              <Text role="heading" variant="title" className="min-w-0 flex-1">
                {title}
              </Text>
              <IconButton
                icon="close"
                color="textMuted"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              {children}
              <BottomInset />
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
});
