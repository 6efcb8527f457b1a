import { copyFileSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

import type { FileTransfer } from "../../src/services/fileTransfer";

export interface NodeFileTransfer extends FileTransfer {
  temporaryDirectory: string;
  /** The copies that the share target received, oldest first. */
  sharedPaths: string[];
  isShareCancelled: boolean;
  /** The file that the picker returns. With `null` the picker is cancelled. */
  pathToPick: string | null;
}

/** Works on real files under `rootDirectory`. Like Android, it keeps a file after sharing it. */
export function createNodeFileTransfer(rootDirectory: string): NodeFileTransfer {
  const temporaryDirectory = join(rootDirectory, "transfer");

  function createPath(directory: string, fileName: string): string {
    mkdirSync(directory, { recursive: true });
    return join(directory, fileName);
  }

  const fileTransfer: NodeFileTransfer = {
    temporaryDirectory,
    sharedPaths: [],
    isShareCancelled: false,
    pathToPick: null,
    createTemporaryPath: async (fileName) => createPath(temporaryDirectory, fileName),
    writeText: async (path, text) => writeFileSync(path, text),
    readBytes: async (path) => readFileSync(path),
    getByteCount: async (path) => statSync(path).size,
    async shareFile(path) {
      if (fileTransfer.isShareCancelled) return false;
      const targetDirectory = join(rootDirectory, `shared-${fileTransfer.sharedPaths.length}`);
      const targetPath = createPath(targetDirectory, basename(path));
      copyFileSync(path, targetPath);
      fileTransfer.sharedPaths.push(targetPath);
      return true;
    },
    async pickFile(maxByteCount) {
      const sourcePath = fileTransfer.pathToPick;
      if (sourcePath === null) return { status: "cancelled" };
      if (statSync(sourcePath).size > maxByteCount) return { status: "tooLarge" };
      const path = createPath(temporaryDirectory, "picked");
      copyFileSync(sourcePath, path);
      return { status: "picked", name: basename(sourcePath), path };
    },
    deleteFile: async (path) => rmSync(path, { force: true }),
    deleteTemporaryFiles: async () => rmSync(temporaryDirectory, { recursive: true, force: true }),
  };
  return fileTransfer;
}
