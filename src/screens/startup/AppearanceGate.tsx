import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useAdapters } from '~/hooks/useAdapters';
import { createI18n } from '~/i18n/createI18n';
import { loadSettings } from '~/stores/settingsStorage';
import { useSettingsStore } from '~/stores/settingsStore';
import { FONTS } from '~/theme/fonts';
import { IsDarkThemeContext } from '~/theme/themeContext';
import { ThemeScope } from '~/theme/ThemeScope';

import { TextSizeProvider } from './TextSizeProvider';

/** Waits for fonts and settings, then provides language and theme. Either may fail to load. */
export function AppearanceGate({ children }: PropsWithChildren) {
  const { settingsStorage, getLocale } = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const settingsQuery = useQuery({
    queryKey: ['settings'],
    queryFn: () => loadSettings(settingsStorage, getLocale()).then(() => true),
  });
  if (settingsQuery.isPending || !(areFontsLoaded || fontError)) return null;
  return (
    <LanguageProvider>
      <TextSizeProvider>
        <ThemeProvider>{children}</ThemeProvider>
      </TextSizeProvider>
    </LanguageProvider>
  );
}

function LanguageProvider({ children }: PropsWithChildren) {
  const { getLocale } = useAdapters();
  const setting = useSettingsStore((settings) => settings.interfaceLanguage);
  const systemLanguage = getLocale().languageCode === 'de' ? 'de' : 'en';
  const language = setting === 'system' ? systemLanguage : setting;
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

function ThemeProvider({ children }: PropsWithChildren) {
  const { setColorScheme } = useAdapters();
  const setting = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (setting === 'system' ? systemScheme : setting) === 'dark';
  useEffect(() => setColorScheme(setting), [setColorScheme, setting]);
  return (
    <IsDarkThemeContext value={isDark}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeScope className="flex-1 bg-surface">{children}</ThemeScope>
    </IsDarkThemeContext>
  );
}
