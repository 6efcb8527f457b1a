import { useMutation } from "@tanstack/react-query";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";

import { useIsConcealed } from "../../../hooks/useIsConcealed";
import { useLifecycleListener } from "../../../hooks/useLifecycleListener";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { useSettingsMutation } from "../../../hooks/useSettings";
import { useProgress } from "../progress/useProgress";
import { createExportFile, type ExportRequest } from "./createExportFile";

export interface ExportState {
  /** The format of the running or the last export. */
  format: ExportRequest["format"] | undefined;
  /** From 0 to 1 while the file is being prepared, otherwise `null`. */
  progress: number | null;
  isShared: boolean;
  exportError: unknown;
  /** Set when the file was shared but the time of the export could not be saved. */
  settingsError: unknown;
  /** Does nothing while an export is running. */
  startExport: (request: ExportRequest) => void;
}

/** The returned function resolves once the app is in the foreground and unlocked. */
function useVisibilityWait(): () => Promise<void> {
  const { appLifecycle } = useServices();
  const isConcealed = useIsConcealed();
  const [lifecycle, setLifecycle] = useState(() => appLifecycle.getState());
  const [waiter, setWaiter] = useState<{ resolve: () => void } | null>(null);
  useLifecycleListener(setLifecycle);
  useEffect(() => {
    if (lifecycle === "active" && !isConcealed) waiter?.resolve();
  }, [waiter, lifecycle, isConcealed]);
  return () => new Promise((resolve) => setWaiter({ resolve }));
}

/** Prepares a file and offers it in the share sheet. The caller verifies the owner first. */
export function useExport(): ExportState {
  const services = useServices();
  const { database } = useSession();
  const settingsMutation = useSettingsMutation();
  const waitUntilVisible = useVisibilityWait();
  const [share, onProgress] = useProgress();
  // A ref, because a second tap can arrive before a state change has rendered.
  const isRunningRef = useRef(false);

  const mutation = useMutation({
    async mutationFn(request: ExportRequest) {
      const now = services.clock.getNow();
      const file = await createExportFile(database, services, request, now, onProgress);
      // The share sheet would otherwise open above the lock screen.
      await waitUntilVisible();
      const isShared = await services.fileTransfer.shareFile(file.path, file.mimeType);
      if (isShared) settingsMutation.mutate({ lastExportedAt: now.toISOString() });
      return isShared;
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });
  const isPreparing = mutation.isPending && share < 1;
  usePreventRemove(isPreparing, () => undefined);

  return {
    format: mutation.variables?.format,
    progress: isPreparing ? share : null,
    isShared: mutation.data === true,
    exportError: mutation.error,
    settingsError: settingsMutation.error,
    startExport(request) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      onProgress(0);
      settingsMutation.reset();
      mutation.mutate(request);
    },
  };
}
