import type { AppDriver } from '../AppDriver';
import { seedSampleHistory } from '../seeders';
import type { Scenes } from './scene';

async function openMore(app: AppDriver, options?: Parameters<AppDriver['launch']>[0]) {
  await app.launch(options);
  await app.openTab('more');
}

async function openRow(app: AppDriver, label: string) {
  await openMore(app);
  await app.press(new RegExp(`^${label}`));
}

async function switchReminderOn(app: AppDriver, permission: 'granted' | 'denied') {
  await app.page.addInitScript((value) => {
    Object.defineProperty(Notification, 'permission', { value });
    Notification.requestPermission = async () => value;
  }, permission);
  await openRow(app, app.t('more.reminder.title'));
  await app.press(app.t('more.reminder.switch'), 'switch');
}

async function openBackup(app: AppDriver) {
  await openMore(app, { seed: seedSampleHistory });
  await app.press(app.t('more.backup.title'));
}

async function pickBackupFile(app: AppDriver, filePath: string) {
  await openBackup(app);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(app.t('more.backup.pick'));
  await (await fileChooser).setFiles(filePath);
}

export const moreScenes: Scenes = {
  settings: (app) => openMore(app),
  'settings-end': async (app) => {
    await openMore(app);
    await app.page.getByText(app.t('more.about.title'), { exact: true }).scrollIntoViewIfNeeded();
  },
  select: async (app) => {
    await openMore(app);
    await app.page.getByLabel(app.t('more.defaultSort')).click();
  },
  reset: (app) => openRow(app, app.t('more.reset.row')),
  'reminder-off': (app) => openRow(app, app.t('more.reminder.title')),
  'reminder-on': (app) => switchReminderOn(app, 'granted'),
  'reminder-refused': (app) => switchReminderOn(app, 'denied'),
  backup: openBackup,
  'backup-end': async (app) => {
    await openBackup(app);
    await app.page.getByText(app.t('more.backup.pick')).scrollIntoViewIfNeeded();
  },
  'backup-preview': async (app) => {
    await pickBackupFile(app, 'test/fixtures/backup-v1.json');
    await app.waitForText(app.t('more.backup.previewTitle'));
  },
  'backup-refused': async (app) => {
    await pickBackupFile(app, 'package.json');
    await app.waitForText(app.t('more.backup.restoreFailed'));
  },
  credits: async (app) => {
    await openRow(app, app.t('more.credits.title'));
    await app.waitForText(app.t('more.credits.drawingsNote'));
  },
  'credits-rows': async (app) => {
    await openRow(app, app.t('more.credits.title'));
    await app.waitForText(app.t('more.credits.drawingsNote'));
    await app.page.mouse.wheel(0, 1200);
  },
  sources: (app) => openRow(app, app.t('more.sources.title')),
  about: (app) => openRow(app, app.t('more.about.title')),
  'about-end': async (app) => {
    await openRow(app, app.t('more.about.title'));
    await app.page
      .getByText(app.t('more.about.points.independence.title'))
      .scrollIntoViewIfNeeded();
  },
};
