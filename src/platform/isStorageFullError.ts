// SQLITE_FULL, ENOSPC on Android, and NSFileWriteOutOfSpaceError on iOS.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|isn.t enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}
