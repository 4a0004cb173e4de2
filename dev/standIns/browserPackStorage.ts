import type { SqlJsStatic } from 'sql.js';
import type { PackStorage } from '~/platform/packStorage';

import { addReadFaults } from './readFaults';
import { createSqlJsConnection } from './sqlJsConnection';

interface BrowserPackStorageOptions {
  sqlJs: Promise<SqlJsStatic>;
  /** Where the preview's file server offers the built pack; null for a fresh install. */
  preinstalledPackUrl: string | null;
  freeBytes: number;
}

/** Holds each file as a URL: a blob for written files, the file server for preinstalled ones. */
export function createBrowserPackStorage(options: BrowserPackStorageOptions): PackStorage {
  const { sqlJs, preinstalledPackUrl, freeBytes } = options;
  const urlsByFileName = new Map<string, string>();
  const preinstallation = preinstallFiles();

  async function preinstallFiles(): Promise<void> {
    if (!preinstalledPackUrl) return;
    const fileNames: string[] = await (await fetch(preinstalledPackUrl)).json();
    for (const name of fileNames) urlsByFileName.set(name, preinstalledPackUrl + name);
  }

  async function readFile(fileName: string): Promise<Uint8Array<ArrayBuffer> | null> {
    await preinstallation;
    const url = urlsByFileName.get(fileName);
    return url ? new Uint8Array(await (await fetch(url)).arrayBuffer()) : null;
  }

  return {
    readFile,
    listFileNames: () => preinstallation.then(() => [...urlsByFileName.keys()]),
    writeFile: async (fileName, bytes) => {
      urlsByFileName.set(fileName, URL.createObjectURL(new Blob([bytes])));
    },
    deleteFile: async (fileName) => {
      URL.revokeObjectURL(urlsByFileName.get(fileName) ?? '');
      urlsByFileName.delete(fileName);
    },
    getFileUri: (fileName) => urlsByFileName.get(fileName) ?? 'data:,',
    getFreeBytes: async () => freeBytes,
    openDatabase: async (fileName) => {
      const bytes = await readFile(fileName);
      if (!bytes) throw new Error(`Pack database ${fileName} does not exist`);
      return addReadFaults(createSqlJsConnection(new (await sqlJs).Database(bytes)));
    },
  };
}
