import { createStore, type StoreApi } from "zustand";

import type { Services } from "../services";
import { closeSession, openSession, type Session } from "./session";

export type StartupPhase =
  | { status: "opening" }
  | { status: "open"; session: Session }
  | { status: "failed"; error: unknown };

export interface StartupState {
  phase: StartupPhase;
  /** Closes the current session, if any, and opens the diary. A failure becomes the phase. */
  openDiary: () => Promise<void>;
  closeDiary: () => Promise<void>;
  /** Rejects, with nothing deleted, if the deletion marker cannot be written. */
  deleteAllData: () => Promise<void>;
}

export type StartupStore = StoreApi<StartupState>;

export function createStartupStore(services: Services): StartupStore {
  // Transitions run one at a time, so the file never has two connections.
  let lastTransition = Promise.resolve();

  return createStore((setState, getState) => {
    function enqueueTransition(getNextPhase: () => Promise<StartupPhase>): Promise<void> {
      lastTransition = lastTransition.then(async () => {
        const { phase } = getState();
        setState({ phase: { status: "opening" } });
        try {
          if (phase.status === "open") await closeSession(phase.session);
          setState({ phase: await getNextPhase() });
        } catch (error) {
          setState({ phase: { status: "failed", error } });
        }
      });
      return lastTransition;
    }

    return {
      phase: { status: "opening" },
      openDiary: () =>
        enqueueTransition(async () => ({ status: "open", session: await openSession(services) })),
      closeDiary: () => enqueueTransition(() => Promise.resolve({ status: "opening" })),
      async deleteAllData() {
        // Opening finishes the deletion, exactly as a launch after an interruption does.
        await services.databaseStorage.writeDeletionMarker();
        await getState().openDiary();
      },
    };
  });
}
