import { useEffect, useEffectEvent, useRef } from "react";

import { deleteDraft, saveDraft } from "../../../db/repositories/draft";
import type { RecordDraft } from "../../../domain/recordDraft";
import { useLifecycleListener } from "../../../hooks/useLifecycleListener";
import { useSession } from "../../../hooks/useSession";

const WRITE_DELAY_MS = 400;

export interface DraftPersistence {
  /** Runs a write that removes the stored draft, and stores no later draft unless it fails. */
  runFinalWrite: (write: () => Promise<unknown>) => Promise<void>;
}

/**
 * Stores `draft` shortly after each change, and at once when the app leaves the foreground. Pass
 * `null` while the draft is unchanged.
 */
export function useDraftPersistence(draft: RecordDraft | null): DraftPersistence {
  const { database } = useSession();
  const isStoppedRef = useRef(false);
  const hasStoredDraftRef = useRef(false);

  function persistDraft(): void {
    if (isStoppedRef.current || (draft === null && !hasStoredDraftRef.current)) return;
    hasStoredDraftRef.current = true;
    // The draft is still in memory, and Save reports a storage failure to the user.
    void (draft ? saveDraft(database, draft) : deleteDraft(database)).catch(() => undefined);
  }

  const persistLatestDraft = useEffectEvent(persistDraft);
  useEffect(() => {
    const timeoutId = setTimeout(() => persistLatestDraft(), draft ? WRITE_DELAY_MS : 0);
    return () => clearTimeout(timeoutId);
  }, [draft]);

  useLifecycleListener((state) => {
    if (state !== "active") persistDraft();
  });

  return {
    async runFinalWrite(write) {
      isStoppedRef.current = true;
      try {
        await write();
      } catch (error) {
        isStoppedRef.current = false;
        throw error;
      }
    },
  };
}
