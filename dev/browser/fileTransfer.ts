import type { FileTransfer } from "../../src/services/fileTransfer";
import { getTemporaryFile, temporaryFiles } from "./temporaryFiles";

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

/** Sharing is a download, and picking is the browser's file chooser. */
export function createBrowserFileTransfer(): FileTransfer {
  return {
    createTemporaryPath: async (fileName) => fileName,
    async writeText(path, text) {
      temporaryFiles.set(path, new TextEncoder().encode(text));
    },
    readBytes: async (path) => getTemporaryFile(path),
    getByteCount: async (path) => getTemporaryFile(path).length,
    async shareFile(path, mimeType) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([getTemporaryFile(path)], { type: mimeType }));
      link.download = path;
      link.click();
      URL.revokeObjectURL(link.href);
      return true;
    },
    async pickFile(maxByteCount) {
      const file = await openFileChooser();
      if (!file) return { status: "cancelled" };
      if (file.size > maxByteCount) return { status: "tooLarge" };
      const path = `picked/${file.name}`;
      temporaryFiles.set(path, new Uint8Array(await file.arrayBuffer()));
      return { status: "picked", name: file.name, path };
    },
    async deleteFile(path) {
      temporaryFiles.delete(path);
    },
    deleteTemporaryFiles: async () => temporaryFiles.clear(),
  };
}
