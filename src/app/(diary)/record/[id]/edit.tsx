export { RecordEditorScreen as default } from "../../../../features/records";
