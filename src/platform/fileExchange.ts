export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
  /** Decodes UTF-8 natively. `TextDecoder` is a JavaScript polyfill, too slow for large files. */
  readText(): Promise<string>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** The system's document picker and share sheet. */
export interface FileExchange {
  /** Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
}
