import { encodeText } from '../packs';

function createAbortPromise(signal: AbortSignal) {
  const promise = new Promise((_resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('The operation was aborted'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
  });
  promise.catch(() => {});
  return promise;
}

/**
 * Serves `pack` under /content/ through its `fetch`. Tests may assign `pack`, `chunkBytes`, and:
 * - `answerRange(range)`, which returns `{ status, headers, bytes }` in place of the real response;
 * - `beforeChunk(offset)`, which runs before each chunk of pack.zip. It cuts the connection by
 *   throwing, and holds it by returning a pending promise.
 */
export function createFakeContentServer(pack, chunkBytes = 256 * 1024) {
  const server = {
    pack,
    chunkBytes,
    ranges: [],
    answerRange: null,
    beforeChunk: null,
    fetch: jest.fn(respond),

    /** Returns the paths of the members of `pack` that the recorded ranges cover. */
    getRequestedPaths: () =>
      server.pack.index.files
        .filter(({ offset }) =>
          server.ranges.some(({ start, end }) => start <= offset && offset <= end),
        )
        .map(({ path }) => path),

    /** Holds the connection before the chunk at or after `offset`. Returns the release function. */
    holdAt(offset: number) {
      let release;
      const hold = new Promise((resolve) => (release = resolve));
      server.beforeChunk = (chunkOffset) => chunkOffset >= offset && hold;
      return () => release();
    },
  };

  function getResponse(path: string, range) {
    const { manifest, indexBytes, zipBytes } = server.pack;
    if (path === '/content/manifest.json') return { bytes: encodeText(JSON.stringify(manifest)) };
    if (path === '/content/index.json') return { bytes: indexBytes };
    if (path !== '/content/pack.zip') return { status: 404 };
    server.ranges.push(range);
    if (server.answerRange) return server.answerRange(range);
    if (range.start >= zipBytes.length) return { status: 416 };
    const end = Math.min(range.end, zipBytes.length - 1);
    return {
      status: 206,
      headers: { 'Content-Range': `bytes ${range.start}-${end}/${zipBytes.length}` },
      bytes: zipBytes.subarray(range.start, end + 1),
    };
  }

  async function respond(url: string, { headers: requestHeaders, signal }) {
    if (signal.aborted) throw new Error('The operation was aborted');
    const abortPromise = createAbortPromise(signal);
    const [start, end] = requestHeaders.Range?.match(/\d+/g).map(Number) ?? [];
    const range = start === undefined ? null : { start, end };
    const response = getResponse(new URL(url).pathname, range);
    const { status = 200, headers = {}, bytes = new Uint8Array() } = response;
    let sentBytes = 0;

    async function read() {
      if (sentBytes >= bytes.length) return { done: true };
      await Promise.race([abortPromise, range && server.beforeChunk?.(range.start + sentBytes)]);
      const value = bytes.subarray(sentBytes, sentBytes + server.chunkBytes);
      sentBytes += value.length;
      return { done: false, value };
    }
    return {
      status,
      headers: new Map(Object.entries(headers)),
      body: { getReader: () => ({ read }) },
    };
  }

  return server;
}
