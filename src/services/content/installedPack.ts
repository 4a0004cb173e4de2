import { readCatalog } from '~/db/content/readCatalog';
import type { Catalog } from '~/domain/catalog';
import type { SqlConnection } from '~/platform/sqlConnection';

import { type PackDevice, readVerifiedFile } from './packFiles';
import {
  CONTENT_DATABASE_PATH,
  getIndexFileName,
  getMemberFileName,
  getMembersByFileName,
  MANIFEST_FILE_NAME,
  type PackIndex,
  type PackManifest,
  STAGED_MANIFEST_FILE_NAME,
} from './packLayout';
import { decodeJson, parseManifest } from './parsePack';

export interface InstalledPack {
  manifest: PackManifest;
  index: PackIndex;
  catalog: Catalog;
  database: SqlConnection;
  /** `path` is a member path of the pack, as `content.db` stores it. */
  getImageUri(path: string): string;
}

async function openPack(device: PackDevice, manifestBytes: Uint8Array): Promise<InstalledPack> {
  const { packStorage } = device;
  const manifest = parseManifest(manifestBytes);
  const indexBytes = await readVerifiedFile(device, getIndexFileName(manifest), manifest.sha256);
  if (!indexBytes) throw new Error(`The index of pack ${manifest.version} is missing or damaged`);
  // These bytes were validated before they were stored.
  const index = decodeJson(indexBytes) as PackIndex;

  const membersByPath = new Map(index.files.map((member) => [member.path, member]));
  const getFileName = (path: string) => getMemberFileName(membersByPath.get(path)!);
  const getImageUri = (path: string) => packStorage.getFileUri(getFileName(path));
  const database = await packStorage.openDatabase(getFileName(CONTENT_DATABASE_PATH));
  try {
    await database.execute('PRAGMA query_only = ON');
    return { manifest, index, database, getImageUri, catalog: await readCatalog(database) };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** The staged manifest is deleted last, so the next launch repeats an interrupted activation. */
async function activatePack(
  { packStorage }: PackDevice,
  { manifest, index }: InstalledPack,
  manifestBytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  await packStorage.writeFile(MANIFEST_FILE_NAME, manifestBytes);
  const retainedNames = new Set([
    MANIFEST_FILE_NAME,
    STAGED_MANIFEST_FILE_NAME,
    getIndexFileName(manifest),
    ...getMembersByFileName(index).keys(),
  ]);
  for (const fileName of await packStorage.listFileNames()) {
    if (!retainedNames.has(fileName)) await packStorage.deleteFile(fileName);
  }
  await packStorage.deleteFile(STAGED_MANIFEST_FILE_NAME);
}

/** Resolves with null if no pack is staged, or if it cannot be opened. */
async function openStagedPack(device: PackDevice): Promise<InstalledPack | null> {
  const manifestBytes = await device.packStorage.readFile(STAGED_MANIFEST_FILE_NAME);
  if (!manifestBytes) return null;
  const pack = await openPack(device, manifestBytes).catch(() => null);
  // The open pack is complete, so a full disk must not keep the app from starting.
  if (pack) await activatePack(device, pack, manifestBytes).catch(console.warn);
  return pack;
}

/**
 * Opens the staged pack and deletes the files of the previous one, or else opens the pack in use.
 * Resolves with null if there is neither, and rejects if the pack in use is damaged. It needs no
 * network and reads no image.
 */
export async function openInstalledPack(device: PackDevice): Promise<InstalledPack | null> {
  const stagedPack = await openStagedPack(device);
  if (stagedPack) return stagedPack;
  const manifestBytes = await device.packStorage.readFile(MANIFEST_FILE_NAME);
  return manifestBytes && openPack(device, manifestBytes);
}
