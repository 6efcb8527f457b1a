import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import { SurfaceProviders } from "../../components/SurfaceProviders";
import { useServices } from "../../hooks/useServices";
import { useSession } from "../../hooks/useSession";
import { createLockStore } from "../../stores/lockStore";
import { LegalSheet } from "../legal";
import { ConcealableContent } from "./overlay/ConcealableContent";
import { LockLayer } from "./overlay/LockLayer";
import { PrivacyCover } from "./overlay/PrivacyCover";
import { WindowOverlay } from "./overlay/WindowOverlay";
import { LockStoreContext } from "./useLockStore";

/** Draws the lock and the privacy cover above `children`, which mount at the first unlock. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { appLifecycle, screenPrivacy } = services;
  const { settingsStore } = useSession();
  const store = useMemo(() => createLockStore(services, settingsStore), [services, settingsStore]);
  const isLocked = useStore(store, (state) => state.lock.phase === "locked");
  const hasPrompt = useStore(store, (state) => state.prompt !== null);
  const isCovered = useStore(store, (state) => state.lock.lifecycle !== "active");
  const isConcealed = isLocked || hasPrompt;
  const [isPolicyOpen, setIsPolicyOpen] = useState(false);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => {
    void store.actions.loadCredentials();
    // The state can change between the first render and this subscription.
    store.actions.changeLifecycle(appLifecycle.getState());
    return appLifecycle.subscribeToState(store.actions.changeLifecycle);
  }, [store, appLifecycle]);

  useEffect(() => {
    // The call rejects while Android has no activity, so every return to the foreground repeats it.
    if (!isCovered) screenPrivacy.protectWindow().catch(() => undefined);
  }, [screenPrivacy, isCovered]);

  useEffect(
    () => appLifecycle.subscribeToPrivacyPolicyRequests(() => setIsPolicyOpen(true)),
    [appLifecycle],
  );

  const policySheet = (
    <LegalSheet document="privacy" isOpen={isPolicyOpen} onClose={() => setIsPolicyOpen(false)} />
  );

  return (
    <LockStoreContext value={store}>
      <ConcealableContent isConcealed={isConcealed}>
        <SurfaceProviders>
          {hasBeenUnlocked && children}
          {!isConcealed && policySheet}
        </SurfaceProviders>
      </ConcealableContent>
      {(isConcealed || isCovered) && (
        <WindowOverlay>
          {isConcealed && (
            <SurfaceProviders>
              <LockLayer />
              {policySheet}
            </SurfaceProviders>
          )}
          {isCovered && <PrivacyCover />}
        </WindowOverlay>
      )}
    </LockStoreContext>
  );
}
