import type { Diary } from "../../../domain/diary";
import { type ProgressListener, visitInBatches } from "../progress/progress";
import { JSON_FORMAT_NAME, JSON_FORMAT_VERSION } from "./jsonFormat";

function formatArray(lines: string[]): string {
  return lines.length === 0 ? "[]" : `[\n    ${lines.join(",\n    ")}\n  ]`;
}

/** Formats the JSON export with one item, field or record per line. */
export async function formatDiaryJson(
  diary: Diary,
  exportedAt: Date,
  onProgress: ProgressListener,
): Promise<string> {
  const recordLines: string[] = [];
  await visitInBatches(diary.records, onProgress, (record) => {
    recordLines.push(JSON.stringify(record));
  });
  return `{
  "format": "${JSON_FORMAT_NAME}",
  "version": ${JSON_FORMAT_VERSION},
  "exportedAt": "${exportedAt.toISOString()}",
  "items": ${formatArray(diary.items.map((item) => JSON.stringify(item)))},
  "fields": ${formatArray(diary.fields.map((field) => JSON.stringify(field)))},
  "records": ${formatArray(recordLines)}
}
`;
}
