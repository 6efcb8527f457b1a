import { useMutation } from "@tanstack/react-query";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";

import { useExclusiveTask } from "../../../hooks/useExclusiveTask";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { useSettingsMutation } from "../../../hooks/useSettings";
import { useProgress } from "../progress/useProgress";
import { createExportFile, type ExportRequest } from "./createExportFile";
import { useVisibilityWait } from "./useVisibilityWait";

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

/** Prepares a file and offers it in the share sheet. The caller verifies the owner first. */
export function useExport(): ExportState {
  const services = useServices();
  const { database } = useSession();
  const settingsMutation = useSettingsMutation();
  const waitUntilVisible = useVisibilityWait();
  const [completedFraction, onProgress] = useProgress();
  const runExclusively = useExclusiveTask();
  const abortControllerRef = useRef<AbortController | null>(null);
  // Deleting all data unmounts the screen, and no file may be written after that.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn(request: ExportRequest) {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const now = services.clock.getNow();
      const file = await createExportFile(database, services, request, now, onProgress, signal);
      // The share sheet would otherwise open above the lock screen.
      await waitUntilVisible();
      const isShared = await services.fileTransfer.shareFile(file.path, file.mimeType);
      if (isShared) settingsMutation.mutate({ lastExportedAt: now.toISOString() });
      return isShared;
    },
  });
  const isPreparing = mutation.isPending && completedFraction < 1;
  usePreventRemove(isPreparing, () => undefined);

  return {
    format: mutation.variables?.format,
    progress: isPreparing ? completedFraction : null,
    isShared: mutation.data === true,
    exportError: mutation.error,
    settingsError: settingsMutation.error,
    startExport(request) {
      // A failure is reported through `exportError`.
      void runExclusively(() => {
        onProgress(0);
        settingsMutation.reset();
        return mutation.mutateAsync(request);
      }).catch(() => undefined);
    },
  };
}
