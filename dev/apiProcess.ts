import path from 'node:path';

import { FLORULA_PATH } from './environment';
import { startSmtpSink } from './smtpSink';

const DEFAULT_PACK_DIRECTORY = 'build/pack';

/**
 * Starts an SMTP sink, and resolves with what is needed to spawn an API that relays to it.
 *
 * The API runs in `mailDirectory`, which has no `.env`. It ignores an empty variable, so the file's
 * SMTP login would otherwise apply to the sink. `env` holds the file's other settings already.
 */
export async function prepareApiProcess(env: NodeJS.ProcessEnv, mailDirectory: string) {
  return {
    executablePath: path.resolve(FLORULA_PATH),
    cwd: mailDirectory,
    env: {
      ...env,
      ...(await startSmtpSink(mailDirectory)),
      PACK_DIRECTORY: path.resolve(env.PACK_DIRECTORY || DEFAULT_PACK_DIRECTORY),
    },
  };
}

export type ApiProcess = Awaited<ReturnType<typeof prepareApiProcess>>;
