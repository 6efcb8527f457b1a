import type { Database } from "../../../db/database";
import type { StorageServices } from "../../../db/openDatabase";
import { readDiary } from "../../../db/repositories/transfer";
import { toDayKey } from "../../../domain/dates";
import { formatDiaryCsv } from "../csv/formatDiaryCsv";
import { formatDiaryJson } from "../json/formatDiaryJson";
import { type ProgressListener, scaleProgress } from "../progress/progress";
import { FileError } from "../source/fileError";
import { MAX_FILE_BYTE_COUNT } from "../source/fileSizeLimit";

export type ExportRequest = { format: "json" | "csv" } | { format: "backup"; password: string };

export interface ExportFile {
  path: string;
  mimeType: string;
}

const FILE_TYPES = {
  json: { prefix: "export", extension: "json", mimeType: "application/json" },
  csv: { prefix: "export", extension: "csv", mimeType: "text/csv" },
  backup: { prefix: "backup", extension: "bin", mimeType: "application/octet-stream" },
};

async function writeVerifiedBackup(
  { databaseStorage }: StorageServices,
  path: string,
  password: string,
  json: string,
): Promise<void> {
  await databaseStorage.writeEncryptedBackup(path, password, json);
  if ((await databaseStorage.readEncryptedBackup(path, password)) !== json) {
    throw new Error("The reopened backup differs from the JSON that was written.");
  }
}

/**
 * Writes a snapshot of the diary to a temporary file, which replaces any earlier export. Rejects
 * with a `FileError` for a JSON export or backup that an import would refuse for its size, and
 * writes nothing once `signal` is aborted.
 */
export async function createExportFile(
  database: Database,
  services: StorageServices,
  request: ExportRequest,
  now: Date,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<ExportFile> {
  const { fileTransfer } = services;
  const diary = await database.runTransaction((transaction) =>
    readDiary(transaction, scaleProgress(onProgress, 0, 0.5)),
  );
  const onFormatProgress = scaleProgress(onProgress, 0.5, 0.85);
  const text =
    request.format === "csv"
      ? await formatDiaryCsv(diary, onFormatProgress)
      : await formatDiaryJson(diary, now, onFormatProgress);

  const { prefix, extension, mimeType } = FILE_TYPES[request.format];
  await fileTransfer.deleteTemporaryFiles();
  const path = await fileTransfer.createTemporaryPath(`${prefix}-${toDayKey(now)}.${extension}`);
  try {
    if (signal?.aborted) throw new Error("signal was aborted before the file was written.");
    if (request.format === "backup") {
      await writeVerifiedBackup(services, path, request.password, text);
    } else {
      await fileTransfer.writeText(path, text);
    }
    const mustBeRestorable = request.format !== "csv";
    if (mustBeRestorable && (await fileTransfer.getByteCount(path)) > MAX_FILE_BYTE_COUNT) {
      throw new FileError("tooLarge");
    }
  } catch (error) {
    await fileTransfer.deleteTemporaryFiles();
    throw error;
  }
  onProgress(1);
  return { path, mimeType };
}
