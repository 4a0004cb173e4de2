import { type PropsWithChildren, useMemo, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { useAdapters } from '~/hooks/useAdapters';
import { useLanguage } from '~/hooks/useLanguage';
import { createHyphenator } from '~/i18n/createHyphenator';
import { HyphenatorContext, skipHyphenation } from '~/i18n/hyphenatorContext';
import { isLargeText, IsLargeTextContext } from '~/theme/largeTextContext';

/** A change of the system's text size is reported as a change of dimensions. */
function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Provides whether text is large and, if it is, a hyphenator for the interface language. */
export function TextSizeProvider({ children }: PropsWithChildren) {
  const { getFontScale } = useAdapters();
  const language = useLanguage();
  const isLarge = useSyncExternalStore(subscribeToDimensions, () =>
    isLargeText(getFontScale(), Dimensions.get('window').width),
  );
  const hyphenator = useMemo(
    () => (isLarge ? createHyphenator(language) : skipHyphenation),
    [isLarge, language],
  );
  return (
    <IsLargeTextContext value={isLarge}>
      <HyphenatorContext value={hyphenator}>{children}</HyphenatorContext>
    </IsLargeTextContext>
  );
}
