import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { prepareUserDatabase } from '~/db/user/userDatabase';
import { createSeededRandom } from '~/domain/random';
import { SETTINGS_STORAGE_KEY } from '~/stores/settingsStorage';

import { openSqlJsConnection } from '../../dev/databases';
import { createContentPack, getInstalledFiles, hashBytes } from '../packs';
import { createMemoryPackStorage } from './memoryPackStorage';

let contentPack;

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createMemoryKeyValueStorage(items: Map<string, string>) {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function FakeImageViewer({ initialIndex, Header, Footer }) {
  return (
    <View testID="image-viewer">
      <Header imageIndex={initialIndex} />
      <Footer imageIndex={initialIndex} />
    </View>
  );
}

/** Change its value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function FakeDateTimePicker({ label, onChange }) {
  return <View accessible aria-label={label} onChange={onChange} />;
}

/**
 * Returns adapters for a device with the real content installed and no user records. Assign to
 * `time` to move its clock; `userDatabase` reads and seeds the records that the app uses.
 */
export async function createFakeDevice({ settings = {}, ...overrides } = {}) {
  contentPack ??= await createContentPack();
  const userConnection = await openSqlJsConnection();
  const storedSettings = JSON.stringify(settings);
  const device = {
    time: new Date('2027-05-10T10:00:00'),
    contentPack,
    userConnection,
    userDatabase: await prepareUserDatabase(userConnection),

    apiUrl: 'https://api.florula.test',
    appVersion: '1.0.0',
    fetch: jest.fn(() => Promise.reject(new TypeError('Network request failed'))),
    network: createFakeNetwork(),
    packStorage: createMemoryPackStorage(getInstalledFiles(contentPack)),
    settingsStorage: createMemoryKeyValueStorage(new Map([[SETTINGS_STORAGE_KEY, storedSettings]])),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    fileExchange: { pickFile: jest.fn(async () => null), shareFile: jest.fn(async () => {}) },
    reminders: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      scheduleDailyReminder: jest.fn(async () => {}),
      cancelDailyReminder: jest.fn(async () => {}),
    },
    ImageViewer: FakeImageViewer,
    DateTimePicker: FakeDateTimePicker,
    openUserDatabase: async () => userConnection,
    computeSha256: async (bytes) => hashBytes(bytes),
    createUuid: randomUUID,
    getCurrentTime: () => device.time,
    getRandomNumber: createSeededRandom(813),
    getLocale: () => ({ languageCode: 'en', regionCode: 'DE' }),
    getFontScale: () => 1,
    setColorScheme: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    hideSplashScreen: jest.fn(),
    ...overrides,
  };
  return device;
}
