import { requireOptionalNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { PackStorage } from '../packStorage';
import { openSqlConnection } from './sqlConnection';

/** Also named in plugins/withPackBackupExclusion.js, which excludes it from Android's backup. */
const PACK_DIRECTORY_NAME = 'pack';

/** From modules/backup-exclusion. Null on Android and in Expo Go. */
const backupExclusion = requireOptionalNativeModule<{
  excludeFromBackup(directoryUri: string): Promise<void>;
}>('BackupExclusion');

/** iOS refuses writes while the volume still reports some free blocks. */
const FULL_VOLUME_MARGIN_BYTES = 50e6;

/** A full volume throws ENOSPC on both platforms, which `isStorageFullError` recognises. */
function writeAllBytes(file: File, bytes: Uint8Array<ArrayBuffer>): void {
  try {
    file.write(bytes);
  } catch (error) {
    // iOS reports only a description in the user's language.
    if (Paths.availableDiskSpace >= bytes.length + FULL_VOLUME_MARGIN_BYTES) throw error;
    throw new Error(`ENOSPC: ${error}`);
  }
  // Android ignores the result of FileChannel.write, which stops early when the volume is full.
  if (file.size !== bytes.length) {
    throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.length} bytes to ${file.name}`);
  }
}

export function createPackStorage(): PackStorage {
  const directory = new Directory(Paths.document, PACK_DIRECTORY_NAME);
  const directoryUri = directory.uri;
  let isDirectoryPrepared = false;

  // Deferred to the first write, so that a full disk is a failed download and not a failed launch.
  async function prepareDirectory(): Promise<void> {
    directory.create({ idempotent: true });
    await backupExclusion?.excludeFromBackup(directoryUri);
    isDirectoryPrepared = true;
  }

  return {
    // Directory.list() would create a native object per file, synchronously on the JS thread.
    listFileNames: async () => (directory.exists ? readDirectoryAsync(directoryUri) : []),
    readFile: async (fileName) => {
      const file = new File(directory, fileName);
      return file.exists ? file.bytes() : null;
    },
    writeFile: async (fileName, bytes) => {
      if (!isDirectoryPrepared) await prepareDirectory();
      const temporaryFile = new File(directory, `${fileName}.tmp`);
      writeAllBytes(temporaryFile, bytes);
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },
    deleteFile: async (fileName) => {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    getFileUri: (fileName) => Paths.join(directoryUri, fileName),
    // Unlike Paths.availableDiskSpace, this counts purgeable space on iOS and omits Android's reserve.
    getFreeBytes: getFreeDiskStorageAsync,
    openDatabase: async (fileName) => {
      // expo-sqlite would create an empty database in place of a missing one.
      if (!new File(directory, fileName).exists) {
        throw new Error(`Pack database ${fileName} does not exist`);
      }
      return openSqlConnection(fileName, directoryUri);
    },
  };
}
