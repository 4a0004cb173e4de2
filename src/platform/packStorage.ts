import type { SqlConnection } from './sqlConnection';

/** The flat directory that holds the content pack. */
export interface PackStorage {
  listFileNames(): Promise<string[]>;
  /** Resolves with null if the file does not exist. */
  readFile(fileName: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** After an interruption the file is complete or absent, even if an older one existed. */
  writeFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Never store the result: the iOS container path changes on app update. */
  getFileUri(fileName: string): string;
  getFreeBytes(): Promise<number>;
  /** Rejects if the file does not exist. */
  openDatabase(fileName: string): Promise<SqlConnection>;
}
