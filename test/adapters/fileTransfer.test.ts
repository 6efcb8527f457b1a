import { Platform } from "react-native";
import Share from "react-native-share";

import { createDeviceFileTransfer } from "../../src/services/device/fileTransfer";
import type { FileTransfer } from "../../src/services/fileTransfer";
import { createTemporaryDirectory } from "../support/temporaryDirectory";
import { Directory, File, Paths, resetPaths } from "./expoFileSystem";

jest.mock("expo-file-system", () => require("./expoFileSystem"));
jest.mock("react-native-share", () => ({ open: jest.fn() }));

const isAndroid = Platform.OS === "android";
let fileTransfer: FileTransfer;

beforeEach(() => {
  jest.restoreAllMocks();
  resetPaths(createTemporaryDirectory());
  fileTransfer = createDeviceFileTransfer();
});

async function writeExport(): Promise<string> {
  const path = await fileTransfer.createTemporaryPath("export.json");
  await fileTransfer.writeText(path, "{}");
  return path;
}

function offerFile(content: string): File {
  const file = new File(Paths.document, "my diary.csv");
  file.write(content);
  File.pickFileAsync.mockResolvedValue({ result: file, canceled: false });
  return file;
}

describe("sharing", () => {
  it("offers a file from the cache directory", async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: "" });
    expect(await fileTransfer.shareFile(await writeExport(), "application/json")).toBe(true);
    expect(Share.open).toHaveBeenCalledWith({
      url: `${Paths.cache}/transfer/export.json`,
      type: "application/json",
      failOnCancel: false,
    });
  });

  it("resolves false on cancel", async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: false, message: "CANCELED" });
    expect(await fileTransfer.shareFile(await writeExport(), "application/json")).toBe(false);
  });

  it("deletes the file on cancel", async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: false, message: "CANCELED" });
    const path = await writeExport();
    await fileTransfer.shareFile(path, "application/json");
    expect(new File(path).exists).toBe(false);
  });

  it("deletes the file on failure", async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error("No activity"));
    const path = await writeExport();
    await expect(fileTransfer.shareFile(path, "application/json")).rejects.toThrow("No activity");
    expect(new File(path).exists).toBe(false);
  });

  it("keeps a shared file only on Android, where the target reads it later", async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: "" });
    const path = await writeExport();
    await fileTransfer.shareFile(path, "application/json");
    expect(new File(path).exists).toBe(isAndroid);
  });
});

describe("picking", () => {
  it("returns the name and a readable copy", async () => {
    offerFile("Date");
    const result = await fileTransfer.pickFile(4);
    const path = `${Paths.cache}/transfer/picked/my%20diary.csv`;
    expect(result).toEqual({ status: "picked", name: "my diary.csv", path });
    expect(String(await fileTransfer.readBytes(path))).toBe("Date");
  });

  it("deletes the inbox copy on iOS, and never the user's file on Android", async () => {
    const file = offerFile("Date");
    await fileTransfer.pickFile(4);
    expect(file.exists).toBe(isAndroid);
  });

  it("accepts the same name twice", async () => {
    offerFile("Date");
    await fileTransfer.pickFile(4);
    offerFile("Time");
    expect(await fileTransfer.pickFile(4)).toMatchObject({ status: "picked" });
  });

  it("refuses a file over the limit without copying it", async () => {
    const copySpy = jest.spyOn(offerFile("Dates"), "copy");
    expect(await fileTransfer.pickFile(4)).toEqual({ status: "tooLarge" });
    expect(copySpy).not.toHaveBeenCalled();
  });

  it("refuses a file over the limit whose provider reports no size", async () => {
    Object.defineProperty(offerFile("Dates"), "size", { value: 0 });
    expect(await fileTransfer.pickFile(4)).toEqual({ status: "tooLarge" });
    expect(new Directory(Paths.cache, "transfer", "picked").list()).toEqual([]);
  });

  it("reports a cancelled picker", async () => {
    File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });
    expect(await fileTransfer.pickFile(4)).toEqual({ status: "cancelled" });
  });
});

it("deletes every temporary file, and does nothing when there is none", async () => {
  const path = await writeExport();
  await fileTransfer.deleteTemporaryFiles();
  await fileTransfer.deleteTemporaryFiles();
  await fileTransfer.deleteFile(path);
  expect(new Directory(Paths.cache).list()).toEqual([]);
});
