import type { StorageServices } from "../../../db/openDatabase";
import type { CustomField } from "../../../domain/customField";
import { BACKUP_PAGE_BYTE_COUNT, DamagedBackupError } from "../../../services/encryptedBackup";
import { type MappedColumn, suggestMapping } from "../csv/columnMapping";
import { type CsvRow, parseCsvTable } from "../csv/csvTable";
import { parseDiaryJson } from "../json/parseDiaryJson";
import type { ProgressListener } from "../progress/progress";
import { FileError } from "../source/fileError";
import type { ImportSource } from "../source/importSource";

export type FileContent =
  | { format: "json"; source: ImportSource }
  | { format: "csv"; rows: CsvRow[]; suggestedMapping: MappedColumn[] };

/** UTF-8 never uses 13 of the 256 byte values, while a page of ciphertext uses nearly all. */
const MIN_CIPHERTEXT_VALUE_COUNT = 244;

function isRandomData(bytes: Uint8Array): boolean {
  return new Set(bytes.subarray(0, BACKUP_PAGE_BYTE_COUNT)).size >= MIN_CIPHERTEXT_VALUE_COUNT;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    // A JSON export that fails here was cut in the middle of a character.
    throw new FileError(bytes[0] === "{".charCodeAt(0) ? "damaged" : "notUtf8");
  }
}

/** Judges a file by its content. A backup gives "encrypted"; `readBackup` then opens it. */
export async function readImportFile(
  bytes: Uint8Array,
  storedFields: CustomField[],
  onProgress: ProgressListener,
): Promise<FileContent | "encrypted"> {
  if (isRandomData(bytes)) {
    if (bytes.length % BACKUP_PAGE_BYTE_COUNT !== 0) throw new FileError("foreign");
    return "encrypted";
  }
  const text = decodeText(bytes);
  if (text.trim() === "") throw new FileError("empty");
  if (/^\s*(\{|\[\s*[{\]])/.test(text)) {
    return { format: "json", source: await parseDiaryJson(text, onProgress) };
  }
  const { columns, rows } = await parseCsvTable(text, onProgress);
  return { format: "csv", rows, suggestedMapping: suggestMapping(columns, storedFields) };
}

/** Rejects with a `WrongPasswordError` or a `FileError`. */
export async function readBackup(
  { databaseStorage }: Pick<StorageServices, "databaseStorage">,
  path: string,
  password: string,
  onProgress: ProgressListener,
): Promise<FileContent> {
  const text = await databaseStorage.readEncryptedBackup(path, password).catch((error: unknown) => {
    throw error instanceof DamagedBackupError ? new FileError("damaged") : error;
  });
  return { format: "json", source: await parseDiaryJson(text, onProgress) };
}
