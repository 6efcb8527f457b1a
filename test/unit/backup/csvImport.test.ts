import type { Diary } from "../../../src/domain/diary";
import {
  assignTarget,
  type MappedColumn,
  suggestMapping,
} from "../../../src/features/backup/csv/columnMapping";
import type { CsvAnswers } from "../../../src/features/backup/csv/csvQuestions";
import { parseCsvTable } from "../../../src/features/backup/csv/csvTable";
import type { ImportPreview } from "../../../src/features/backup/preview/importPreview";
import { buildItem, buildRecord } from "../../support/builders";
import { openTestDatabase } from "../../support/testDatabase";
import { ignoreProgress, importFile, previewFile, readFixture } from "../../support/transfer";

const CANONICAL_TEXT = readFixture("import/canonical.csv").toString();

const EXPECTED_RECORDS = [
  ["2025-03-04T20:30:00.000Z", 30, "Zoë", "Bedroom", "condom", 4, "Slow evening, no plans"],
  ["2025-03-14T23:19:00.000Z", 45, "Zoë+Sam", "Hotel", "none", 5, 'She said "stay"\nso I did'],
  ["2025-07-20T12:00:00.000Z", 90, "", undefined, "pill", null, ""],
];

function describeRecords({ items, records }: Diary): unknown[][] {
  const getName = (id: string | null) => items.find((item) => item.id === id)?.name;
  return [...records]
    .sort((first, second) => first.startAt.localeCompare(second.startAt))
    .map((record) => [
      record.startAt,
      record.durationMin,
      record.itemIds.map(getName).join("+"),
      getName(record.locationId),
      record.protection,
      record.rating,
      record.notes,
    ]);
}

async function previewCsv(input: string | Buffer, answers?: CsvAnswers): Promise<ImportPreview> {
  return previewFile(await openTestDatabase(), input, answers);
}

describe.each([
  "canonical.csv",
  "excel-semicolon-bom.csv",
  "title-row-12-hour.csv",
  "typed-durations.csv",
])("%s", (fileName) => {
  const text = readFixture(`import/${fileName}`).toString();
  const lineFeedText = text.replace("\ufeff", "").replaceAll("\r\n", "\n");

  test.each([
    ["as it is", text],
    ["with CRLF and a byte order mark", `\ufeff${lineFeedText.replaceAll("\n", "\r\n")}`],
    ["with CR", lineFeedText.replaceAll("\n", "\r")],
    ["with mixed line ends", lineFeedText.replace("\n", "\r\n")],
    ["without the last line end", text.trimEnd()],
    ["with decomposed accents", text.normalize("NFD")],
    ["below a title and a dated note", `My diary\nSaved,2025-08-01\n\n${lineFeedText}`],
    ["below a separator hint", `sep=,\n${lineFeedText}`],
    ["with empty rows at the end", `${lineFeedText}\n \n\n`],
  ])("gives the three records %s", async (_description, input) => {
    const { plan, source, questions } = await previewCsv(input);
    expect(describeRecords(plan.additions)).toEqual(EXPECTED_RECORDS);
    expect([...questions, ...source.unreadableRows]).toEqual([]);
  });
});

describe("questions", () => {
  test("asks whether the day or the month comes first", async () => {
    const { openQuestions } = await previewCsv(readFixture("import/ambiguous-dates.csv"));
    expect(openQuestions[0]).toEqual({
      name: "dateOrder",
      example: "04/03/2025",
      readings: [
        { format: "dayFirst", value: "2025-03-04" },
        { format: "monthFirst", value: "2025-04-03" },
      ],
    });
  });

  test.each([
    ["dayFirst", ["2025-03-04T20:30:00.000Z", "2025-03-05T21:00:00.000Z"]],
    ["monthFirst", ["2025-04-03T19:30:00.000Z", "2025-05-03T20:00:00.000Z"]],
  ] as const)("reads the dates as %s", async (dateOrder, expectedStarts) => {
    const { source } = await previewCsv(readFixture("import/ambiguous-dates.csv"), { dateOrder });
    expect(source.records.map(({ startAt }) => startAt)).toEqual(expectedStarts);
  });

  test.each([
    ["the file mixes both orders", "Date\n13/01/2025\n01/14/2025\n02/03/2025", "dateOrder"],
    ["a two-digit year could come first", "Date\n25/03/14", "dateOrder"],
    ["1:30 could be hours or minutes", "Date,Duration\n2025-03-04,1:30", "durationFormat"],
    ["there is no time", "Date,Duration\n2025-03-04,30", "time"],
    ["there is no protection", "Date,Duration\n2025-03-04 21:30,30", "protection"],
  ])("asks when %s", async (_description, csv, expectedName) => {
    expect((await previewCsv(csv)).openQuestions[0]?.name).toBe(expectedName);
  });

  test("asks which duration to use", async () => {
    const { openQuestions } = await previewCsv(readFixture("import/no-duration.csv"));
    expect(openQuestions).toEqual([{ name: "durationMin", rowCount: 2 }]);
  });

  test("uses an answer only where the value is missing", async () => {
    const csv = "Date,Time,Duration,Protection\n2025-03-04,,,\n2025-03-05,08:00,15,pill\n";
    const answers = { time: "22:00:00", durationMin: 20, protection: "iud" } as const;
    expect((await previewCsv(csv, answers)).source.records).toMatchObject([
      { startAt: "2025-03-04T21:00:00.000Z", durationMin: 20, protection: "iud" },
      { startAt: "2025-03-05T07:00:00.000Z", durationMin: 15, protection: "pill" },
    ]);
  });

  test("keeps a question whose answer makes its only row invalid", async () => {
    const csv = "Date,Duration,Protection\n2027-01-23,30,none\n";
    expect(await previewCsv(csv, { time: "23:59:00" })).toMatchObject({
      source: { unreadableRows: [{ reason: "future" }] },
      questions: [{ name: "time", rowCount: 1 }],
    });
  });

  test("takes 45:00 as proof that a column is in minutes and seconds", async () => {
    const { source } = await previewCsv("Date,Duration\n2025-03-04,20:00\n2025-03-05,45:00\n");
    expect(source.records.map(({ durationMin }) => durationMin)).toEqual([20, 45]);
  });
});

