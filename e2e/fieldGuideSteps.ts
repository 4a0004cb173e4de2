import type { AppDriver } from './AppDriver';

export async function typeSearch(app: AppDriver, query: string) {
  const field = app.page.getByRole('searchbox').filter({ visible: true });
  await field.fill(query);
  await field.blur();
}

/** Scrolls the visible screen until `text` is in its middle. */
export async function centerText(app: AppDriver, text: string | RegExp) {
  await app.page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
