/**
 * `npm run screenshots`: captures every scene with the image library, if there is one, and with
 * drawings alone. Arguments are passed on to Playwright.
 */
import { execFileSync } from 'node:child_process';

import { createDevEnvironment, FLORULA_PATH } from '../dev/environment';

const devEnvironment = createDevEnvironment();

function captureScreenshots(env: NodeJS.ProcessEnv): void {
  const playwrightArguments = ['test', '--project', 'screenshots', ...process.argv.slice(2)];
  execFileSync(FLORULA_PATH, ['pack', 'build'], { env, stdio: 'inherit' });
  execFileSync('node_modules/.bin/playwright', playwrightArguments, { env, stdio: 'inherit' });
}

if (devEnvironment.IMAGE_LIBRARY_DIRECTORY) {
  captureScreenshots({ ...devEnvironment, SCREENSHOT_DIRECTORY: 'build/screenshots/library' });
}
captureScreenshots({
  ...devEnvironment,
  IMAGE_LIBRARY_DIRECTORY: '',
  PACK_DIRECTORY: 'build/test/drawings-pack',
  SCREENSHOT_DIRECTORY: 'build/screenshots/drawings',
});
