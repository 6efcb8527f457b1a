import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useEntitlementCheck } from "../membership";
import { useDraftRecovery } from "../records";
import { useStackOptions } from "./useStackOptions";

const MODAL_ROUTE_NAMES = ["record/new", "record/[id]/edit", "membership"];

export function DiaryNavigator(): ReactElement {
  const stackOptions = useStackOptions();
  useDraftRecovery();
  useEntitlementCheck();
  return (
    <Stack
      screenOptions={({ route }) => ({
        ...stackOptions,
        // An ordinary native modal would be presented above the lock.
        presentation: MODAL_ROUTE_NAMES.includes(route.name) ? "containedModal" : "card",
      })}
    />
  );
}
