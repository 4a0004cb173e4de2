import { createHash } from 'node:crypto';

import {
  CONTENT_DATABASE_PATH,
  getIndexFileName,
  getMemberFileName,
  MANIFEST_FILE_NAME,
} from '~/services/content/packLayout';

import { openSqlJsConnection, readContentDatabaseBytes } from '../dev/databases';

export function hashBytes(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function encodeText(text: string) {
  return new Uint8Array(Buffer.from(text));
}

/** Builds a pack from member paths and their bytes. Padding stands in for the zip's headers. */
export function createPack(bytesByPath: Map<string, Uint8Array>, manifestOverrides = {}) {
  const header = new Uint8Array(30);
  const chunks = [];
  let offset = 0;
  const files = Array.from(bytesByPath, ([path, bytes]) => {
    chunks.push(header, bytes);
    const member = {
      path,
      offset: offset + header.length,
      sizeBytes: bytes.length,
      sha256: hashBytes(bytes),
    };
    offset = member.offset + member.sizeBytes;
    return member;
  });
  const indexBytes = encodeText(JSON.stringify({ files }));
  const manifest = {
    version: '1.0.0',
    formatVersion: 1,
    fileCount: files.length,
    totalBytes: files.reduce((sum, member) => sum + member.sizeBytes, 0),
    sha256: hashBytes(indexBytes),
    ...manifestOverrides,
  };
  const zipBytes = new Uint8Array(Buffer.concat(chunks));
  return { manifest, index: { files }, indexBytes, zipBytes, bytesByPath };
}

/** A pack around a content database. Each image's bytes are its own path. */
export async function createContentPack(databaseBytes = readContentDatabaseBytes()) {
  const database = await openSqlJsConnection(databaseBytes);
  const rows = await database.getRows(
    'SELECT file FROM image UNION SELECT thumbnail_file FROM species',
  );
  await database.close();
  return createPack(
    new Map([
      [CONTENT_DATABASE_PATH, databaseBytes],
      ...rows.map(({ file }) => [file, encodeText(file)]),
    ]),
  );
}

/** Returns the files that a complete install of `pack` leaves on the device. */
export function getInstalledFiles(pack) {
  return new Map([
    [MANIFEST_FILE_NAME, encodeText(JSON.stringify(pack.manifest))],
    [getIndexFileName(pack.manifest), pack.indexBytes],
    ...pack.index.files.map((member) => [
      getMemberFileName(member),
      pack.bytesByPath.get(member.path),
    ]),
  ]);
}

/** Returns `pack` with some members added or replaced, and those mapped to null removed. */
export function changePack(pack, changes: Record<string, Uint8Array | null>, overrides = {}) {
  const entries = new Map([...pack.bytesByPath, ...Object.entries(changes)]);
  return createPack(new Map([...entries].filter(([, bytes]) => bytes !== null)), overrides);
}

/** Returns the checksum of each file by name, which compares and prints faster than its bytes. */
export function hashFiles(files: Map<string, Uint8Array>) {
  return Object.fromEntries([...files].map(([fileName, bytes]) => [fileName, hashBytes(bytes)]));
}
