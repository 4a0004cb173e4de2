import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { BottomInset, Screen } from '~/components/ui/Screen';
import { SectionGap } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useAdapters } from '~/hooks/useAdapters';
import { useInstalledPack } from '~/hooks/useContent';
import { useIsLargeText } from '~/theme/largeTextContext';

const APP_ICON = require('../../../assets/icon.png');
const APP_ICON_STYLE = { width: 88, height: 88, borderRadius: 20 };

const POINTS = [
  { name: 'field', icon: 'trail-sign-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
  { name: 'independence', icon: 'school-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { appVersion } = useAdapters();
  const { catalog, manifest } = useInstalledPack();
  return (
    <Screen>
      <NavigationBar title={t('more.about.title')} />
      <ScrollView>
        <View className="items-center gap-2 px-2 py-6">
          <Image source={APP_ICON} accessibilityLabel="" style={APP_ICON_STYLE} />
          <Text variant="wordmark">Florula</Text>
          <Text variant="paragraph" color="textSecondary" className="px-4 text-center">
            {t('more.about.summary', { speciesCount: catalog.species.length })}
          </Text>
          <Text selectable variant="caption" color="textMuted" className="text-center">
            {t('more.about.version', { appVersion, contentVersion: manifest.version })}
          </Text>
        </View>
        <SectionGap />
        {POINTS.map(({ name, icon }) => (
          <View key={name} className="flex-row gap-3 px-4 pt-5">
            {!isLargeText && <Icon name={icon} size={22} color="primary" />}
            <View className="flex-1 gap-0.5">
              <Text role="heading" variant="headline">
                {t(`more.about.points.${name}.title`)}
              </Text>
              <Text color="textSecondary">{t(`more.about.points.${name}.text`)}</Text>
            </View>
          </View>
        ))}
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}
