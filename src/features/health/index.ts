export { HealthImport } from "./HealthImport";
export { HealthRow } from "./HealthRow";
export { HealthScreen } from "./HealthScreen";
