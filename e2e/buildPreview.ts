/** Builds the content pack and exports the preview that the browser tests open. */
import { execFileSync } from 'node:child_process';

import { API_PORT } from './ports';
import { createDevEnvironment } from '../dev/environment';

const env = { ...createDevEnvironment(), EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}` };

execFileSync('server/.venv/bin/florula', ['pack', 'build'], { env, stdio: 'inherit' });
// --clear: Metro's cache would otherwise keep the addresses of `npm run dev` in the bundle.
execFileSync(
  '../node_modules/.bin/expo',
  ['export', '--platform', 'web', '--output-dir', 'build/site', '--clear'],
  { env, cwd: 'dev', stdio: 'inherit' },
);
