import fc from "fast-check";
import { spawn } from "node:child_process";
import { once } from "node:events";

import { writeDiary } from "../../../dev/sample/sampleDiary";
import { openDatabase } from "../../../src/db/openDatabase";
import { getLatestRecords } from "../../../src/db/repositories/records";
import { buildSequencedRecord, SEQUENCE_LISTS } from "../../support/sequencedRecord";
import { createStorageServices } from "../../support/storageServices";
import { createTemporaryDirectory } from "../../support/temporaryDirectory";

const KILL_COUNT = 200;
const TIMEOUT_MS = 900_000;

/** Kills a writer `delayMs` after its first save, and returns how many saves it confirmed. */
async function runAndKillWriter(writerArguments: string[], delayMs: number) {
  const writer = spawn(
    process.execPath,
    ["--require", "tsx/cjs", "test/support/writerProcess.ts", ...writerArguments],
    { stdio: ["ignore", "pipe", "inherit"] },
  );
  let output = "";
  writer.stdout.on("data", (chunk) => (output += chunk));
  writer.stdout.once("data", () => setTimeout(() => writer.kill("SIGKILL"), delayMs));
  const [, signal] = await once(writer, "close");
  expect(signal).toBe("SIGKILL");
  return output.split("\n").length - 1;
}

test(
  "keeps every confirmed save, and no partial record, through 200 kills",
  async () => {
    const directory = createTemporaryDirectory();
    const services = createStorageServices(directory);
    const emptyDatabase = await openDatabase(services);
    await writeDiary(emptyDatabase, SEQUENCE_LISTS);
    await emptyDatabase.close();
    const key = String(await services.secretStorage.get("databaseKey"));

    let storedCount = 0;
    for (const delayMs of fc.sample(fc.noBias(fc.integer({ min: 0, max: 30 })), {
      numRuns: KILL_COUNT,
      seed: 1,
    })) {
      const confirmedCount =
        storedCount + (await runAndKillWriter([directory, key, String(storedCount)], delayMs));
      const database = await openDatabase(services);
      storedCount = (await database.getAll("SELECT id FROM record")).length;
      await database.close();
      // One more is a save that committed just before the kill, without being confirmed.
      expect([confirmedCount, confirmedCount + 1]).toContain(storedCount);
    }

    const database = await openDatabase(services);
    const records = (await getLatestRecords(database, storedCount)).reverse();
    expect(records).toEqual(records.map((_record, sequence) => buildSequencedRecord(sequence)));
    expect(await database.getAll("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
    await database.close();
  },
  TIMEOUT_MS,
);
