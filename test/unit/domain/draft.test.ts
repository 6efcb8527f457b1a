import { validateDraft } from "../../../src/domain/draftValidation";
import {
  applyStartPreset,
  applyTimer,
  createEditDraft,
  createNewDraft,
  getDraftPrefill,
  setDraftDuration,
} from "../../../src/domain/recordDraft";
import { buildItem, buildRecord } from "../../support/builders";

const now = new Date("2027-01-23T22:12:00Z");
const newDraft = createNewDraft(
  "record-id",
  { itemIds: [], locationId: null, protection: "none" },
  now,
);
const context = {
  storedRecord: null,
  fields: [],
  now,
  timeZone: "Europe/Berlin",
  decimalSeparator: ".",
};

function getErrors(changes: object) {
  const validation = validateDraft({ ...newDraft, ...changes }, context);
  return validation.isValid ? {} : validation.errors;
}

describe("validation", () => {
  test.each(["0", "1441", "1.5", "1,5", "-3", "abc", "", "1e2"])(
    "rejects the duration %j",
    (durationMin) => {
      expect(getErrors({ durationMin })).toEqual({ durationMin: "outOfRange" });
    },
  );

  test.each([
    ["1", 1],
    ["1440", 1440],
    [" 45 ", 45],
    ["４５", 45],
  ])("reads the duration %j as %i", (durationMin, expected) => {
    expect(validateDraft({ ...newDraft, durationMin }, context)).toMatchObject({
      record: { durationMin: expected },
    });
  });

  test.each([
    ["calories", "5001"],
    ["calories", "-1"],
    ["hrAvg", "29"],
    ["hrAvg", "241"],
    ["hrMax", "29"],
    ["hrMax", "241"],
  ])("rejects %s of %s", (field, text) => {
    expect(getErrors({ [field]: text })).toEqual({ [field]: "outOfRange" });
  });

  test("accepts the limits of calories and heart rate", () => {
    expect(getErrors({ calories: "0", hrAvg: "30", hrMax: "240" })).toEqual({});
  });

  test("rejects a maximum heart rate below the average", () => {
    expect(getErrors({ hrAvg: "118", hrMax: "117" })).toEqual({ hrMax: "belowAverage" });
  });

  test("accepts a start 5 minutes ahead", () => {
    expect(getErrors({ startAt: "2027-01-23T22:17:00.000Z" })).toEqual({});
  });

  test("rejects a start more than 5 minutes ahead", () => {
    expect(getErrors({ startAt: "2027-01-23T22:17:00.001Z" })).toEqual({ startAt: "future" });
  });

  test("rejects a start before 1900", () => {
    expect(getErrors({ startAt: "0027-01-23T22:00:00.000Z" })).toEqual({ startAt: "tooEarly" });
  });

  test("counts an emoji as one character of the notes", () => {
    expect(getErrors({ notes: `${"a".repeat(1999)}🌙` })).toEqual({});
  });

  test("rejects notes of 2,001 characters", () => {
    expect(getErrors({ notes: "a".repeat(2001) })).toEqual({ notes: "tooLong" });
  });

  test("keeps the recorded time zone while the start is unchanged", () => {
    const storedRecord = buildRecord({ timeZone: "Asia/Tokyo" });
    const validation = validateDraft(createEditDraft(storedRecord, [], "."), {
      ...context,
      storedRecord,
    });
    expect(validation).toMatchObject({ record: { timeZone: "Asia/Tokyo" } });
  });
});

describe("start presets", () => {
  test("Ended now follows a changed duration", () => {
    const draft = setDraftDuration(applyStartPreset(newDraft, "endedNow", now), "45", now);
    expect(draft.startAt).toBe("2027-01-23T21:27:00.000Z");
  });

  test("Last night is 22:00 on the previous day", () => {
    expect(applyStartPreset(newDraft, "lastNight", now).startAt).toBe("2027-01-22T21:00:00.000Z");
  });
});

test.each([
  [10, "1"],
  [1448, "24"],
  [86_400, "1440"],
  [86_460, ""],
])("a timer of %i seconds gives the duration %j", (seconds, expected) => {
  expect(applyTimer(newDraft, new Date(now.getTime() - seconds * 1000), now).durationMin).toBe(
    expected,
  );
});

describe("prefill", () => {
  const alex = buildItem("partner", "Alex");
  const bedroom = buildItem("place", "Bedroom");
  const pose = buildItem("pose", "Spooning");
  const items = [alex, bedroom, pose];
  const record = buildRecord({
    itemIds: [alex.id, pose.id],
    locationId: bedroom.id,
    protection: "pill",
  });

  test("takes the partners, place and protection on which three records agree", () => {
    expect(getDraftPrefill([record, record, record], items)).toEqual({
      itemIds: [alex.id],
      locationId: bedroom.id,
      protection: "pill",
    });
  });

  test("decides each field separately", () => {
    const prefill = getDraftPrefill([record, record, { ...record, protection: "condom" }], items);
    expect(prefill).toEqual({ itemIds: [alex.id], locationId: bedroom.id, protection: "none" });
  });

  test("takes nothing from two records", () => {
    expect(getDraftPrefill([record, record], items)).toEqual({
      itemIds: [],
      locationId: null,
      protection: "none",
    });
  });

  test("never takes an archived item", () => {
    const archivedItems = items.map((item) => ({ ...item, archived: true }));
    expect(getDraftPrefill([record, record, record], archivedItems)).toMatchObject({
      itemIds: [],
      locationId: null,
    });
  });
});
