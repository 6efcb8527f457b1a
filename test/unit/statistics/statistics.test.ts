import fc from "fast-check";

import type { SqlReader } from "../../../src/db/database";
import { writeRecords } from "../../../src/db/repositories/records";
import { getStatistics } from "../../../src/db/repositories/statistics";
import type { Weekday } from "../../../src/domain/dates";
import { LIST_KINDS } from "../../../src/domain/listItem";
import { getAllTimePeriod, getPeriod, PERIOD_KINDS } from "../../../src/domain/period";
import { PROTECTION_METHODS, RATINGS } from "../../../src/domain/record";
import { buildItem, buildRecord } from "../../support/builders";
import { openTestDatabase } from "../../support/testDatabase";
import { setTimeZone } from "../../support/timeZone";
import { computeReferenceStatistics, createLocalFormatter } from "./referenceStatistics";

const JANUARY = getPeriod("month", "2027-01-23", 1);

describe("every figure equals the reference computation", () => {
  const QUARTER_HOUR_MS = 900_000;
  /** Records cluster around these instants: changes of the UTC offset, and turns of the year. */
  const CENTERS_BY_ZONE = {
    // DST starts and ends at midnight.
    "America/Sao_Paulo": ["2017-10-15T03:00Z", "2018-02-18T02:00Z", "2018-01-01T02:00Z"],
    "America/Havana": ["2026-03-08T05:00Z", "2026-11-01T05:00Z", "2027-01-01T05:00Z"],
    // DST starts at midnight on 1 October, the first instant of a month.
    "America/Asuncion": ["2023-10-01T04:00Z", "2024-03-24T03:00Z", "2024-01-01T03:00Z"],
    // A half-hour offset, with DST at midnight.
    "Asia/Tehran": ["2021-03-21T20:30Z", "2021-09-21T19:30Z", "2021-12-31T20:30Z"],
    "America/St_Johns": ["2026-03-08T05:30Z", "2026-11-01T04:30Z", "2026-01-01T03:30Z"],
    // DST shifts the clock by half an hour.
    "Australia/Lord_Howe": ["2026-04-04T15:00Z", "2026-10-03T15:30Z", "2026-12-31T13:00Z"],
    "Asia/Kathmandu": ["2024-02-29T18:15Z", "2025-12-31T18:15Z"],
    "Europe/Berlin": ["2025-03-30T01:00Z", "2025-10-26T01:00Z", "1969-12-31T23:00Z"],
  };
  const items = LIST_KINDS.flatMap((kind) =>
    ["A", "B", "C"].map((name) =>
      buildItem(kind, name, { id: `${kind}-${name}`, archived: name === "C" }),
    ),
  );
  const placeIds = items.filter(({ kind }) => kind === "place").map(({ id }) => id);
  const tagIds = items.filter(({ kind }) => kind !== "place").map(({ id }) => id);

  function createInstants(centers: string[]): fc.Arbitrary<string> {
    const quarterHours = [12, 800, 40_000].map((max) => fc.integer({ min: -max, max }));
    return fc
      .tuple(fc.constantFrom(...centers), fc.oneof(...quarterHours), fc.constantFrom(0, -1))
      .map(([center, quarterHourCount, offsetMs]) =>
        new Date(Date.parse(center) + quarterHourCount * QUARTER_HOUR_MS + offsetMs).toISOString(),
      );
  }

  test.each(Object.entries(CENTERS_BY_ZONE))("in %s", async (timeZone, centers) => {
    setTimeZone(timeZone);
    const database = await openTestDatabase({ items });
    const formatLocal = createLocalFormatter(timeZone);
    const getLocalDay = (instant: string | Date) => formatLocal(instant).slice(0, 10);
    const instants = createInstants(centers);
    const recordFields = fc.record({
      startAt: instants,
      durationMin: fc.integer({ min: 1, max: 1440 }),
      rating: fc.constantFrom(null, ...RATINGS),
      protection: fc.constantFrom(...PROTECTION_METHODS),
      locationId: fc.constantFrom(null, ...placeIds),
      itemIds: fc.subarray(tagIds, { maxLength: 5 }),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(recordFields, { maxLength: 80, size: "max" }),
        instants.map(getLocalDay),
        fc.constantFrom<Weekday>(6, 0, 1),
        async (fieldsOfRecords, day, firstWeekday) => {
          const records = fieldsOfRecords.map((fields) => buildRecord(fields));
          await database.runTransaction(async (transaction) => {
            await transaction.run("DELETE FROM record");
            await writeRecords(transaction, records);
          });
          const [firstDay = day] = [
            day,
            ...records.map(({ startAt }) => getLocalDay(startAt)),
          ].sort();

          for (const kind of PERIOD_KINDS) {
            const {
              period: _period,
              buckets,
              ...figures
            } = await getStatistics(
              database,
              kind === "all" ? getAllTimePeriod(firstDay, day) : getPeriod(kind, day, firstWeekday),
            );
            expect({
              ...figures,
              buckets: buckets.map(({ start, ...bucket }) => ({
                ...bucket,
                firstDay: getLocalDay(start),
              })),
            }).toEqual(
              computeReferenceStatistics({ items, records }, { kind, day, timeZone, firstWeekday }),
            );
          }
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });
});

test("the average rating leaves unrated records out", async () => {
  const records = ([5, 4, null] as const).map((rating) => buildRecord({ rating }));
  const statistics = await getStatistics(await openTestDatabase({ records }), JANUARY);
  expect(statistics.averageRating).toBe(4.5);
});

test("two records with one start and one partner are both counted as having a partner", async () => {
  const partner = buildItem("partner", "Alex");
  const records = [[partner.id], [partner.id], []].map((itemIds) => buildRecord({ itemIds }));
  const database = await openTestDatabase({ items: [partner], records });
  expect((await getStatistics(database, JANUARY)).noPartnerCount).toBe(1);
});

test("all time includes a record of a later year than today's", async () => {
  const database = await openTestDatabase({
    records: [buildRecord(), buildRecord({ startAt: "2028-01-01T00:02" })],
  });
  const statistics = await getStatistics(database, getAllTimePeriod("2027-01-22", "2027-12-31"));
  expect(statistics.buckets.map(({ recordCount }) => recordCount)).toEqual([1, 1]);
});

test("every statement reads records and tags through a covering index range", async () => {
  const database = await openTestDatabase();
  const planSteps: string[] = [];
  const reader: SqlReader = {
    async getAll(sql, parameters) {
      const plan = await database.getAll<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      planSteps.push(...plan.map(({ detail }) => detail));
      return database.getAll(sql, parameters);
    },
    getFirst: async <Row>(...query: Parameters<SqlReader["getAll"]>) =>
      (await reader.getAll<Row>(...query))[0] ?? null,
  };
  await getStatistics(reader, getPeriod("year", "2027-01-23", 1));

  const tableSteps = planSteps.filter((step) => /^(SCAN|SEARCH) record/.test(step));
  expect(tableSteps).toEqual(
    Array(6).fill(expect.stringMatching(/COVERING INDEX .*start_at>\? AND start_at<\?/)),
  );
});
