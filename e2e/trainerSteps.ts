import type { SessionSetup } from '~/domain/trainer/sessionSetup';
import { DOUBLE_TAP_INTERVAL_MS } from '~/stores/sessionStore';

import type { AppDriver } from './AppDriver';

export const SHORT_SETUP: SessionSetup = {
  scope: { kind: 'level', level: 'L1' },
  subject: 'species',
  mode: 'mc',
  length: 10,
};

/** Waits first, or the trainer would take the tap for the second of a double tap. */
export async function pressInSession(app: AppDriver, name: string | RegExp) {
  await app.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await app.press(name);
}

export async function finishChoiceSession(app: AppDriver, length = SHORT_SETUP.length) {
  for (let position = 1; position <= length; position++) {
    await app.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    await app.page.getByTestId('answer-options').getByRole('button').first().click();
    await pressInSession(app, app.t(position < length ? 'trainer.next' : 'trainer.finish'));
  }
  await app.waitForText(app.t('trainer.summary.title'));
}
