import { router, useSegments } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { getDraft } from "../../../db/repositories/draft";
import { useDiaryQuery } from "../../../hooks/useDiaryQuery";

/** Reopens the editor once per launch when the process ended with an unsaved draft. */
export function useDraftRecovery(): void {
  const lastSegment = useSegments().at(-1);
  const { data: draft } = useDiaryQuery(["launchDraft"], getDraft, { staleTime: "static" });

  const openEditor = useEffectEvent(() => {
    if (lastSegment !== "new" && lastSegment !== "edit") router.navigate("/record/new");
  });

  useEffect(() => {
    if (draft) openEditor();
  }, [draft]);
}
