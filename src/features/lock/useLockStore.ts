import { createContext } from "react";
import { useStore } from "zustand";

import { useRequiredContext } from "../../hooks/useRequiredContext";
import type { LockActions, LockStore, LockStoreState } from "../../stores/lockStore";

export const LockStoreContext = createContext<LockStore | null>(null);

function useLockStore(): LockStore {
  return useRequiredContext(LockStoreContext, "LockStoreContext");
}

export function useLockState<Value>(selectValue: (state: LockStoreState) => Value): Value {
  return useStore(useLockStore(), selectValue);
}

export function useLockActions(): LockActions {
  return useLockStore().actions;
}

/**
 * The returned function asks for biometrics or the passcode, and resolves with whether one was
 * given. With the lock off it resolves `true` at once.
 */
export function useOwnerVerification(): () => Promise<boolean> {
  const { requestVerification } = useLockActions();
  return () => requestVerification({ allowsBiometrics: true });
}

/**
 * Android reports permission and purchase dialogs as `background`. The returned function keeps
 * the app unlocked while `task` shows one, for at most 60 s.
 */
export function useLockSuspension(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  return useLockActions().runWithSuspension;
}
