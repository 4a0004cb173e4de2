import { writeOutboxEntry } from '~/db/user/outbox';
import type { OutboxEntry } from '~/domain/outbox';

import type { AppDriver, RecordSeeder } from '../AppDriver';
import type { Scenes } from './scene';

const MESSAGE = 'The second photo of Primula elatior looks like Primula veris to me.';

function createOutboxSeeder(...states: Pick<OutboxEntry, 'status' | 'message'>[]): RecordSeeder {
  return async (connection) => {
    for (const [index, state] of states.entries()) {
      const createdAt = new Date(2027, 0, 8 - index, 18, 42).toISOString();
      const entry = { ...state, id: `entry-${index}`, replyTo: null, attemptCount: 1, createdAt };
      await writeOutboxEntry(connection, entry);
    }
  };
}

async function openFeedback(app: AppDriver, seed?: RecordSeeder) {
  await app.page.route('**/feedback', (route) => route.abort());
  await app.launch({ seed });
  await app.openTab('more');
  await app.press(new RegExp(app.t('feedback.title')));
}

async function submitFeedback(app: AppDriver, message: string, replyTo = '') {
  await app.page.getByLabel(app.t('feedback.message')).fill(message);
  await app.page.getByLabel(app.t('feedback.replyTo')).fill(replyTo);
  await app.press(app.t('feedback.send'));
}

export const feedbackScenes: Scenes = {
  empty: (app) => openFeedback(app),
  invalid: async (app) => {
    await openFeedback(app);
    await submitFeedback(app, 'Thanks', 'a@b');
  },
  report: async (app) => {
    await app.launch();
    await app.openTab('species');
    await app.press(/Abies alba/);
    await app.press(new RegExp(app.t('feedback.reportTitle')));
    await app.waitForText(app.t('feedback.introduction'));
  },
  offline: async (app) => {
    await openFeedback(app);
    await app.page.context().setOffline(true);
    await submitFeedback(app, MESSAGE);
    await app.page.getByText(app.t('feedback.outbox.offline')).scrollIntoViewIfNeeded();
  },
  outbox: async (app) => {
    await openFeedback(
      app,
      createOutboxSeeder(
        { status: 'queued', message: 'Could the key also ask about the smell of the leaves?' },
        { status: 'failed', message: MESSAGE },
        { status: 'sent', message: 'The written mode is a great help.' },
      ),
    );
    await app.page.getByRole('button', { name: app.t('common.retry') }).scrollIntoViewIfNeeded();
  },
};
