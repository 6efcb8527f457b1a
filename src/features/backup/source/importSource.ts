import type { Diary } from "../../../domain/diary";
import type { UnreadableRow } from "./rowError";

/** The valid content of a file. Its records refer to its own items and fields. */
export interface ImportSource extends Diary {
  /** `csv` has no ids of its own, so its ids are new and never match a stored one. */
  format: "json" | "csv";
  unreadableRows: UnreadableRow[];
}
