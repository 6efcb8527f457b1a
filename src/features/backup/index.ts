export { BackupReminderCard } from "./export/BackupReminderCard";
export { DataScreen } from "./export/DataScreen";
export { ImportScreen } from "./import/ImportScreen";
