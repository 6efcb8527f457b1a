import { parse, type ParseConfig, type ParseLocalConfig } from "papaparse";

import type { ProgressListener } from "../progress/progress";
import { FileError } from "../source/fileError";

export const CHUNK_LENGTH = 250_000;

/** papaparse reads a string in chunks too, but its types list these options for files only. */
type ChunkedParseConfig = ParseConfig<string[]> &
  Pick<ParseLocalConfig<string[]>, "chunk" | "chunkSize">;

/** papaparse takes a quote after a space as text, which would split the cell at its commas. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "gm"), "$1$2");
}

/** Parses up to `rowCount` rows and ignores syntax errors. */
export function parseFirstRows(text: string, delimiter: string, rowCount: number): string[][] {
  const config = { delimiter, newline: "\n", preview: rowCount } as const;
  return parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), config).data;
}

/** Yields to the event loop between chunks. Rejects with a `FileError` at a misplaced quote. */
export function parseAllRows(
  text: string,
  delimiter: string,
  onProgress: ProgressListener,
): Promise<string[][]> {
  return new Promise((resolve, reject) => {
    const rows: string[][] = [];
    const config: ChunkedParseConfig = {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK_LENGTH,
      chunk({ data, errors, meta }, parser) {
        parser.pause();
        // An error beyond `data` is in a partial row, which the next chunk parses again.
        const error = errors.find(({ type, row = 0 }) => type === "Quotes" && row < data.length);
        if (error) {
          // After a stray quote the row boundaries are unknown, so no later row can be trusted.
          reject(new FileError("unclosedQuote", rows.length + (error.row ?? 0) + 1));
          return;
        }
        for (const cells of data) rows.push(cells);
        onProgress(meta.cursor / text.length);
        setTimeout(() => parser.resume(), 0);
      },
      complete: () => resolve(rows),
    };
    parse(removeSpacesBeforeQuotes(text, delimiter), config);
  });
}
