export { FilteredRecordsScreen } from "./FilteredRecordsScreen";
export { HistoryScreen } from "./HistoryScreen";
