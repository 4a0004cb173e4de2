import { ContentError } from './ContentError';
import { streamContent } from './contentRequests';
import { type Batch, groupIntoBatches } from './groupIntoBatches';
import { getMemberFileName, type PackManifest, type PackMember } from './packLayout';
import type { DownloadPlan, InstallAdapters } from './planDownload';

/** More than one, so that the connection is not idle between requests or during a write. */
const PARALLEL_REQUEST_COUNT = 3;

async function storeMember(
  { packStorage, computeSha256 }: InstallAdapters,
  member: PackMember,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  if ((await computeSha256(bytes)) !== member.sha256) {
    throw new ContentError('invalidResponse', `${member.path} does not match its checksum`);
  }
  await packStorage.writeFile(getMemberFileName(member), bytes);
}

/** Stores each member as soon as its last byte has arrived. */
async function downloadBatch(
  adapters: InstallAdapters,
  manifest: PackManifest,
  batch: Batch,
  signal: AbortSignal,
  onBytes: (byteCount: number) => void,
): Promise<void> {
  const pendingMembers = [...batch.members];
  const buffer = new Uint8Array(Math.max(...pendingMembers.map((member) => member.sizeBytes)));
  let chunkStart = batch.start;

  const request = { path: '/content/pack.zip', manifest, range: batch, signal } as const;
  await streamContent(adapters, request, async (chunk) => {
    const chunkEnd = chunkStart + chunk.length;
    if (chunkEnd > batch.end + 1) {
      throw new ContentError('invalidResponse', `The body continues after byte ${batch.end}`);
    }
    while (pendingMembers.length > 0 && pendingMembers[0].offset < chunkEnd) {
      const member = pendingMembers[0];
      const memberEnd = member.offset + member.sizeBytes;
      const partStart = Math.max(member.offset, chunkStart);
      const part = chunk.subarray(partStart - chunkStart, memberEnd - chunkStart);
      buffer.set(part, partStart - member.offset);
      onBytes(part.length);
      if (memberEnd > chunkEnd) break;
      await storeMember(adapters, member, buffer.subarray(0, member.sizeBytes));
      pendingMembers.shift();
    }
    chunkStart = chunkEnd;
  });
  if (pendingMembers.length > 0) {
    throw new ContentError('unreachable', `The body ended in ${pendingMembers[0].path}`);
  }
}

/** Rejects with the first failure, once no request or write is running any more. */
export async function downloadMembers(
  adapters: InstallAdapters,
  { manifest, missingMembers }: DownloadPlan,
  signal: AbortSignal,
  onBytes: (byteCount: number) => void,
): Promise<void> {
  const batches = groupIntoBatches(missingMembers);
  const failureController = new AbortController();
  const requestSignal = AbortSignal.any([signal, failureController.signal]);
  const errors: unknown[] = [];

  async function downloadRemainingBatches(): Promise<void> {
    try {
      for (let batch = batches.shift(); batch; batch = batches.shift()) {
        await downloadBatch(adapters, manifest, batch, requestSignal, onBytes);
      }
    } catch (error) {
      errors.push(error);
      failureController.abort();
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_REQUEST_COUNT }, downloadRemainingBatches));
  if (errors.length > 0) throw errors[0];
}
