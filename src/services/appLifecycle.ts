import type { LifecycleState } from "../domain/lock";

export type { LifecycleState };

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns a function that removes the listener. */
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
  /**
   * Calls `listener` when Health Connect starts the app to show its privacy policy, including
   * the request that launched the process. Returns a function that removes the listener.
   */
  subscribeToPrivacyPolicyRequests(listener: () => void): () => void;
  hideSplashScreen(): void;
  /** Restarts the JavaScript runtime. */
  reloadApp(): Promise<void>;
}
