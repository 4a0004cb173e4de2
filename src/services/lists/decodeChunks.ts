const CHUNK_BYTES = 8192;

/** Decodes UTF-8 lazily. On the phone `TextDecoder` is JavaScript, so a whole file would block. */
export function* decodeChunks(bytes: Uint8Array): Generator<string, void, void> {
  const decoder = new TextDecoder();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    yield decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length });
  }
}
