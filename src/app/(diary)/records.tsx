export { FilteredRecordsScreen as default } from "../../features/history";