describe("unreadable rows", () => {
  test("are listed with their field and reason, and the others are offered", async () => {
    const { plan, source } = await previewCsv(readFixture("import/invalid-rows.csv"));
    expect(describeRecords(plan.additions)).toEqual(EXPECTED_RECORDS);
    expect(source.unreadableRows).toEqual([
      { rowNumber: 3, reason: "date", location: { field: "Date", text: "2025-02-30" } },
      { rowNumber: 5, reason: "durationMin", location: { field: "Duration", text: "0" } },
      { rowNumber: 7, reason: "rating", location: { field: "Rating", text: "9" } },
    ]);
  });

  test.each([
    ["future", "Date,Time\n2027-01-24,12:00\n"],
    ["tooEarly", "Date,Time\n1899-01-24,12:00\n"],
    ["time", "Date,Time\n2025-03-04,late\n"],
    ["time", "Date,Time\n2025-03-04,9 to 10pm\n"],
    ["missingMeridiem", "Date,Start,End\n2025-03-04,9:30 pm,10:00\n"],
    ["missingMeridiem", "Date,Start,End\n2025-03-04,9:30,10:15 pm\n"],
    ["missingMeridiem", "Date,Start,End\n2025-03-04,12:45,1:15\n"],
    ["protection", "Date,Protection\n2025-03-04,maybe\n"],
    ["nameTooLong", `Date,Partner\n2025-03-04,${"a".repeat(41)}\n`],
    ["notesTooLong", `Date,Notes\n2025-03-04,${"a".repeat(2001)}\n`],
    ["notNumber", 'Date,Sleep [number]\n2025-03-04,"1,200"\n'],
    ["extraCells", "Date,Notes\n2025-03-04,slow, no plans\n"],
    ["incomplete", "Date,Duration,Notes\n2025-03-04,3"],
  ])("include one with the reason %s", async (reason, csv) => {
    expect((await previewCsv(csv)).source.unreadableRows).toMatchObject([{ rowNumber: 2, reason }]);
  });

  test("create no list item", async () => {
    const { plan } = await previewCsv("Date,Partner,Duration\n2025-03-04,Sam,0\n");
    expect(plan.additions.items).toEqual([]);
  });
});

test.each([
  ["Windows-1252", readFixture("import/windows-1252.csv"), { reason: "notUtf8" }],
  ["UTF-16", Buffer.from(`\ufeff${CANONICAL_TEXT}`, "utf16le"), { reason: "notUtf8" }],
  ["only a header", "Date,Time\n", { reason: "empty" }],
  ["an unclosed quote", CANONICAL_TEXT.split("so I")[0], { reason: "unclosedQuote", rowNumber: 3 }],
  ["201 columns", `Date${",x".repeat(200)}\n2025-03-04\n`, { reason: "tooManyColumns" }],
])("refuses a file with %s", async (_description, input = "", expectedError) => {
  await expect(previewCsv(input)).rejects.toMatchObject(expectedError);
});

