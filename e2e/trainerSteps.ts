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

/** Scrolls the first visible match of `text` to the top of its scroll view, or as far as possible. */
export async function scrollToText(app: AppDriver, text: string | RegExp) {
  await app.waitForText(text);
  const element = app.page.getByText(text).filter({ visible: true }).first();
  await element.evaluate((node) => node.scrollIntoView());
}

/** Starts a session of `SHORT_SETUP`'s length from the Trainer tab. */
export async function startShortSession(app: AppDriver) {
  const count = SHORT_SETUP.length;
  await app.press(app.t('trainer.start', { count }));
  await app.page.getByLabel(app.t('trainer.position', { position: 1, count })).waitFor();
}

/** Answers each question with the option named `optionName`, by default with the first. */
export async function finishChoiceSession(app: AppDriver, optionName?: RegExp) {
  const { length } = SHORT_SETUP;
  for (let position = 1; position <= length; position++) {
    await app.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    await app.page
      .getByTestId('answer-options')
      .getByRole('button', { name: optionName })
      .first()
      .click();
    await pressInSession(app, app.t(position < length ? 'trainer.next' : 'trainer.finish'));
  }
  await app.waitForText(app.t('trainer.summary.title'));
}
