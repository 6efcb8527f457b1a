import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { Settings } from "../domain/settings";
import { useSession } from "./useSession";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useSession().settingsStore, (state) => state.settings[name]);
}

/** Show the mutation's `error` with `WriteError`. */
export function useSettingsMutation(): UseMutationResult<void, Error, Partial<Settings>> {
  const updateSettings = useStore(useSession().settingsStore, (state) => state.updateSettings);
  return useMutation({ mutationFn: updateSettings });
}
