/**
 * `npm run dev`: builds the pack, prepares the database, then runs the API, Metro for the phone and
 * the browser preview. Everything listens on loopback. With DEV_LAN_ADDRESS set to this computer's
 * address, the API and the phone's Metro are also reachable from the local network.
 */
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

import { type ApiProcess, prepareApiProcess } from './apiProcess';
import { createDevEnvironment, FLORULA_PATH } from './environment';

const API_PORT = 8000;
const PHONE_METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const PREVIEW_FILES_PORT = 8083;
const MAIL_DIRECTORY = 'build/mail';
const OWNER_USERNAME = 'dev';

const MISSING_PACKAGES_MESSAGE = `${FLORULA_PATH} does not exist. Install the server's packages first:
  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt -e server`;

const MISSING_DATABASE_MESSAGE = `The database is not available. The app works, but the API answers feedback with 503.
Start PostgreSQL and set DATABASE_URL in .env, or create the default role and database:
  psql postgres -c "CREATE ROLE florula LOGIN CREATEDB PASSWORD 'florula'" -c "CREATE DATABASE florula OWNER florula"`;

const env = createDevEnvironment();
const lanAddress = env.DEV_LAN_ADDRESS;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns true if the command succeeds. */
function runFlorula(args: string[], input = ''): boolean {
  const { status } = spawnSync(FLORULA_PATH, args, {
    env,
    input,
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  return status === 0;
}

/** Migrates the database and saves the owner's login. Returns the line that reports the result. */
function prepareDatabase(): string {
  // New on each start, so that no known password stays behind in a database or reaches the LAN.
  const password = randomBytes(9).toString('hex');
  const isReady =
    runFlorula(['migrate']) &&
    runFlorula(['create-owner', OWNER_USERNAME, '--password-stdin'], password);
  return isReady ? `Owner login      ${OWNER_USERNAME} / ${password}` : MISSING_DATABASE_MESSAGE;
}

function createCommands(api: ApiProcess) {
  const phoneHost = lanAddress || '127.0.0.1';
  return [
    {
      name: 'api',
      command: `"${api.executablePath}" serve --host ${lanAddress ? '0.0.0.0' : '127.0.0.1'} --port ${API_PORT}`,
      cwd: api.cwd,
      env: {
        ...api.env,
        CORS_ORIGINS: `http://localhost:${PREVIEW_PORT},http://127.0.0.1:${PREVIEW_PORT}`,
        TOKEN_SECRET: randomBytes(32).toString('hex'),
      },
    },
    {
      name: 'phone',
      command: `expo start ${lanAddress ? '--lan' : '--localhost'} --port ${PHONE_METRO_PORT}`,
      env: {
        ...env,
        REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
        EXPO_PUBLIC_API_URL: `http://${phoneHost}:${API_PORT}`,
      },
    },
    {
      name: 'preview',
      command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      env: {
        ...env,
        BROWSER: 'none',
        EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}`,
        EXPO_PUBLIC_PREVIEW_FILES_URL: `http://127.0.0.1:${PREVIEW_FILES_PORT}`,
      },
    },
    { name: 'files', command: `tsx dev/servePreviewFiles.ts --port ${PREVIEW_FILES_PORT}`, env },
  ];
}

async function startServers(): Promise<void> {
  if (!existsSync(FLORULA_PATH)) exitWithMessage(MISSING_PACKAGES_MESSAGE);
  if (!runFlorula(['pack', 'build'])) exitWithMessage('The content pack could not be built.');
  const databaseReport = prepareDatabase();
  const commands = createCommands(await prepareApiProcess(env, MAIL_DIRECTORY));

  console.log(`
Browser preview  http://localhost:${PREVIEW_PORT} (add /?fresh for a first launch)
Phone            exp://${lanAddress || '127.0.0.1'}:${PHONE_METRO_PORT}${lanAddress ? '' : ' (set DEV_LAN_ADDRESS for a phone on your network)'}
API              http://127.0.0.1:${API_PORT}
Feedback mail    ${MAIL_DIRECTORY}/
${databaseReport}

Ctrl-C stops everything.
`);
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
  });
  await result.catch(() => exitWithMessage('A server stopped; its last output is above.'));
}

void startServers();
