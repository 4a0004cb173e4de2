import { readCatalog } from '~/db/content/readCatalog';
import type { Catalog } from '~/domain/catalog';
import type { Adapters } from '~/platform/adapters';
import type { SqlConnection } from '~/platform/sqlConnection';

import {
  CONTENT_DATABASE_PATH,
  getIndexFileName,
  getMemberFileName,
  MANIFEST_FILE_NAME,
  type PackIndex,
  type PackManifest,
} from './packLayout';

export interface InstalledPack {
  manifest: PackManifest;
  catalog: Catalog;
  database: SqlConnection;
  /** `path` is a member path of the pack, as `content.db` stores it. */
  getImageUri(path: string): string;
}

/** Resolves with null if no pack is installed, or if its index does not match its manifest. */
export async function openInstalledPack({
  packStorage,
  computeSha256,
}: Pick<Adapters, 'packStorage' | 'computeSha256'>): Promise<InstalledPack | null> {
  const manifestBytes = await packStorage.readFile(MANIFEST_FILE_NAME);
  if (!manifestBytes) return null;
  const manifest: PackManifest = JSON.parse(new TextDecoder().decode(manifestBytes));
  const indexBytes = await packStorage.readFile(getIndexFileName(manifest));
  if (!indexBytes || (await computeSha256(indexBytes)) !== manifest.sha256) return null;
  const index: PackIndex = JSON.parse(new TextDecoder().decode(indexBytes));

  const membersByPath = new Map(index.files.map((member) => [member.path, member]));
  const getFileName = (path: string) => getMemberFileName(membersByPath.get(path)!);
  const database = await packStorage.openDatabase(getFileName(CONTENT_DATABASE_PATH));
  await database.execute('PRAGMA query_only = ON');
  return {
    manifest,
    database,
    catalog: await readCatalog(database),
    getImageUri: (path) => packStorage.getFileUri(getFileName(path)),
  };
}
