import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

/**
 * Accepts every mail on a free loopback port and writes it to `outputDirectory` as an .eml file.
 * Resolves with the server settings that relay feedback to it. It runs until the process exits.
 */
export async function startSmtpSink(outputDirectory: string): Promise<Record<string, string>> {
  mkdirSync(outputDirectory, { recursive: true });
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      const filePath = path.join(outputDirectory, `${Date.now()}-${session.id}`);
      buffer(stream)
        .then((bytes) => {
          // Renamed, so that a reader never sees half a mail.
          writeFileSync(`${filePath}.tmp`, bytes);
          renameSync(`${filePath}.tmp`, `${filePath}.eml`);
        })
        .then(() => callback(), callback);
    },
  });
  sink.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  await new Promise<void>((resolve) => sink.listen(0, HOST, resolve));
  sink.server.unref();
  return {
    SMTP_HOST: HOST,
    SMTP_PORT: String((sink.server.address() as AddressInfo).port),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: '',
    SMTP_PASSWORD: '',
    SMTP_CA_FILE: '',
    FEEDBACK_SENDER: 'florula@example.org',
    FEEDBACK_RECIPIENT: 'owner@example.org',
    RELAY_INTERVAL_SECONDS: '1',
  };
}
