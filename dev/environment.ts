import { existsSync } from 'node:fs';

export const FLORULA_PATH = 'server/.venv/bin/florula';

const DEFAULT_IMAGE_LIBRARY_DIRECTORY = '../shared/images';

/** Returns the process environment on top of `.env` and the development defaults. */
export function createDevEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return {
    DATABASE_URL: 'postgresql://florula:florula@127.0.0.1:5432/florula',
    IMAGE_LIBRARY_DIRECTORY: existsSync(DEFAULT_IMAGE_LIBRARY_DIRECTORY)
      ? DEFAULT_IMAGE_LIBRARY_DIRECTORY
      : undefined,
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
  };
}
