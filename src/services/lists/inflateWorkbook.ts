import { Unzip, UnzipInflate } from 'fflate';

import { ImportError, MAX_INFLATED_BYTES } from '~/domain/lists/importLimits';
import type { Steps } from '~/domain/steps';

import { concatenateBytes } from '../concatenateBytes';

// Deflate expands at most 1,032-fold, so one chunk inflates to at most about 1 MB.
const CHUNK_BYTES = 1024;
const NEEDED_PART = /^xl\/(workbook|_rels\/workbook\.xml|sharedStrings|worksheets\/[^/]+)\.\w+$/i;

/** Returns the workbook's sheets, their index and the shared strings, by lower-case path. */
export function* inflateWorkbook(bytes: Uint8Array): Steps<Map<string, Uint8Array>> {
  const parts = new Map<string, Uint8Array>();
  let inflatedBytes = 0;

  const unzip = new Unzip((file) => {
    if (!NEEDED_PART.test(file.name)) return;
    // The declared size refuses early. It can be absent or wrong, so the output is counted too.
    assertInflatedSize(inflatedBytes + (file.originalSize ?? 0));
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      assertInflatedSize(inflatedBytes);
      chunks.push(chunk);
      if (isFinal) parts.set(file.name.toLowerCase(), concatenateBytes(chunks));
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    yield;
  }
  return parts;
}

function assertInflatedSize(sizeBytes: number): void {
  if (sizeBytes > MAX_INFLATED_BYTES) {
    throw new ImportError(
      'workbookTooLarge',
      `Workbook inflates to at least ${sizeBytes} bytes; limit ${MAX_INFLATED_BYTES}`,
    );
  }
}
