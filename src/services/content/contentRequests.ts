import { rejectOnAbort } from '~/api/rejectOnAbort';
import type { paths } from '~/api/schema';
import type { Adapters } from '~/platform/adapters';

import { concatenateBytes } from '../concatenateBytes';
import { ContentError } from './ContentError';
import type { PackManifest } from './packLayout';
import { parseManifest } from './parsePack';

export const STALL_TIMEOUT_MS = 30_000;
const MAX_MANIFEST_BYTES = 64e3;
const MAX_INDEX_BYTES = 16e6;

export type ContentServer = Pick<Adapters, 'apiUrl' | 'fetch'>;

/** Both ends are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

interface ContentRequest {
  path: Extract<keyof paths, `/content/${string}`>;
  /** Gives each version its own URL, so that no cache mixes two of them. */
  manifest?: PackManifest;
  range?: ByteRange;
  signal: AbortSignal;
}

function checkResponse({ status, headers }: Response, { path, range }: ContentRequest): void {
  if (status !== (range ? 206 : 200)) {
    const reason = status >= 400 ? 'refused' : 'invalidResponse';
    throw new ContentError(reason, `${path} responded with status ${status}`);
  }
  const contentRange = headers.get('Content-Range');
  if (range && !contentRange?.startsWith(`bytes ${range.start}-${range.end}/`)) {
    throw new ContentError(
      'invalidResponse',
      `Content-Range is ${contentRange}; expected bytes ${range.start}-${range.end}`,
    );
  }
}

/** Passes the body to `onChunk` as it arrives. Rejects after STALL_TIMEOUT_MS without data. */
export async function streamContent(
  { apiUrl, fetch }: ContentServer,
  request: ContentRequest,
  onChunk: (chunk: Uint8Array) => Promise<void> | void,
): Promise<void> {
  const { path, manifest, range, signal } = request;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();

  async function waitForNetwork<Result>(operation: Promise<Result>): Promise<Result> {
    const timeoutId = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    try {
      return await rejectOnAbort(operation, controller.signal);
    } catch (error) {
      const isStalled = controller.signal.aborted && !signal.aborted;
      throw new ContentError(isStalled ? 'stalled' : 'unreachable', `${path}: ${error}`);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  if (signal.aborted) abortRequest();
  signal.addEventListener('abort', abortRequest);
  try {
    const response = await waitForNetwork(
      fetch(`${apiUrl}${path}${manifest ? `?pack=${manifest.sha256}` : ''}`, {
        signal: controller.signal,
        // expo/fetch ignores the `cache` option, and the HTTP caches of both platforms are on.
        headers: {
          'Cache-Control': 'no-cache, no-store',
          ...(range && { Range: `bytes=${range.start}-${range.end}` }),
        },
      }),
    );
    checkResponse(response, request);
    const reader = response.body!.getReader();
    for (;;) {
      const { done, value } = await waitForNetwork(reader.read());
      if (done) return;
      await onChunk(value);
    }
  } catch (error) {
    // expo/fetch would otherwise go on to buffer the body, which may be the whole pack.
    abortRequest();
    throw error;
  } finally {
    signal.removeEventListener('abort', abortRequest);
  }
}

async function fetchBytes(
  server: ContentServer,
  request: ContentRequest,
  maxBytes: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  await streamContent(server, request, (chunk) => {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new ContentError('invalidResponse', `${request.path} exceeds ${maxBytes} bytes`);
    }
  });
  return concatenateBytes(chunks);
}

export async function fetchManifest(
  server: ContentServer,
  signal: AbortSignal,
): Promise<PackManifest> {
  const request = { path: '/content/manifest.json', signal } as const;
  return parseManifest(await fetchBytes(server, request, MAX_MANIFEST_BYTES));
}

export function fetchIndexBytes(
  server: ContentServer,
  manifest: PackManifest,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  return fetchBytes(server, { path: '/content/index.json', manifest, signal }, MAX_INDEX_BYTES);
}
