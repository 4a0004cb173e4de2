import type { Adapters } from '~/platform/adapters';

import {
  CONTENT_DATABASE_PATH,
  getMembersByFileName,
  getIndexFileName,
  type PackIndex,
  type PackManifest,
} from './packLayout';

export type PackDevice = Pick<Adapters, 'packStorage' | 'computeSha256'>;

/** Resolves with null if the file is absent, unreadable or does not have the checksum `sha256`. */
export async function readVerifiedFile(
  { packStorage, computeSha256 }: PackDevice,
  fileName: string,
  sha256: string,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const bytes = await packStorage.readFile(fileName).catch(() => null);
  return bytes && (await computeSha256(bytes)) === sha256 ? bytes : null;
}

/** Compares file names only. */
export async function countMissingFiles(
  { packStorage }: PackDevice,
  index: PackIndex,
): Promise<number> {
  const storedNames = new Set(await packStorage.listFileNames());
  return [...getMembersByFileName(index).keys()].filter((name) => !storedNames.has(name)).length;
}

/**
 * Hashes every file, and deletes damaged images so that the next download replaces them. Resolves
 * with the number of missing and damaged files.
 */
export async function verifyPackFiles(
  device: PackDevice,
  { manifest, index }: { manifest: PackManifest; index: PackIndex },
  signal: AbortSignal,
  onProgress: (checkedCount: number, fileCount: number) => void,
): Promise<number> {
  const membersByFileName = getMembersByFileName(index);
  let checkedCount = 0;
  const indexBytes = await readVerifiedFile(device, getIndexFileName(manifest), manifest.sha256);
  let faultyCount = indexBytes ? 0 : 1;
  for (const [fileName, { path, sha256 }] of membersByFileName) {
    if (signal.aborted) throw new Error('The verification was aborted');
    if (!(await readVerifiedFile(device, fileName, sha256))) {
      faultyCount++;
      // The database is open and may still be partly usable. Every download verifies it again.
      if (path !== CONTENT_DATABASE_PATH) await device.packStorage.deleteFile(fileName);
    }
    onProgress(++checkedCount, membersByFileName.size);
  }
  return faultyCount;
}
