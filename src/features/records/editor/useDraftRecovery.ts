import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { getDraft } from "../../../db/repositories/draft";
import { useDiaryQuery } from "../../../hooks/useDiaryQuery";

/** Reopens the editor once per launch when the process ended with an unsaved draft. */
export function useDraftRecovery(): void {
  const pathname = usePathname();
  const { data: draft } = useDiaryQuery(["launchDraft"], getDraft, { staleTime: "static" });

  const openEditor = useEffectEvent((recordId: string) => {
    const isDraftOpen = pathname === "/record/new" || pathname === `/record/${recordId}/edit`;
    if (!isDraftOpen) router.navigate("/record/new");
  });

  useEffect(() => {
    if (draft) openEditor(draft.recordId);
  }, [draft]);
}
