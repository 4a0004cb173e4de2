import AsyncStorage from '@react-native-async-storage/async-storage';
import initSqlJs from 'sql.js';
import type { Adapters } from '~/platform/adapters';
import { formatAsHex } from '~/platform/formatAsHex';
import type { Network } from '~/platform/network';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileExchange } from './browserFileExchange';
import { BrowserImageViewer } from './BrowserImageViewer';
import { createBrowserPackStorage } from './browserPackStorage';
import { openBrowserUserDatabase } from './browserUserDatabase';

const FILE_SERVER_URL = process.env.EXPO_PUBLIC_PREVIEW_FILES_URL ?? '';
const DEFAULT_FREE_BYTES = 32e9;

const doNothing = () => undefined;

const browserNetwork: Network = {
  subscribe: (listener) => {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    addEventListener('online', reportState, subscription);
    addEventListener('offline', reportState, subscription);
    reportState();
    return () => subscription.abort();
  },
};

/** Query parameters: `fresh` starts without content, and `freeBytes=N` sets the free storage. */
export function createPreviewAdapters(query: URLSearchParams): Adapters {
  const sqlJs = initSqlJs({ locateFile: (fileName) => `${FILE_SERVER_URL}/sql.js/${fileName}` });
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL!,
    appVersion: 'preview',
    fetch: (...parameters) => fetch(...parameters),
    network: browserNetwork,
    packStorage: createBrowserPackStorage({
      sqlJs,
      preinstalledPackUrl: query.has('fresh') ? null : `${FILE_SERVER_URL}/pack/`,
      freeBytes: Number(query.get('freeBytes') ?? DEFAULT_FREE_BYTES),
    }),
    settingsStorage: AsyncStorage,
    haptics: { playSelection: doNothing, playSuccess: doNothing, playError: doNothing },
    fileExchange: browserFileExchange,
    reminders: {
      hasPermission: async () => Notification.permission === 'granted',
      requestPermission: async () => (await Notification.requestPermission()) === 'granted',
      scheduleDailyReminder: async (reminder) => console.info('Reminder scheduled', reminder),
      cancelDailyReminder: async () => console.info('Reminder cancelled'),
    },
    ImageViewer: BrowserImageViewer,
    DateTimePicker: BrowserDateTimePicker,
    openUserDatabase: async () => openBrowserUserDatabase(await sqlJs),
    computeSha256: async (bytes) => formatAsHex(await crypto.subtle.digest('SHA-256', bytes)),
    createUuid: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
    getRandomNumber: Math.random,
    getLocale: () => {
      const { language, region } = new Intl.Locale(navigator.language);
      return { languageCode: language, regionCode: region ?? null };
    },
    getFontScale: () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
    setColorScheme: doNothing,
    keepScreenAwake: () => doNothing,
    hideSplashScreen: doNothing,
  };
}
