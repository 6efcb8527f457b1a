export { AgeGateScreen } from "./AgeGateScreen";
