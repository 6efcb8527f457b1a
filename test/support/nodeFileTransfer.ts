import { rmSync } from "node:fs";
import { join } from "node:path";

import type { FileTransfer } from "../../src/services/fileTransfer";

export interface NodeFileTransfer extends FileTransfer {
  temporaryDirectory: string;
}

export function createNodeFileTransfer(rootDirectory: string): NodeFileTransfer {
  const temporaryDirectory = join(rootDirectory, "transfer");
  return {
    temporaryDirectory,
    deleteTemporaryFiles: async () => rmSync(temporaryDirectory, { recursive: true, force: true }),
  };
}
