import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/ui/Icon';
import { useAdapters } from '~/hooks/useAdapters';
import { useContentNotice } from '~/screens/contentInstall/useContentNotice';
import { KeyScreen } from '~/screens/key/KeyScreen';
import { MoreScreen } from '~/screens/more/MoreScreen';
import { SpeciesListScreen } from '~/screens/species/SpeciesListScreen';
import { TaxonListScreen } from '~/screens/taxa/TaxonListScreen';
import { TrainerScreen } from '~/screens/trainer/TrainerScreen';
import { useColors } from '~/theme/themeContext';

import { deferScreenMount } from './deferScreenMount';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'Species', labelKey: 'species', icon: 'leaf', component: SpeciesListScreen },
  { name: 'Key', labelKey: 'key', icon: 'options', component: KeyScreen },
  { name: 'Trainer', labelKey: 'trainer', icon: 'school', component: TrainerScreen },
  { name: 'Taxa', labelKey: 'taxa', icon: 'git-network', component: TaxonListScreen },
  { name: 'More', labelKey: 'more', icon: 'ellipsis-horizontal-circle', component: MoreScreen },
] as const;

export function Tabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const { haptics } = useAdapters();
  const hasContentNotice = useContentNotice();
  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarIconStyle: { height: 24 },
    tabBarLabelStyle: {
      fontFamily: 'Inter_500Medium',
      fontWeight: 'normal',
      fontSize: 11,
      lineHeight: 14,
    },
    tabBarBadgeStyle: {
      backgroundColor: colors.primary,
      minWidth: 8,
      height: 8,
      top: 0,
      paddingHorizontal: 0,
    },
    tabBarStyle: { elevation: 0 },
  };
  return (
    <Tab.Navigator
      initialRouteName="Trainer"
      backBehavior="initialRoute"
      screenOptions={screenOptions}
      screenLayout={deferScreenMount}
      screenListeners={{ tabPress: haptics.playSelection }}
    >
      {TABS.map(({ name, labelKey, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarBadge: name === 'More' && hasContentNotice ? '' : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primary' : 'textMuted'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
