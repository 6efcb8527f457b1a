import type { Database } from "../../../db/database";
import { getCustomFields } from "../../../db/repositories/customFields";
import type { CsvQuestion } from "../csv/csvQuestions";
import { type CsvEnvironment, type CsvOptions, readCsvSource } from "../csv/readCsvSource";
import type { FileContent } from "../import/readImportFile";
import { type ImportPlan, planImport } from "../plan/importPlan";
import { type ProgressListener, scaleProgress } from "../progress/progress";
import type { ImportSource } from "../source/importSource";

export interface ImportPreview {
  source: ImportSource;
  plan: ImportPlan;
  questions: CsvQuestion[];
  /** The questions without an answer. While there is one, `source` holds provisional values. */
  openQuestions: CsvQuestion[];
}

export function getInitialOptions(content: FileContent): CsvOptions {
  return { mapping: content.format === "csv" ? content.suggestedMapping : [], answers: {} };
}

/** Works out what importing `content` would do. `options` apply to a CSV only. */
export async function createImportPreview(
  database: Database,
  content: FileContent,
  options: CsvOptions,
  environment: Omit<CsvEnvironment, "storedFields">,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  const { source, questions } =
    content.format === "json"
      ? { source: content.source, questions: [] }
      : await readCsvSource(
          content.rows,
          options,
          { ...environment, storedFields: await getCustomFields(database) },
          scaleProgress(onProgress, 0, 0.6),
        );
  const onPlanProgress = scaleProgress(onProgress, 0.6, 1);
  return {
    source,
    plan: await planImport(database, source, environment.createUuid, onPlanProgress),
    questions,
    openQuestions: questions.filter(({ name }) => options.answers[name] === undefined),
  };
}
