import type { CustomField } from "./customField";
import type { ListItem } from "./listItem";
import type { DiaryRecord } from "./record";

/** Everything that the user has entered, without settings or secrets. */
export interface Diary {
  items: ListItem[];
  fields: CustomField[];
  records: DiaryRecord[];
}
