import { AppState, type AppStateStatus, Platform } from "react-native";

/** Overrides the preset's platform until `jest.restoreAllMocks`. */
export function setPlatform(platform: "ios" | "android"): void {
  jest.replaceProperty(Platform, "OS", platform);
}

/** Replaces `AppState`'s event source and returns a function that emits a state change. */
export function mockAppState(): (status: AppStateStatus) => void {
  const listeners = new Set<(status: AppStateStatus) => void>();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (status) => listeners.forEach((listener) => listener(status));
}
