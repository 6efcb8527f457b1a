import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useSetting } from "../../hooks/useSettings";
import { useStackOptions } from "./useStackOptions";

export function RootNavigator(): ReactElement {
  const isAgeConfirmed = useSetting("ageConfirmed");
  const isLockOffered = useSetting("lockOffer") === "onboarding";
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={isAgeConfirmed && !isLockOffered}>
        <Stack.Screen name="(diary)" />
      </Stack.Protected>
      <Stack.Protected guard={isAgeConfirmed && isLockOffered}>
        <Stack.Screen name="lock-setup" />
      </Stack.Protected>
      <Stack.Protected guard={!isAgeConfirmed}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
