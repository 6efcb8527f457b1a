export type PickResult =
  /** `path` is a temporary copy, which the caller deletes. */
  | { status: "picked"; name: string; path: string }
  | { status: "tooLarge" }
  | { status: "cancelled" };

/** Moves files in and out of the app. A path is opaque and names a file in the cache. */
export interface FileTransfer {
  /** Returns the path that a temporary file named `fileName` has. It creates no file. */
  createTemporaryPath(fileName: string): Promise<string>;
  /** Writes `text` as UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  getByteCount(path: string): Promise<number>;
  /** Opens the share sheet. Resolves `true` when a target was chosen and `false` on cancel. */
  shareFile(path: string, mimeType: string): Promise<boolean>;
  /** Opens the file picker. A file of more than `maxByteCount` bytes is not read. */
  pickFile(maxByteCount: number): Promise<PickResult>;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>;
  /** Removes every exported or picked file from the cache. */
  deleteTemporaryFiles(): Promise<void>;
}
