import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Notice } from '~/components/settings/Notice';
import { SettingsSection } from '~/components/settings/SettingsSection';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { BottomInset, Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';

export function DataSourcesScreen() {
  const { t } = useTranslation();
  const sections = Object.values(t('more.sources.sections', { returnObjects: true }));
  return (
    <Screen>
      <NavigationBar title={t('more.sources.title')} />
      <ScrollView>
        <Notice
          tone="warning"
          title={t('more.sources.warningTitle')}
          message={t('more.sources.warningMessage')}
        />
        {sections.map(({ title, entries }) => (
          <SettingsSection key={title} title={title}>
            {Object.values(entries).map(({ name, description }) => (
              <View key={name} className="gap-0.5 px-4 pb-4">
                <Text variant="bodyLarge">{name}</Text>
                <Text selectable color="textSecondary">
                  {description}
                </Text>
              </View>
            ))}
          </SettingsSection>
        ))}
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}
