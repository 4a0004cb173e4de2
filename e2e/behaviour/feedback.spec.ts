import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { AppDriver } from '../AppDriver';
import { MAIL_DIRECTORY } from '../ports';

function findMails(text: string): string[] {
  return readdirSync(MAIL_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.eml'))
    .map((fileName) => readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8'))
    .filter((mail) => mail.includes(text));
}

test('delivers feedback that was written offline to the owner’s mailbox', async ({
  page,
  context,
}) => {
  const message = `Wrong photo ${randomUUID()}`;
  const app = new AppDriver(page);
  await app.launch();
  await app.openTab('more');
  await app.press(/Feedback/);
  await context.setOffline(true);

  await page.getByLabel('Message').fill(message);
  await page.getByLabel('Email (optional)').fill('learner@example.org');
  await app.press('Send');
  await app.waitForText('Will send when online.');
  await context.setOffline(false);

  await app.waitForText(/^Sent$/);
  await expect.poll(() => findMails(message)).toHaveLength(1);
  const [mail] = findMails(message);
  expect(mail).toMatch(/^To: owner@example.org\r$/m);
  expect(mail).toMatch(/^Reply-To: learner@example.org\r$/m);
});
