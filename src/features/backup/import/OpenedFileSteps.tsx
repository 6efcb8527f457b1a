import { keepPreviousData } from "@tanstack/react-query";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";

import { ReadError } from "../../../components/QueryView";
import { useDiaryMutation } from "../../../hooks/useDiaryMutation";
import { useDiaryQuery } from "../../../hooks/useDiaryQuery";
import { useServices } from "../../../hooks/useServices";
import { useI18n } from "../../../i18n";
import { runImport } from "../plan/importPlan";
import { createImportPreview, getInitialOptions } from "../preview/importPreview";
import { PreviewStep } from "../preview/PreviewStep";
import { useProgress } from "../progress/useProgress";
import type { ImportSource } from "../source/importSource";
import { DoneStep } from "./DoneStep";
import { ImportFrame } from "./ImportFrame";
import { ProgressStep } from "./ProgressStep";
import type { OpenedFile } from "./useImportFile";

interface OpenedFileStepsProps {
  file: OpenedFile;
  onPick: () => void;
}

/** Previews an opened file, and imports it on confirmation. */
export function OpenedFileSteps({ file, onPick }: OpenedFileStepsProps): ReactElement {
  const { t, timeZone } = useI18n();
  const { clock, crypto } = useServices();
  const [options, setOptions] = useState(() => getInitialOptions(file.content));
  const [previewFraction, onPreviewProgress] = useProgress();
  const [importFraction, onImportProgress] = useProgress();
  const createUuid = (): string => crypto.createUuid();

  const mutation = useDiaryMutation((database, source: ImportSource) =>
    runImport(database, source, clock.getNow(), createUuid, onImportProgress),
  );
  // Leaving would hide a failure from the user.
  usePreventRemove(mutation.isPending, () => undefined);

  const query = useDiaryQuery(
    ["importPreview", file.id, options],
    (database) => {
      const environment = { now: clock.getNow(), timeZone, createUuid };
      return createImportPreview(database, file.content, options, environment, onPreviewProgress);
    },
    {
      enabled: mutation.isIdle || mutation.isError,
      gcTime: 0,
      placeholderData: keepPreviousData,
      structuralSharing: false,
    },
  );

  if (mutation.isSuccess) return <DoneStep recordCount={mutation.data.additions.records.length} />;
  if (mutation.isPending) {
    return <ProgressStep label={t("backup.import.writing")} completedFraction={importFraction} />;
  }
  if (query.isError) {
    return (
      <ImportFrame>
        <ReadError onRetry={() => void query.refetch()} />
      </ImportFrame>
    );
  }
  if (!query.data)
    return (
      <ProgressStep label={t("backup.import.comparing")} completedFraction={previewFraction} />
    );
  return (
    <PreviewStep
      fileName={file.name}
      preview={query.data}
      isOutdated={query.isFetching}
      options={options}
      importError={mutation.error}
      onChangeOptions={setOptions}
      onImport={mutation.mutate}
      onPick={onPick}
    />
  );
}
