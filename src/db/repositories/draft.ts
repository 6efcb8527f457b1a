import type { RecordDraft } from "../../domain/recordDraft";
import type { Database, SqlReader } from "../database";

export async function getDraft(reader: SqlReader): Promise<RecordDraft | null> {
  const row = await reader.getFirst<{ content: string }>("SELECT content FROM draft");
  return row && (JSON.parse(row.content) as RecordDraft);
}

export async function saveDraft(database: Database, draft: RecordDraft): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.run(
      "INSERT INTO draft (id, content) VALUES (1, ?1) ON CONFLICT (id) DO UPDATE SET content = ?1",
      [JSON.stringify(draft)],
    ),
  );
}

export async function deleteDraft(database: Database): Promise<void> {
  await database.runTransaction((transaction) => transaction.run("DELETE FROM draft WHERE id = 1"));
}
