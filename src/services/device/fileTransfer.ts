import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import Share from "react-native-share";

import type { FileTransfer, PickResult } from "../fileTransfer";

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createDeviceFileTransfer(): FileTransfer {
  // react-native-share can share only from the cache directory on Android.
  const temporaryDirectory = new Directory(Paths.cache, "transfer");
  const pickDirectory = new Directory(temporaryDirectory, "picked");

  async function copyPickedFile(source: File, maxByteCount: number): Promise<PickResult> {
    if (source.size > maxByteCount) return { status: "tooLarge" };
    deleteIfPresent(pickDirectory);
    pickDirectory.create({ intermediates: true });
    // A content URI does not hold the file's name, but a copy into a directory receives it.
    await source.copy(pickDirectory);
    const [copy] = pickDirectory.list();
    if (!(copy instanceof File)) throw new Error("Copying the picked file created no file.");
    // An Android provider may report a size of 0.
    if (copy.size > maxByteCount) {
      copy.delete();
      return { status: "tooLarge" };
    }
    return { status: "picked", name: copy.name, path: copy.uri };
  }

  return {
    async createTemporaryPath(fileName) {
      temporaryDirectory.create({ idempotent: true });
      return new File(temporaryDirectory, fileName).uri;
    },
    writeText: async (path, text) => new File(path).write(text),
    readBytes: (path) => new File(path).bytes(),
    getByteCount: async (path) => new File(path).size,
    async shareFile(path, mimeType) {
      let isShared = false;
      try {
        const result = await Share.open({ url: path, type: mimeType, failOnCancel: false });
        isShared = result.success;
        return isShared;
      } finally {
        // Android resolves before a chosen target has read the file, so there it has to stay.
        if (Platform.OS === "ios" || !isShared) deleteIfPresent(new File(path));
      }
    },
    async pickFile(maxByteCount) {
      // Android providers report unreliable MIME types, so every type is accepted.
      const { result: source } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
      if (source === null) return { status: "cancelled" };
      try {
        return await copyPickedFile(source, maxByteCount);
      } finally {
        // iOS returns a copy in the app's inbox. Android returns the user's own file.
        if (Platform.OS === "ios") deleteIfPresent(source);
      }
    },
    deleteFile: async (path) => deleteIfPresent(new File(path)),
    deleteTemporaryFiles: async () => deleteIfPresent(temporaryDirectory),
  };
}
