import type { DiaryRecord } from "../../../domain/record";
import { type ProgressListener, scaleProgress, visitInBatches } from "../progress/progress";
import type { ImportSource } from "../source/importSource";

export interface RecordMatch {
  additions: DiaryRecord[];
  /** The file's records that are already stored, whether equal or not. */
  presentCount: number;
  /** Those of them whose stored version differs. */
  differingCount: number;
}

/** An ISO instant without its milliseconds. */
function getStartSecond(record: DiaryRecord): string {
  return record.startAt.slice(0, 19);
}

const KEY_GETTERS: Record<ImportSource["format"], (record: DiaryRecord) => string> = {
  json: (record) => record.id,
  csv: (record) => `${getStartSecond(record)}/${record.durationMin}`,
};

/** Serializes what the user entered, at the precision that both file formats keep. */
function serializeContent(record: DiaryRecord): string {
  return JSON.stringify([
    getStartSecond(record),
    record.durationMin,
    record.locationId,
    record.protection,
    record.rating,
    record.notes.replace(/\r\n?/g, "\n"),
    record.calories,
    record.hrAvg,
    record.hrMax,
    [...record.itemIds].sort(),
    Object.entries(record.customValues)
      .map((entry) => entry.join("="))
      .sort(),
  ]);
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/** Decrements the count of `key`, and returns `false` when none was left. */
function consumeCount(counts: Map<string, number>, key: string): boolean {
  const count = counts.get(key) ?? 0;
  if (count > 0) counts.set(key, count - 1);
  return count > 0;
}

/** Pairs each stored record with at most one of the file's, so repeats are counted. */
export async function matchRecords(
  fileRecords: DiaryRecord[],
  storedRecords: DiaryRecord[],
  format: ImportSource["format"],
  onProgress: ProgressListener,
): Promise<RecordMatch> {
  const getKey = KEY_GETTERS[format];
  const keyCounts = new Map<string, number>();
  const contentCounts = new Map<string, number>();
  await visitInBatches(storedRecords, scaleProgress(onProgress, 0, 0.5), (record) => {
    incrementCount(keyCounts, getKey(record));
    incrementCount(contentCounts, getKey(record) + serializeContent(record));
  });

  // Equal records are paired first. Otherwise a new repeat could take the place of a stored one.
  const unequalRecords: DiaryRecord[] = [];
  await visitInBatches(fileRecords, scaleProgress(onProgress, 0.5, 1), (record) => {
    const key = getKey(record);
    if (keyCounts.has(key) && consumeCount(contentCounts, key + serializeContent(record))) {
      consumeCount(keyCounts, key);
    } else {
      unequalRecords.push(record);
    }
  });

  const additions = unequalRecords.filter((record) => !consumeCount(keyCounts, getKey(record)));
  return {
    additions,
    presentCount: fileRecords.length - additions.length,
    differingCount: unequalRecords.length - additions.length,
  };
}
