import { type ReactNode, type Ref, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomInset } from './Screen';

const FIELD_MARGIN = 16;

interface FormScrollViewProps {
  children: ReactNode;
  /** An `ActionBar`, which rides on top of the keyboard. */
  footer?: ReactNode;
  onScroll?: ScrollViewProps['onScroll'];
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling body of a pushed screen. It keeps the focused field above keyboard and footer. */
export function FormScrollView({ children, footer, onScroll, ref }: FormScrollViewProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the bottom inset, so the footer sinks by the part that is padding for it.
  const footerSink = Math.max(0, bottom - FIELD_MARGIN);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={(footer ? footerHeight - footerSink : 0) + FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={footer ? { paddingBottom: FIELD_MARGIN } : undefined}
      >
        {children}
        {!footer && <BottomInset />}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: footerSink }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}
