import type { AppDriver } from './AppDriver';

export async function typeSearch(app: AppDriver, query: string) {
  await app.page.getByRole('searchbox').filter({ visible: true }).fill(query);
}

/** Scrolls the visible screen until `text` is in its middle. */
export async function scrollToText(app: AppDriver, text: string | RegExp) {
  await app.page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
