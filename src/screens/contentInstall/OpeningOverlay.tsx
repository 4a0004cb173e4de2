import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';

import { Text } from '~/components/ui/Text';
import { useAdapters } from '~/hooks/useAdapters';
import { useColors } from '~/theme/themeContext';

/** A usual launch is over sooner, and goes from the splash screen straight to the tabs. */
const OVERLAY_DELAY_MS = 1000;

export function OpeningOverlay() {
  const { t } = useTranslation();
  const { hideSplashScreen } = useAdapters();
  const { surface, primary } = useColors();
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
    <Spinner visible spinnerKey="opening" overlayColor={surface}>
      <View className="flex-1 items-center justify-center gap-4 px-6">
        <ActivityIndicator aria-hidden size="large" color={primary} />
        <Text variant="bodyLarge" color="textSecondary" className="max-w-full text-center">
          {t('install.opening')}
        </Text>
      </View>
    </Spinner>
  );
}
