import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { Database } from "../../src/db/database";
import { getCustomFields } from "../../src/db/repositories/customFields";
import { readDiary } from "../../src/db/repositories/transfer";
import type { Diary } from "../../src/domain/diary";
import type { CsvAnswers } from "../../src/features/backup/csv/csvQuestions";
import { type FileContent, readImportFile } from "../../src/features/backup/import/readImportFile";
import { type ImportPlan, runImport } from "../../src/features/backup/plan/importPlan";
import {
  createImportPreview,
  getInitialOptions,
  type ImportPreview,
} from "../../src/features/backup/preview/importPreview";

export const NOW = new Date("2027-01-23T22:12:00Z");

export function ignoreProgress(): void {}

export function getFixturePath(relativePath: string): string {
  return join(__dirname, "../fixtures", relativePath);
}

export function readFixture(relativePath: string): Buffer {
  return readFileSync(getFixturePath(relativePath));
}

export function readStoredDiary(database: Database): Promise<Diary> {
  return database.runTransaction((transaction) => readDiary(transaction, ignoreProgress));
}

type ImportInput = string | Uint8Array | FileContent;

async function readContent(database: Database, input: ImportInput): Promise<FileContent> {
  if (typeof input !== "string" && "format" in input) return input;
  const fields = await getCustomFields(database);
  const content = await readImportFile(Buffer.from(input), fields, ignoreProgress);
  if (content === "encrypted") throw new Error("input is a backup; open it with readBackup.");
  return content;
}

export async function previewFile(
  database: Database,
  input: ImportInput,
  answers: CsvAnswers = {},
): Promise<ImportPreview> {
  const content = await readContent(database, input);
  const environment = { now: NOW, timeZone: "Europe/Berlin", createUuid: randomUUID };
  const options = { ...getInitialOptions(content), answers };
  return createImportPreview(database, content, options, environment, ignoreProgress);
}

/** Imports as the screen does, and throws where the screen would wait for an answer. */
export async function importFile(
  database: Database,
  input: ImportInput,
  answers: CsvAnswers = {},
): Promise<ImportPlan> {
  const { source, openQuestions } = await previewFile(database, input, answers);
  if (openQuestions[0]) throw new Error(`answers lacks ${openQuestions[0].name}.`);
  return runImport(database, source, NOW, randomUUID, ignoreProgress);
}
