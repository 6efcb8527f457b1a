export { CustomFieldsScreen as default } from "../../features/custom-fields";
