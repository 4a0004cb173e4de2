import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Spinner from 'react-native-loading-spinner-overlay';

import { LoadingIndicator } from '~/components/ui/QueryView';
import { useAdapters } from '~/hooks/useAdapters';
import { useColors } from '~/theme/themeContext';

/** A usual launch is over sooner, and goes from the splash screen straight to the tabs. */
const OVERLAY_DELAY_MS = 1000;

export function OpeningOverlay() {
  const { t } = useTranslation();
  const { hideSplashScreen } = useAdapters();
  const { surface, textSecondary } = useColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      setIsVisible(true);
      hideSplashScreen();
    }, OVERLAY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hideSplashScreen]);

  if (!isVisible) return null;
  return (
    <Spinner
      visible
      spinnerKey="opening"
      overlayColor={surface}
      customIndicator={<LoadingIndicator />}
      textContent={t('install.opening')}
      textStyle={{
        fontFamily: 'Inter_500Medium',
        fontWeight: 'normal',
        fontSize: 16,
        color: textSecondary,
      }}
    />
  );
}
