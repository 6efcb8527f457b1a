import { writeSync } from "node:fs";

import { openDatabase } from "../../src/db/openDatabase";
import { saveRecord } from "../../src/db/repositories/records";
import { buildSequencedRecord } from "./sequencedRecord";
import { createStorageServices } from "./storageServices";

/** Saves records until it is killed, and prints each sequence number once its save has resolved. */
async function saveUntilKilled(
  directory: string,
  key: string,
  firstSequence: number,
): Promise<void> {
  const services = createStorageServices(directory);
  await services.secretStorage.set("databaseKey", key);
  const database = await openDatabase(services);
  for (let sequence = firstSequence; ; sequence += 1) {
    await saveRecord(database, buildSequencedRecord(sequence));
    writeSync(process.stdout.fd, `${sequence}\n`);
  }
}

const [directory = "", key = "", firstSequence] = process.argv.slice(2);
void saveUntilKilled(directory, key, Number(firstSequence));
