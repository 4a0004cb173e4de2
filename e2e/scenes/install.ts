import { STALL_TIMEOUT_MS } from '~/services/content/contentRequests';

import type { AppDriver } from '../AppDriver';
import { mockContentApi, shrinkInstalledPack } from '../mockContentApi';
import type { Scenes } from './scene';

const LARGE_PACK = { addedCount: 400 };
const UPDATE = { hasBuiltMembers: true, addedCount: 3 };

async function launchFresh(app: AppDriver, pack, query = 'fresh') {
  await mockContentApi(app.page, pack);
  await app.launch({ query });
}

const pressDownload = (app: AppDriver) =>
  app.press(new RegExp(`^${app.t('install.download', { size: '\\d.*B' })}$`));

const waitForPercent = (app: AppDriver, value: number) =>
  app.waitForText(app.t('common.percent', { value }));

async function startFirstDownload(app: AppDriver) {
  await launchFresh(app, { addedCount: 8, servedCount: 5, responseDelayMs: 1100 });
  await pressDownload(app);
  await waitForPercent(app, 62);
}

async function openStorageScreen(app: AppDriver, pack?) {
  if (pack) await mockContentApi(app.page, pack);
  await app.launch();
  await app.openTab('more');
  await app.press(new RegExp(app.t('more.contentStorage')));
}

async function openUpdate(app: AppDriver, servedCount = 0) {
  await mockContentApi(app.page, { ...UPDATE, servedCount });
  await app.launch();
  await app.press(app.t('install.notice.view'));
}

/** Hides the last `count` files of the installed pack from the preview. */
async function removeInstalledFiles(app: AppDriver, count: number) {
  await app.page.route('**/pack/', async (route) => {
    const fileNames = await (await route.fetch()).json();
    await route.fulfill({ json: fileNames.slice(0, -count) });
  });
}

export const installScenes: Scenes = {
  opening: async (app) => {
    await app.page.route('**/pack/*.db', () => undefined);
    // The launch never finishes, because the database never arrives.
    app.launch().catch(() => undefined);
    await app.page.getByText(app.t('install.opening')).waitFor({ timeout: 60_000 });
  },
  connecting: async (app) => {
    await app.page.route('**/content/manifest.json', () => undefined);
    await app.launch({ query: 'fresh' });
  },
  offer: async (app) => {
    await launchFresh(app, LARGE_PACK);
    await app.waitForText(app.t('install.status.install.title'));
  },
  downloading: startFirstDownload,
  paused: async (app) => {
    await startFirstDownload(app);
    await app.press(app.t('install.pause'));
  },
  stalled: async (app) => {
    await app.page.clock.install();
    await launchFresh(app, LARGE_PACK);
    const request = app.page.waitForRequest('**/content/pack.zip*');
    await pressDownload(app);
    await request;
    await app.page.clock.fastForward(STALL_TIMEOUT_MS);
    await app.waitForText(app.t('install.failures.stalled.title'));
  },
  offline: async (app) => {
    await app.page.route('**/content/manifest.json', (route) => route.abort());
    await app.launch({ query: 'fresh' });
    await app.waitForText(app.t('install.failures.unreachable.title'));
  },
  'captive-portal': async (app) => {
    await app.page.route('**/content/manifest.json', (route) => route.fulfill({ body: '<html>' }));
    await app.launch({ query: 'fresh' });
    await app.waitForText(app.t('install.failures.invalidResponse.title'));
  },
  'no-storage': async (app) => {
    await launchFresh(app, LARGE_PACK, 'fresh&freeBytes=1e9');
    await app.waitForText(/1[.,]6\sGB/);
  },
  damaged: async (app) => {
    await app.page.route('**/pack/*.db', (route) => route.fulfill({ body: 'damaged' }));
    await app.page.route('**/content/manifest.json', (route) => route.abort());
    await app.launch();
    await app.waitForText(app.t('install.status.repair.message'));
  },
  storage: (app) => openStorageScreen(app, { hasBuiltMembers: true }),
  'storage-end': async (app) => {
    await openStorageScreen(app, { hasBuiltMembers: true });
    await app.page.getByText(app.t('install.storage.version')).scrollIntoViewIfNeeded();
  },
  'storage-checking': async (app) => {
    await openStorageScreen(app, { hasBuiltMembers: true });
    await app.press(app.t('install.storage.check'));
    await app.waitForText(app.t('install.activity.verifying'));
    await app.page.route('**/pack/*.webp', () => undefined);
  },
  'storage-intact': async (app) => {
    await shrinkInstalledPack(app.page);
    await openStorageScreen(app);
    await app.press(app.t('install.storage.check'));
    await app.waitForText(app.t('install.status.verified.title'));
  },
  'storage-repaired': async (app) => {
    await removeInstalledFiles(app, 3);
    await openStorageScreen(app, { hasBuiltMembers: true });
    await app.waitForText(app.t('install.status.repaired.title'));
  },
  'storage-repair-offer': async (app) => {
    await removeInstalledFiles(app, 3);
    await mockContentApi(app.page, { ...UPDATE, addedCount: 10 });
    await app.launch();
    await app.press(app.t('install.notice.view'));
  },
  'storage-app-outdated': async (app) => {
    await openStorageScreen(app, { ...UPDATE, formatVersion: 2 });
    await app.waitForText(app.t('install.failures.appOutdated.title'));
  },
  'update-notice': async (app) => {
    await mockContentApi(app.page, UPDATE);
    await app.launch();
    await app.waitForText(app.t('install.notice.view'));
  },
  'update-offer': (app) => openUpdate(app),
  'update-downloading': async (app) => {
    await openUpdate(app, 1);
    await pressDownload(app);
    await waitForPercent(app, 33);
  },
  'update-ready': async (app) => {
    await openUpdate(app, UPDATE.addedCount);
    await pressDownload(app);
    await app.waitForText(app.t('install.status.staged.title'));
  },
};
