import { ContentError } from './ContentError';
import { fetchManifest } from './contentRequests';
import { downloadMembers } from './downloadMembers';
import { readVerifiedFile } from './packFiles';
import {
  DOWNLOAD_MARKER_FILE_NAME,
  getIndexFileName,
  type PackIndex,
  type PackManifest,
  STAGED_MANIFEST_FILE_NAME,
} from './packLayout';
import { checkFreeSpace, type InstallAdapters, planDownload } from './planDownload';

export interface InstallOptions {
  /** The index of the pack in use. Its files do not count towards the progress. */
  installedIndex?: PackIndex;
  signal: AbortSignal;
  onProgress: (doneBytes: number, totalBytes: number) => void;
}

async function installVersion(
  adapters: InstallAdapters,
  manifest: PackManifest,
  { installedIndex, signal, onProgress }: InstallOptions,
): Promise<void> {
  const { packStorage } = adapters;
  const plan = await planDownload(adapters, manifest, installedIndex, signal);
  const totalBytes = plan.resumedBytes + plan.missingBytes;
  let doneBytes = plan.resumedBytes;
  onProgress(doneBytes, totalBytes);
  await checkFreeSpace(adapters, plan);

  await packStorage.writeFile(DOWNLOAD_MARKER_FILE_NAME, Uint8Array.of(1));
  const indexFileName = getIndexFileName(manifest);
  // In a repair this is the index in use, which an interrupted overwrite would lose.
  if (!(await readVerifiedFile(adapters, indexFileName, manifest.sha256))) {
    await packStorage.writeFile(indexFileName, plan.indexBytes);
  }
  await downloadMembers(adapters, plan, signal, (byteCount) => {
    doneBytes += byteCount;
    onProgress(doneBytes, totalBytes);
  });
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
  await packStorage.writeFile(STAGED_MANIFEST_FILE_NAME, manifestBytes);
  await packStorage.deleteFile(DOWNLOAD_MARKER_FILE_NAME);
}

/** These are the symptoms of a pack that was replaced on the server during the download. */
function isMismatch(error: unknown): boolean {
  return error instanceof ContentError && ['invalidResponse', 'refused'].includes(error.reason);
}

/**
 * Downloads whatever the device lacks of the server's pack, and stages it for `openInstalledPack`.
 * Install, resume, repair and update are all this call. The pack in use is left as it is.
 */
export async function installPack(
  adapters: InstallAdapters,
  options: InstallOptions,
): Promise<PackManifest> {
  let manifest = await fetchManifest(adapters, options.signal);
  for (;;) {
    try {
      await installVersion(adapters, manifest, options);
      return manifest;
    } catch (error) {
      if (!isMismatch(error)) throw error;
      const currentManifest = await fetchManifest(adapters, options.signal);
      if (currentManifest.sha256 === manifest.sha256) throw error;
      manifest = currentManifest;
    }
  }
}
