export type BackupErrorCode = 'empty' | 'tooLarge' | 'notBackup' | 'damaged' | 'newerVersion';

/** A file that cannot be restored. `code` selects the message that the user sees. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}
