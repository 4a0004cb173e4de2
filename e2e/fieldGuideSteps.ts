import initSqlJs from 'sql.js';

import type { AppDriver } from './AppDriver';

export async function typeSearch(app: AppDriver, query: string) {
  const field = app.page.getByRole('searchbox').filter({ visible: true });
  await field.fill(query);
  await field.blur();
}

/** Scrolls the visible screen until `text` is in its middle. */
export async function scrollToText(app: AppDriver, text: string | RegExp) {
  await app.page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Serves a content database without `tables`, so that their queries fail. Call it before launch. */
export async function dropContentTables(app: AppDriver, tables: string[]) {
  await app.page.route('**/pack/*.db', async (route) => {
    const response = await route.fetch();
    const database = new (await initSqlJs()).Database(await response.body());
    for (const table of tables) database.exec(`DROP TABLE ${table}`);
    await route.fulfill({ response, body: Buffer.from(database.export()) });
  });
}
