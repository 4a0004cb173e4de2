import type { FileExchange } from './fileExchange';
import type { Haptics } from './haptics';
import type { NativeViews } from './nativeViews';
import type { Network } from './network';
import type { PackStorage } from './packStorage';
import type { Reminders } from './reminders';
import type { SqlConnection } from './sqlConnection';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** Everything that the app needs from the device. An entry point passes it to `<App>`. */
export interface Adapters extends NativeViews {
  apiUrl: string;
  appVersion: string;
  fetch: typeof fetch;
  network: Network;
  packStorage: PackStorage;
  settingsStorage: KeyValueStorage;
  haptics: Haptics;
  fileExchange: FileExchange;
  reminders: Reminders;
  openUserDatabase(): Promise<SqlConnection>;
  /** Resolves with the lower-case hexadecimal digest. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  createUuid(): string;
  getCurrentTime(): Date;
  /** Returns a number in [0, 1). */
  getRandomNumber(): number;
  getLocale(): DeviceLocale;
  /** Returns the system's text size as a multiple of the default. */
  getFontScale(): number;
  /** Tells the system which scheme to use for keyboards, pickers and dialogs. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  /** Keeps the screen on. Returns the function that releases it. */
  keepScreenAwake(): () => void;
  hideSplashScreen(): void;
}
