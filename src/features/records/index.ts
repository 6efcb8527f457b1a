export { RecordDetailScreen } from "./detail/RecordDetailScreen";
export { RecordEditorScreen } from "./editor/RecordEditorScreen";
export { useDraftRecovery } from "./editor/useDraftRecovery";
