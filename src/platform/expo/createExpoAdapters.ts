import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Dimensions } from 'react-native';

import { version } from '../../../package.json';
import type { Adapters } from '../adapters';
import { formatAsHex } from '../formatAsHex';
import { DateTimePicker } from './DateTimePicker';
import { fileExchange } from './fileExchange';
import { haptics } from './haptics';
import { ImageViewer } from './ImageViewer';
import { network } from './network';
import { createPackStorage } from './packStorage';
import { reminders } from './reminders';
import { openSqlConnection } from './sqlConnection';

export function createExpoAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    appVersion: version,
    fetch: (...parameters) => fetch(...parameters),
    network,
    packStorage: createPackStorage(),
    settingsStorage: AsyncStorage,
    haptics,
    fileExchange,
    reminders,
    ImageViewer,
    DateTimePicker,
    openUserDatabase: () => openSqlConnection('user.db'),
    computeSha256: async (bytes) => formatAsHex(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
    createUuid: randomUUID,
    getCurrentTime: () => new Date(),
    getRandomNumber: Math.random,
    getLocale: () => getLocales()[0],
    getFontScale: () => Dimensions.get('window').fontScale,
    setColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    keepScreenAwake: () => {
      void activateKeepAwakeAsync();
      return () => void deactivateKeepAwake();
    },
    hideSplashScreen: SplashScreen.hide,
  };
}
