import { openSqlJsConnection } from '../../dev/databases';

export function createMemoryPackStorage(files = new Map<string, Uint8Array>()) {
  const storage = {
    files,
    freeBytes: 32e9,
    directoryUri: 'file:///documents/pack/',
    listFileNames: async () => [...files.keys()],
    readFile: async (fileName) => files.get(fileName) ?? null,
    writeFile: async (fileName, bytes) => void files.set(fileName, bytes.slice()),
    deleteFile: async (fileName) => void files.delete(fileName),
    getFileUri: (fileName) => storage.directoryUri + fileName,
    getFreeBytes: async () => storage.freeBytes,
    openDatabase: async (fileName) => {
      if (!files.has(fileName)) throw new Error(`Pack database ${fileName} does not exist`);
      return openSqlJsConnection(files.get(fileName));
    },
  };
  return storage;
}
