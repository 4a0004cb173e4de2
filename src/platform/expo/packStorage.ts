import { Directory, File, Paths } from 'expo-file-system';

import type { PackStorage } from '../packStorage';
import { openSqlConnection } from './sqlConnection';

export function createPackStorage(): PackStorage {
  const directory = new Directory(Paths.document, 'pack');
  directory.create({ idempotent: true });

  return {
    listFileNames: async () => directory.list().map((entry) => entry.name),
    readFile: async (fileName) => {
      const file = new File(directory, fileName);
      return file.exists ? file.bytes() : null;
    },
    writeFile: async (fileName, bytes) => {
      const temporaryFile = new File(directory, `${fileName}.tmp`);
      temporaryFile.write(bytes);
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },
    deleteFile: async (fileName) => new File(directory, fileName).delete(),
    getFileUri: (fileName) => Paths.join(directory.uri, fileName),
    getFreeBytes: async () => Paths.availableDiskSpace,
    openDatabase: async (fileName) => {
      // expo-sqlite would create an empty database in place of a missing one.
      if (!new File(directory, fileName).exists) {
        throw new Error(`Pack database ${fileName} does not exist`);
      }
      return openSqlConnection(fileName, directory.uri);
    },
  };
}
