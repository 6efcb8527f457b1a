export { CustomFieldsScreen } from "./CustomFieldsScreen";
