import { useEffect, useEffectEvent, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useIsLargeText } from '~/theme/largeTextContext';

/**
 * Brings the solution into view when `isSolved` becomes true: the options collapse at that moment,
 * so the scroll offset of a low option would point past it. Under large text the solution does not
 * fit below the picture, which is then scrolled out.
 */
export function useScrollToSolution(isSolved: boolean) {
  const isLargeText = useIsLargeText();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const pictureHeight = useRef(0);
  const scrollToSolution = useEffectEvent(() =>
    scrollView.current?.scrollTo({ y: isLargeText ? pictureHeight.current : 0, animated: false }),
  );
  useEffect(() => {
    if (isSolved) scrollToSolution();
  }, [isSolved]);

  function onPictureLayout(event: LayoutChangeEvent) {
    pictureHeight.current = event.nativeEvent.layout.height;
  }
  return { scrollView, onPictureLayout };
}
