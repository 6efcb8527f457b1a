import { useState } from "react";

import { deleteDraft } from "../../../db/repositories/draft";
import { deleteRecord, saveRecord } from "../../../db/repositories/records";
import type { CustomField } from "../../../domain/customField";
import { toDayKey } from "../../../domain/dates";
import {
  type DraftErrors,
  type DraftValidation,
  validateDraft,
} from "../../../domain/draftValidation";
import type { DiaryRecord } from "../../../domain/record";
import type { RecordDraft } from "../../../domain/recordDraft";
import { useDiaryMutation } from "../../../hooks/useDiaryMutation";
import { useSelectDay } from "../../../hooks/useSelectedDay";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { useI18n } from "../../../i18n";
import type { EditorSetup } from "./editorSetup";
import { useDraftPersistence } from "./useDraftPersistence";

export type UpdateDraft = (getNextDraft: (draft: RecordDraft) => RecordDraft) => void;

/** The props that every section of the form takes. */
export interface SectionProps {
  draft: RecordDraft;
  errors: DraftErrors;
  updateDraft: UpdateDraft;
}

export type FormOutcome = "saved" | "discarded" | "deleted";

interface RecordFormState extends SectionProps {
  isChanged: boolean;
  /** Set once the form's last write is done. */
  outcome: FormOutcome | null;
  saveError: Error | null;
  /** Starts saving, or returns the errors that prevent it. */
  submitForm: () => DraftErrors | null;
  discardDraft: () => Promise<void>;
  deleteStoredRecord: () => Promise<void>;
}

export function useRecordForm(setup: EditorSetup, fields: CustomField[]): RecordFormState {
  const { clock, haptics } = useServices();
  const { database } = useSession();
  const { timeZone, decimalSeparator } = useI18n();
  const selectDay = useSelectDay();
  const [draft, updateDraft] = useState(setup.initialDraft);
  const [validatedAt, setValidatedAt] = useState(() => clock.getNow());
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [outcome, setOutcome] = useState<FormOutcome | null>(null);

  // A timer's draft holds its end time, which nothing else stores.
  const isChanged =
    setup.isRestored ||
    draft.isFromTimer ||
    JSON.stringify(draft) !== JSON.stringify(setup.initialDraft);
  const { runFinalWrite } = useDraftPersistence(isChanged ? draft : null);
  const deleteMutation = useDiaryMutation(deleteRecord);
  const saveMutation = useDiaryMutation((_database, record: DiaryRecord) =>
    runFinalWrite(() => saveRecord(database, record, { stopsTimer: draft.isFromTimer })),
  );

  function validateAt(now: Date): DraftValidation {
    const { storedRecord } = setup;
    return validateDraft(draft, { storedRecord, fields, now, timeZone, decimalSeparator });
  }

  function submitForm(): DraftErrors | null {
    if (outcome !== null) return null;
    const now = clock.getNow();
    const validation = validateAt(now);
    setValidatedAt(now);
    setHasSubmitted(true);
    if (!validation.isValid) {
      haptics.playEffect("error");
      return validation.errors;
    }
    saveMutation.mutate(validation.record, {
      onSuccess() {
        haptics.playEffect("success");
        selectDay(toDayKey(new Date(draft.startAt)));
        setOutcome("saved");
      },
    });
    return null;
  }

  const validation = validateAt(validatedAt);
  const errors = validation.isValid ? {} : validation.errors;

  return {
    draft,
    // A half-typed number is not an error yet; a future start and overlong notes always are.
    errors: hasSubmitted ? errors : { startAt: errors.startAt, notes: errors.notes },
    updateDraft(getNextDraft) {
      updateDraft(getNextDraft);
      setValidatedAt(clock.getNow());
    },
    isChanged,
    outcome,
    saveError: saveMutation.error,
    submitForm,
    async discardDraft() {
      // A full disk must not keep the user in the editor; at worst the draft is offered again.
      await runFinalWrite(() => deleteDraft(database).catch(() => undefined));
      setOutcome("discarded");
    },
    async deleteStoredRecord() {
      await runFinalWrite(() => deleteMutation.mutateAsync(draft.recordId));
      setOutcome("deleted");
    },
  };
}
