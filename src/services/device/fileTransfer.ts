import { Directory, Paths } from "expo-file-system";

import type { FileTransfer } from "../fileTransfer";

export function createDeviceFileTransfer(): FileTransfer {
  const temporaryDirectory = new Directory(Paths.cache, "transfer");
  return {
    async deleteTemporaryFiles() {
      if (temporaryDirectory.exists) temporaryDirectory.delete();
    },
  };
}
