import type { AppLifecycle, LifecycleState } from "../../src/services/appLifecycle";

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
  requestPrivacyPolicy(): void;
  getReloadCount(): number;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const stateListeners = new Set<(state: LifecycleState) => void>();
  const privacyPolicyListeners = new Set<() => void>();
  let currentState: LifecycleState = "active";
  let reloadCount = 0;

  return {
    getState: () => currentState,
    subscribeToState(listener) {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
    subscribeToPrivacyPolicyRequests(listener) {
      privacyPolicyListeners.add(listener);
      return () => privacyPolicyListeners.delete(listener);
    },
    hideSplashScreen: () => undefined,
    async reloadApp() {
      reloadCount += 1;
    },
    setState(state) {
      currentState = state;
      for (const listener of Array.from(stateListeners)) listener(state);
    },
    requestPrivacyPolicy() {
      for (const listener of Array.from(privacyPolicyListeners)) listener();
    },
    getReloadCount: () => reloadCount,
  };
}
