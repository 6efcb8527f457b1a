import type { MessageKey } from "../../../i18n";
import type { ColumnTarget } from "../csv/columnMapping";

export const TARGET_LABELS: Record<ColumnTarget, MessageKey> = {
  date: "editor.date",
  time: "editor.time",
  end: "backup.columns.end",
  durationMin: "record.duration",
  partner: "common.listName.partner",
  place: "record.place",
  protection: "record.protection",
  rating: "editor.rating",
  clothing: "common.listName.clothing",
  prop: "common.listName.prop",
  pose: "common.listName.pose",
  notes: "editor.notes",
  calories: "record.calories",
  hrAvg: "record.hrAvg",
  hrMax: "record.hrMax",
  custom: "backup.preview.customField",
  ignored: "backup.columns.ignored",
};
