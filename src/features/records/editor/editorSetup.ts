import type { SqlReader } from "../../../db/database";
import { getCustomFields } from "../../../db/repositories/customFields";
import { getDraft } from "../../../db/repositories/draft";
import { getListItemsByIds } from "../../../db/repositories/listItems";
import { getLatestRecords, getRecord } from "../../../db/repositories/records";
import { getTimerStart } from "../../../db/repositories/timer";
import { isDayKey } from "../../../domain/dates";
import { type DiaryRecord, getAllItemIds } from "../../../domain/record";
import {
  applyTimer,
  createEditDraft,
  createNewDraft,
  getDraftPrefill,
  PREFILL_RECORD_COUNT,
  type RecordDraft,
  setDraftDay,
} from "../../../domain/recordDraft";
import type { Services } from "../../../services";

export type EditorParameters = { id?: string; day?: string; source?: string };

export interface EditorSetup {
  initialDraft: RecordDraft;
  /** `null` for a new record. */
  storedRecord: DiaryRecord | null;
  isRestored: boolean;
}

async function createDraftForParameters(
  reader: SqlReader,
  { clock, crypto }: Services,
  { day, source }: EditorParameters,
): Promise<RecordDraft> {
  const latestRecords = await getLatestRecords(reader, PREFILL_RECORD_COUNT);
  const items = await getListItemsByIds(reader, latestRecords.flatMap(getAllItemIds));
  const now = clock.getNow();
  const draft = createNewDraft(crypto.createUuid(), getDraftPrefill(latestRecords, items), now);

  const timerStart = source === "timer" ? await getTimerStart(reader) : null;
  if (timerStart) return applyTimer(draft, new Date(timerStart), now);
  return day && isDayKey(day) ? setDraftDay(draft, day) : draft;
}

/**
 * Decides what the editor opens with. An unsaved draft is resumed unless `parameters.id` names
 * another record. Resolves with `null` when `parameters.id` names no record.
 */
export async function loadEditorSetup(
  reader: SqlReader,
  services: Services,
  parameters: EditorParameters,
): Promise<EditorSetup | null> {
  const unsavedDraft = await getDraft(reader);
  if (unsavedDraft && (parameters.id === undefined || parameters.id === unsavedDraft.recordId)) {
    const storedRecord = await getRecord(reader, unsavedDraft.recordId);
    // "Now" referred to the time of typing.
    return { initialDraft: { ...unsavedDraft, startPreset: null }, storedRecord, isRestored: true };
  }
  if (parameters.id === undefined) {
    const initialDraft = await createDraftForParameters(reader, services, parameters);
    return { initialDraft, storedRecord: null, isRestored: false };
  }
  const storedRecord = await getRecord(reader, parameters.id);
  if (!storedRecord) return null;
  const { decimalSeparator } = services.localization.getDeviceLocale();
  const initialDraft = createEditDraft(
    storedRecord,
    await getCustomFields(reader),
    decimalSeparator,
  );
  return { initialDraft, storedRecord, isRestored: false };
}
