/** Runs the real API for the browser tests, on a temporary database and with an SMTP sink. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { API_PORT, MAIL_DIRECTORY, PREVIEW_PORT } from './ports';
import { prepareApiProcess } from '../dev/apiProcess';
import { createDevEnvironment } from '../dev/environment';

const EXECUTE_SQL_SCRIPT = `
import os, sys, psycopg
with psycopg.connect(os.environ["DATABASE_URL"], autocommit=True) as connection:
    connection.execute(sys.argv[1])`;

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: String(API_PORT) },
    origin: { type: 'string', default: `http://127.0.0.1:${PREVIEW_PORT}` },
  },
});
const devEnvironment = createDevEnvironment();

function executeSql(sql: string): void {
  execFileSync('server/.venv/bin/python', ['-c', EXECUTE_SQL_SCRIPT, sql], {
    env: devEnvironment,
    stdio: 'inherit',
  });
}

async function serveUntilSignal(databaseName: string): Promise<void> {
  const databaseUrl = new URL(devEnvironment.DATABASE_URL!);
  databaseUrl.pathname = databaseName;
  rmSync(MAIL_DIRECTORY, { recursive: true, force: true });
  const { executablePath, cwd, env } = await prepareApiProcess(
    { ...devEnvironment, DATABASE_URL: databaseUrl.href, CORS_ORIGINS: options.origin },
    MAIL_DIRECTORY,
  );
  const spawnOptions = { cwd, env, stdio: 'inherit' } as const;
  execFileSync(executablePath, ['migrate'], spawnOptions);

  const serveArguments = ['serve', '--port', options.port, '--no-access-log'];
  const server = spawn(executablePath, serveArguments, spawnOptions);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill());
  const [exitCode] = await once(server, 'exit');
  process.exitCode = exitCode ?? 0;
}

const databaseName = `florula_e2e_${process.pid}`;
executeSql(`CREATE DATABASE ${databaseName}`);
void serveUntilSignal(databaseName).finally(() =>
  executeSql(`DROP DATABASE ${databaseName} WITH (FORCE)`),
);
