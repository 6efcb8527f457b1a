import type { Database, SqlReader } from "../database";

/** Returns when the running timer started, or `null` when none runs. */
export async function getTimerStart(reader: SqlReader): Promise<string | null> {
  const row = await reader.getFirst<{ startedAt: string }>(
    "SELECT started_at AS startedAt FROM timer",
  );
  return row?.startedAt ?? null;
}

/** Starts the timer. A timer that already runs keeps its start. */
export async function startTimer(database: Database, now: Date): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.run("INSERT INTO timer (id, started_at) VALUES (1, ?) ON CONFLICT DO NOTHING", [
      now.toISOString(),
    ]),
  );
}

export async function discardTimer(database: Database): Promise<void> {
  await database.runTransaction((transaction) => transaction.run("DELETE FROM timer"));
}
