import { writeOutboxEntry } from '~/db/user/outbox';

import type { Scenes } from './scene';

// Formatting its date throws.
const UNRENDERABLE_ENTRY = {
  id: 'entry',
  message: 'A message',
  replyTo: null,
  status: 'sent',
  attemptCount: 1,
  createdAt: 'invalid',
} as const;

export const startupScenes: Scenes = {
  'records-failed': async (app) => {
    await app.page.route('**/sql.js/*', (route) => route.abort());
    await app.launch();
    await app.waitForText(app.t('common.recordsFailedMessage'));
  },
  'records-newer': async (app) => {
    await app.launch({ seed: (connection) => connection.execute('PRAGMA user_version = 999') });
    await app.waitForText(app.t('common.recordsNewerMessage'));
  },
  crash: async (app) => {
    await app.launch({ seed: (connection) => writeOutboxEntry(connection, UNRENDERABLE_ENTRY) });
    await app.openTab('more');
    await app.press(new RegExp(app.t('feedback.title')));
    await app.waitForText(app.t('common.crashTitle'));
  },
};
