import { ContentError } from './ContentError';
import { type ContentServer, fetchIndexBytes } from './contentRequests';
import { type PackDevice, readVerifiedFile } from './packFiles';
import {
  CONTENT_DATABASE_PATH,
  getIndexFileName,
  getMembersByFileName,
  type PackIndex,
  type PackManifest,
  type PackMember,
  sumMemberBytes,
} from './packLayout';
import { parseIndex } from './parsePack';

/** Free space that a download leaves for the system and for the user's records. */
export const STORAGE_RESERVE_BYTES = 0.2e9;

export type InstallAdapters = ContentServer & PackDevice;

export interface DownloadPlan {
  manifest: PackManifest;
  indexBytes: Uint8Array<ArrayBuffer>;
  missingMembers: PackMember[];
  missingBytes: number;
  /** Bytes that an interrupted download has already stored. */
  resumedBytes: number;
}

async function loadIndexBytes(
  adapters: InstallAdapters,
  manifest: PackManifest,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const storedBytes = await readVerifiedFile(adapters, getIndexFileName(manifest), manifest.sha256);
  if (storedBytes) return storedBytes;
  const bytes = await fetchIndexBytes(adapters, manifest, signal);
  if ((await adapters.computeSha256(bytes)) !== manifest.sha256) {
    throw new ContentError('invalidResponse', `The index's checksum is not ${manifest.sha256}`);
  }
  return bytes;
}

/** Finds the members of the server's pack that the device lacks. Writes nothing. */
export async function planDownload(
  adapters: InstallAdapters,
  manifest: PackManifest,
  installedIndex: PackIndex | undefined,
  signal: AbortSignal,
): Promise<DownloadPlan> {
  const indexBytes = await loadIndexBytes(adapters, manifest, signal);
  const storedNames = new Set(await adapters.packStorage.listFileNames());
  const installedMembers = getMembersByFileName(installedIndex ?? { files: [] });
  const missingMembers: PackMember[] = [];
  let resumedBytes = 0;

  for (const [fileName, member] of getMembersByFileName(parseIndex(indexBytes, manifest))) {
    const isStored =
      member.path === CONTENT_DATABASE_PATH
        ? await readVerifiedFile(adapters, fileName, member.sha256)
        : storedNames.has(fileName);
    if (!isStored) missingMembers.push(member);
    else if (!installedMembers.has(fileName)) resumedBytes += member.sizeBytes;
  }
  const missingBytes = sumMemberBytes(missingMembers);
  return { manifest, indexBytes, missingMembers, missingBytes, resumedBytes };
}

export async function checkFreeSpace(
  { packStorage }: PackDevice,
  { missingBytes }: DownloadPlan,
): Promise<void> {
  const freeBytes = await packStorage.getFreeBytes();
  const requiredBytes = missingBytes + STORAGE_RESERVE_BYTES;
  if (missingBytes > 0 && freeBytes < requiredBytes) {
    throw new ContentError('storageFull', `${freeBytes} bytes are free; ${requiredBytes} required`);
  }
}
