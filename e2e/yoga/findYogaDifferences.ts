import path from 'node:path';

import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

const [comparisonScript] = buildSync({
  entryPoints: [path.join(__dirname, 'compareLayouts.ts')],
  bundle: true,
  globalName: 'yogaComparison',
  logLevel: 'error',
  write: false,
}).outputFiles;

/** Returns the elements that would have another size on a phone than they have on `page`. */
export async function findYogaDifferences(page: Page): Promise<string[]> {
  await page.addScriptTag({ content: comparisonScript.text });
  return page.evaluate('yogaComparison.compareLayouts()');
}
