import { reloadAppAsync } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { AppState, type AppStateStatus } from "react-native";

import { subscribeToPrivacyPolicyRequests } from "../../../modules/device-security";
import type { AppLifecycle, LifecycleState } from "../appLifecycle";

/** iOS reports `unknown` during launch. Treating it as `inactive` keeps the screen covered. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === "active" || status === "background" ? status : "inactive";
}

/** Keeps the splash screen visible until `hideSplashScreen`, so call it before the first render. */
export function createDeviceAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();
  return {
    getState: () => toLifecycleState(AppState.currentState),
    subscribeToState(listener) {
      const subscription = AppState.addEventListener("change", (status) =>
        listener(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },
    subscribeToPrivacyPolicyRequests,
    hideSplashScreen: () => SplashScreen.hide(),
    reloadApp: () => reloadAppAsync(),
  };
}
