import type { ByteRange } from './contentRequests';
import type { PackMember } from './packLayout';

/** Bounds memory: expo/fetch has no backpressure, so it may hold a whole response. */
export const MAX_BATCH_BYTES = 4 * 1024 * 1024;
/** Members are adjacent if no more than a zip header lies between them. */
const MAX_GAP_BYTES = 512;

/** Members that one Range request fetches, in the order of their offsets. */
export interface Batch extends ByteRange {
  members: PackMember[];
}

export function groupIntoBatches(members: PackMember[]): Batch[] {
  const batches: Batch[] = [];
  for (const member of [...members].sort((a, b) => a.offset - b.offset)) {
    const end = member.offset + member.sizeBytes - 1;
    const batch = batches.at(-1);
    const isAdjacent =
      batch && member.offset > batch.end && member.offset <= batch.end + MAX_GAP_BYTES;
    if (isAdjacent && end - batch.start < MAX_BATCH_BYTES) {
      batch.members.push(member);
      batch.end = end;
    } else {
      batches.push({ start: member.offset, end, members: [member] });
    }
  }
  return batches;
}
