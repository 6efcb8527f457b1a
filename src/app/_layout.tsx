export { RootNavigator as default } from "../features/navigation";
export { CrashScreen as ErrorBoundary } from "../features/startup";
