import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { PortalHost } from '@rn-primitives/portal';
import { View } from 'react-native';

import { ConfirmationHost } from '~/components/ui/ConfirmationHost';
import { ToastHost } from '~/components/ui/ToastHost';
import { useAdapters } from '~/hooks/useAdapters';
import { useIndexPrebuild } from '~/hooks/useIndexPrebuild';
import { useOutboxDispatcher } from '~/screens/feedback/useOutboxDispatcher';
import { useReminderSchedule } from '~/screens/more/reminder/useReminderSchedule';
import { useSettingsPersistence } from '~/screens/startup/useSettingsPersistence';
import { useSheetStore } from '~/stores/sheetStore';
import { useColors, useIsDarkTheme } from '~/theme/themeContext';

import { RootStack } from './RootStack';

export function AppNavigation() {
  const { hideSplashScreen } = useAdapters();
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);
  useOutboxDispatcher();
  useReminderSchedule();
  useSettingsPersistence();
  useIndexPrebuild();
  return (
    <NavigationContainer theme={useNavigationTheme()} onReady={hideSplashScreen}>
      {/* If it were collapsable, each change of `aria-hidden` would re-parent the native stack. */}
      <View collapsable={false} aria-hidden={isSheetOpen} className="flex-1">
        <RootStack />
      </View>
      <ConfirmationHost />
      <PortalHost />
      <ToastHost />
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const { primary, surface, text, divider } = useColors();
  const colors = { primary, text, background: surface, card: surface, border: divider };
  return { ...baseTheme, colors: { ...baseTheme.colors, ...colors } };
}
