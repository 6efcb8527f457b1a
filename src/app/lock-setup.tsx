export { LockSetupScreen as default } from "../features/lock";
