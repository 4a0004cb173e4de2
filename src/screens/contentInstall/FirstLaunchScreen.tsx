import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '~/components/ui/Icon';
import { Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';
import { useAdapters } from '~/hooks/useAdapters';
import { useContentState } from '~/hooks/useContentStore';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ContentActionBar } from './ContentActionBar';
import { ContentStatus } from './ContentStatus';

/** The background of the picture, in both themes. */
const PAPER_COLOR = '#FAF6E8';
/** Keeps the flowers in view if the picture is cropped to a band. */
const FLOWER_POSITION = { top: '30%', left: '50%' };

/**
 * Shown while the device has no usable pack: on first launch, and when the pack is damaged.
 * Under large text it keeps only the picture and the name above the status.
 */
export function FirstLaunchScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { hideSplashScreen } = useAdapters();
  const { top } = useSafeAreaInsets();
  const phase = useContentState((state) => state.phase);
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);

  return (
    <Screen isFullBleed>
      <StatusBar style="dark" />
      <View style={{ height: top, backgroundColor: PAPER_COLOR }} />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="min-h-20 grow" style={{ backgroundColor: PAPER_COLOR }}>
          <Image
            source={require('../../../assets/first-launch.webp')}
            accessibilityLabel=""
            contentFit="cover"
            contentPosition={FLOWER_POSITION}
            style={StyleSheet.absoluteFill}
          />
        </View>
        {isLargeText ? (
          <View className="gap-2 px-4 pb-3 pt-2">
            <Wordmark />
            <ContentStatus />
          </View>
        ) : (
          <>
            <Introduction />
            <View className="min-h-42 justify-between gap-5 px-6 pb-1.5 pt-8">
              <ContentStatus />
              {phase !== 'failed' && (
                <View className="flex-row items-center justify-center gap-2">
                  <Icon name="cloud-offline-outline" size={18} color="primary" />
                  <Text color="textSecondary" className="shrink">
                    {t('install.offlineNote')}
                  </Text>
                </View>
              )}
            </View>
          </>
        )}
      </ScrollView>
      <ContentActionBar hasDivider={isLargeText} />
    </Screen>
  );
}

function Introduction() {
  const { t } = useTranslation();
  return (
    <View className="items-center">
      <View className="-mt-13 mb-3 p-1" style={styles.iconFrame}>
        <View className="absolute inset-0 bg-surface" />
        <Image
          source={require('../../../assets/icon.png')}
          accessibilityLabel=""
          style={styles.icon}
        />
      </View>
      <Wordmark />
      <Text variant="paragraph" color="textSecondary" className="mt-1 max-w-full px-6 text-center">
        {t('install.tagline')}
      </Text>
    </View>
  );
}

function Wordmark() {
  const { t } = useTranslation();
  return (
    <Text role="heading" variant="wordmark">
      {t('install.appName')}
    </Text>
  );
}

const styles = StyleSheet.create({
  iconFrame: { borderRadius: 26, overflow: 'hidden' },
  icon: { width: 96, height: 96, borderRadius: 22 },
});
