import { expect, type Page } from '@playwright/test';
import initSqlJs from 'sql.js';

import { prepareUserDatabase } from '~/db/user/userDatabase';
import type { Catalog } from '~/domain/catalog';
import { createI18n } from '~/i18n/createI18n';
import type { SqlConnection } from '~/platform/sqlConnection';
import { SETTINGS_STORAGE_KEY } from '~/stores/settingsStorage';
import type { Settings } from '~/stores/settingsStore';

import { type Display, DISPLAYS } from './displays';
import { loadCatalog } from '../dev/databases';
import { createSqlJsConnection } from '../dev/standIns/sqlJsConnection';

export type RecordSeeder = (connection: SqlConnection, catalog: Catalog) => Promise<unknown>;

interface LaunchOptions {
  /** Writes the user records that exist before the launch. */
  seed?: RecordSeeder;
  settings?: Partial<Settings>;
  /** The preview's query parameters, such as `fresh`. */
  query?: string;
}

/** Operates the preview as a user would, on one of the DISPLAYS. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    readonly display: Display = DISPLAYS['light-en'],
  ) {
    this.t = createI18n(display.language).t;
  }

  async launch(options?: LaunchOptions) {
    await this.startLaunch(options);
    await expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
  }

  /** Like `launch`, without waiting for the first screen. */
  async startLaunch({ seed, settings, query = '' }: LaunchOptions = {}) {
    const { page, display } = this;
    await this.emulateDisplay();
    const state = { interfaceLanguage: display.language, theme: display.theme, ...settings };
    await this.storeUserData(state, seed && (await createUserDatabaseBytes(seed)));
    // Keeps a development server's hot reload from restarting the page.
    await page.routeWebSocket(/.*/, () => undefined);
    await page.goto(`/?${query}`);
  }

  /** A string must equal the accessible name. */
  async press(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.page.getByRole(role, { name, exact: true }).first().click();
  }

  async openTab(tab: 'species' | 'key' | 'trainer' | 'taxa' | 'more') {
    await this.press(this.t(`common.tabs.${tab}`), 'tab');
  }

  async waitForText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Waits for images and for entering animations, and stops spinners. */
  async waitUntilSettled() {
    await this.page.waitForTimeout(500);
    await this.page.waitForFunction(() =>
      Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
    );
    // A rotated spinner has a larger bounding box than its layout size.
    await this.page.evaluate(() => {
      for (const animation of document.getAnimations()) {
        if (animation.effect?.getTiming().iterations === Infinity) animation.cancel();
      }
    });
  }

  private async emulateDisplay() {
    const { width, height, topInset, bottomInset, fontScale } = this.display;
    await this.page.setViewportSize({ width, height });
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top: topInset, bottom: bottomInset },
    });
    await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
  }

  private async storeUserData(settings: Partial<Settings>, databaseBytes?: Uint8Array) {
    await this.page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html' }));
    await this.page.goto('/blank');
    await this.page.evaluate(
      ([key, text]) => localStorage.setItem(key, text),
      [SETTINGS_STORAGE_KEY, JSON.stringify(settings)],
    );
    if (databaseBytes) await this.page.evaluate(storeUserDatabase, databaseBytes);
  }
}

async function createUserDatabaseBytes(seed: RecordSeeder) {
  const database = new (await initSqlJs()).Database();
  const catalog = await loadCatalog();
  const userDatabase = await prepareUserDatabase(createSqlJsConnection(database));
  await userDatabase.write((connection) => seed(connection, catalog));
  return database.export();
}

/** Runs in the page, and writes where the preview's idb-keyval reads. */
function storeUserDatabase(bytes: Uint8Array) {
  return new Promise((resolve) => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      transaction.objectStore('keyval').put(bytes, 'user.db');
      transaction.oncomplete = () => resolve(undefined);
    };
  });
}
