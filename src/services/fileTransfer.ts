export interface FileTransfer {
  /** Removes every exported or picked file from the cache. */
  deleteTemporaryFiles(): Promise<void>;
}
