export type ContentErrorReason =
  /** No connection, or the connection broke. */
  | 'unreachable'
  | 'stalled'
  /** The server responded with a 4xx or 5xx status. */
  | 'refused'
  /** The response is not what was requested, as from a captive portal. */
  | 'invalidResponse'
  /** The pack matches its checksums but cannot be used. */
  | 'invalidPack'
  | 'appOutdated'
  | 'storageFull';

export class ContentError extends Error {
  constructor(
    readonly reason: ContentErrorReason,
    message: string,
  ) {
    super(message);
  }
}
