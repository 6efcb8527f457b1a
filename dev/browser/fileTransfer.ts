import type { FileTransfer } from "../../src/services/fileTransfer";

export function createBrowserFileTransfer(): FileTransfer {
  return { deleteTemporaryFiles: () => Promise.resolve() };
}
