export { CrashScreen } from "./CrashScreen";
export { StartupGate } from "./StartupGate";
