import fc from "fast-check";

import {
  deleteCustomField,
  getCountedCustomFields,
  saveCustomField,
} from "../../../src/db/repositories/customFields";
import { getRecord } from "../../../src/db/repositories/records";
import {
  type CustomField,
  formatCustomValue,
  parseCustomValue,
  toggleSign,
} from "../../../src/domain/customField";
import { buildRecord } from "../../support/builders";
import { openTestDatabase } from "../../support/testDatabase";

describe("parseCustomValue", () => {
  test.each([
    ["2.5", ".", "2.5"],
    ["2,5", ",", "2.5"],
    ["2.5", ",", "2.5"],
    ["-,5", ",", "-0.5"],
    ["−3", ".", "-3"],
    ["７．５", ".", "7.5"],
    ["7.", ".", "7"],
    ["0", ".", "0"],
  ])("stores the number %j with separator %j as %j", (text, separator, value) => {
    expect(parseCustomValue("number", text, separator)).toEqual({ status: "valid", value });
  });

  test.each([
    ["1,200", "."],
    ["1.200", ","],
    ["1e3", "."],
    ["-", "."],
    ["1234567890123456", "."],
  ])("rejects the number %j with separator %j", (text, separator) => {
    expect(parseCustomValue("number", text, separator)).toEqual({
      status: "invalid",
      error: "notNumber",
    });
  });

  test("treats blank text as unset", () => {
    expect(parseCustomValue("number", "  ", ".")).toEqual({ status: "unset" });
  });

  test("limits text to 200 code points", () => {
    expect(parseCustomValue("text", "🌙".repeat(200), ".").status).toBe("valid");
    expect(parseCustomValue("text", "🌙".repeat(201), ".").status).toBe("invalid");
  });

  test("returns any stored number unchanged after formatting it for editing", () => {
    const storedNumbers = fc
      .tuple(fc.integer(), fc.integer({ min: 0, max: 4 }))
      .map(([integer, digitCount]) => (integer / 10 ** digitCount).toFixed(digitCount));
    fc.assert(
      fc.property(storedNumbers, fc.constantFrom(".", ","), (value, separator) => {
        const text = formatCustomValue("number", value, separator);
        expect(parseCustomValue("number", text, separator)).toEqual({ status: "valid", value });
      }),
      { seed: 5 },
    );
  });
});

test.each([
  ["2,5", "-2,5"],
  ["-2,5", "2,5"],
  [" −4", "4"],
])("toggleSign converts %j to %j", (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});

describe("custom field repository", () => {
  const fields: CustomField[] = [
    { id: "sleep", label: "Sleep", type: "number", sortOrder: 0 },
    { id: "date", label: "Date night", type: "bool", sortOrder: 4 },
  ];
  const record = buildRecord({ customValues: { sleep: "0", date: "false" } });

  test("appends a new field after the last one", async () => {
    const database = await openTestDatabase({ fields, records: [record] });
    await saveCustomField(database, { id: "mood", label: "Mood", type: "text" });
    expect(await getCountedCustomFields(database)).toMatchObject([
      { label: "Sleep", recordCount: 1 },
      { label: "Date night", recordCount: 1 },
      { label: "Mood", recordCount: 0 },
    ]);
  });

  test("changes only the label of an existing field", async () => {
    const database = await openTestDatabase({ fields, records: [record] });
    await saveCustomField(database, { id: "sleep", label: "Rest", type: "text" });
    expect((await getCountedCustomFields(database))[0]).toEqual({
      id: "sleep",
      label: "Rest",
      type: "number",
      sortOrder: 0,
      recordCount: 1,
    });
  });

  test("deletes only the values of the deleted field", async () => {
    const database = await openTestDatabase({ fields, records: [record] });
    await deleteCustomField(database, "sleep");
    expect((await getRecord(database, record.id))?.customValues).toEqual({ date: "false" });
  });
});
