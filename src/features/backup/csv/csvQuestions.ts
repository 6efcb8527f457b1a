import type { DayKey } from "../../../domain/dates";
import type { Protection } from "../../../domain/record";
import type { DateOrder } from "./dateCells";
import type { DurationFormat } from "./durationCells";

export interface CsvAnswers {
  dateOrder?: DateOrder;
  durationFormat?: DurationFormat;
  /** The three values for rows that lack them. The time is `HH:mm:ss`. */
  time?: string;
  durationMin?: number;
  protection?: Protection;
}

export const MISSING_VALUE_NAMES = ["time", "durationMin", "protection"] as const;
export type MissingValueName = (typeof MISSING_VALUE_NAMES)[number];

/** A cell that the possible formats read differently. */
export interface Ambiguity<Format, Value> {
  example: string;
  readings: { format: Format; value: Value }[];
}

export type CsvQuestion =
  | ({ name: "dateOrder" } & Ambiguity<DateOrder, DayKey>)
  | ({ name: "durationFormat" } & Ambiguity<DurationFormat, number>)
  | { name: MissingValueName; rowCount: number };

export interface FormatDetector<Format, Value> {
  addCell(cell: string): void;
  /** `format` is only the first candidate when there is an `ambiguity`. */
  getResult(): { format: Format; ambiguity: Ambiguity<Format, Value> | null };
}

/**
 * Finds the format in which a column is written. A format is ruled out by a cell that only other
 * formats can read. When the cells rule out every format, all remain candidates.
 */
export function createFormatDetector<Format, Value>(
  formats: readonly [Format, ...Format[]],
  readCell: (cell: string, format: Format) => Value | null,
): FormatDetector<Format, Value> {
  const cellReadings = new Map<string, Ambiguity<Format, Value>["readings"]>();
  let possibleFormats: readonly Format[] = formats;

  return {
    addCell(cell) {
      if (cellReadings.has(cell)) return;
      const readings = formats.flatMap((format) => {
        const value = readCell(cell, format);
        return value === null ? [] : [{ format, value }];
      });
      cellReadings.set(cell, readings);
      if (readings.length === 0) return;
      possibleFormats = possibleFormats.filter((format) =>
        readings.some((reading) => reading.format === format),
      );
    },
    getResult() {
      const candidates = possibleFormats.length > 0 ? possibleFormats : formats;
      let ambiguity: Ambiguity<Format, Value> | null = null;
      let mostValueCount = 1;
      for (const [example, allReadings] of cellReadings) {
        const readings = allReadings.filter(({ format }) => candidates.includes(format));
        const valueCount = new Set(readings.map(({ value }) => value)).size;
        if (valueCount <= mostValueCount) continue;
        mostValueCount = valueCount;
        ambiguity = { example, readings };
      }
      return { format: candidates[0] ?? formats[0], ambiguity };
    },
  };
}