describe("columns", () => {
  async function getMapping(csv: string): Promise<MappedColumn[]> {
    const storedField = { id: "field-1", label: "Mood", type: "text", sortOrder: 0 } as const;
    return suggestMapping((await parseCsvTable(csv, ignoreProgress)).columns, [storedField]);
  }

  test.each([
    ["Datum\tUhrzeit\tDauer (Min.)\n4.3.2025\t21:30\t30", ["date", "time", "durationMin"]],
    ["Day,Date,Start,End\nTue,2025-03-04,21:30,22:00", ["ignored", "date", "time", "end"]],
    ["Date|Partner 1|Partner 2\n2025-03-04|A|B", ["date", "partner", "partner"]],
    ["Date,Notes,Remarks\n2025-03-04,a,b", ["date", "notes", "ignored"]],
    ["Date,MOOD,Weather\n2025-03-04,a,b", ["date", "custom", "ignored"]],
    ["Date,Rating (1-10)\n2025-03-04,4", ["date", "ignored"]],
    ["Kiedy;Kto\n2025-03-04;Sam", ["date", "ignored"]],
    ["Sam;2025-03-04\nJo;2025-03-05", ["ignored", "date"]],
  ])("of %j are mapped to %j", async (csv, expectedTargets) => {
    expect((await getMapping(csv)).map(({ target }) => target)).toEqual(expectedTargets);
  });

  test("give up a single-valued target that the user assigns to another", async () => {
    const mapping = assignTarget(await getMapping("Date,Stars,Grade\n2025-03-04,1,2"), 2, "rating");
    expect(mapping.map(({ target }) => target)).toEqual(["date", "ignored", "rating"]);
  });

  test("without a header keep their first row", async () => {
    const { rows } = await parseCsvTable("2025-03-04,Sam\n2025-03-05,Jo\n", ignoreProgress);
    expect(rows).toHaveLength(2);
  });

  test.each([
    ['Date, Notes, Rating\n2025-03-04, "a, b", 4\n', { notes: "a, b", rating: 4 }],
    ["Date,Start,End\n2025-03-04,23:40,0:25\n", { durationMin: 45 }],
    ["Date,Start,End\n2025-03-04,09:30,22:15\n", { durationMin: 765 }],
    ["Date,Start,End\n2025-03-04,9:30 am,10:15 pm\n", { durationMin: 765 }],
    ["Date,Start,End\n2025-03-04,9:30,21:30\n", { durationMin: 720 }],
    ["Date,Min(s)\n2025-03-04,90\n", { durationMin: 90 }],
    ["Date,Duration (s)\n2025-03-04,120\n", { durationMin: 2 }],
    ["Date,Partner,Place\n2025-03-04,N/A,—\n", { itemIds: [], locationId: null }],
    ["Date,Partner\n2025-03-04,Na\n", { itemIds: [expect.any(String)] }],
    ["Date,Protection\n2025-03-04,Preservativo\n", { protection: "condom" }],
    ["Date,Duration (h)\n2025-03-04,2\n", { durationMin: 120 }],
    ["Date,Rating,Calories\n2025-03-04,-,n/a\n", { rating: null, calories: null }],
    ["Date,Calories\n2025-03-04,90 kcal\n", { calories: 90, healthSource: "manual" }],
    ["Date,Notes\n2025-03-04,'tis the season\n", { notes: "'tis the season" }],
    ["Date,Protection\n2025-03-04,Yes\n", { protection: "other" }],
  ])("of %j give %j", async (csv, expectedValues) => {
    expect((await previewCsv(csv)).source.records).toMatchObject([expectedValues]);
  });
});

describe("matching", () => {
  const HEADER = "start,duration_min,protection,partners,notes\n";
  const createRow = (notes: string, partner = "") =>
    `2025-03-04 21:30,30,none,${partner},${notes}\n`;
  const storedRecord = buildRecord({ startAt: "2025-03-04T21:30:00.750", notes: "stored" });

  test("importing a file twice adds nothing", async () => {
    const database = await openTestDatabase();
    await importFile(database, CANONICAL_TEXT);
    expect(await importFile(database, CANONICAL_TEXT)).toMatchObject({
      additions: { items: [], records: [] },
      presentCount: 3,
    });
  });

  test("adds the repeat that is not stored yet", async () => {
    const database = await openTestDatabase({ records: [storedRecord] });
    const plan = await importFile(database, HEADER + createRow("new") + createRow("stored"));
    expect(plan).toMatchObject({ additions: { records: [{ notes: "new" }] }, differingCount: 0 });
  });

  test("creates no item for a record that is already stored", async () => {
    const database = await openTestDatabase({ records: [storedRecord] });
    expect(await importFile(database, HEADER + createRow("stored", "Old name"))).toMatchObject({
      additions: { items: [], records: [] },
      differingCount: 1,
    });
  });

  test("uses an archived item with the same name", async () => {
    const item = buildItem("partner", "Émile", { archived: true });
    const database = await openTestDatabase({ items: [item] });
    const { additions } = await importFile(database, HEADER + createRow("", "ÉMILE"));
    expect(additions).toMatchObject({ items: [], records: [{ itemIds: [item.id] }] });
  });
});
