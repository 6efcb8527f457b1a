import type { SqlConnection, SqlValue } from "../services/databaseStorage";

export interface SqlReader {
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends SqlReader {
  execute(script: string): Promise<void>;
  /** Resolves with the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
}

export interface Database extends SqlReader {
  /**
   * Commits if `work` resolves, and otherwise rolls back and rejects with its error. `work` must
   * query through `transaction` only: a call on the database would wait for `work` forever.
   */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Waits for queued work, then closes. Later calls reject. */
  close(): Promise<void>;
}

/** Serializes all access, because one connection cannot interleave transactions. */
export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();
  let closePromise: Promise<void> | null = null;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (closePromise) return Promise.reject(new Error("The database is closed."));
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const transaction: Transaction = {
    execute: (script) => connection.execute(script),
    run: (sql, parameters = []) => connection.run(sql, parameters),
    getAll: (sql, parameters = []) => connection.getAll(sql, parameters),
    async getFirst<Row>(sql: string, parameters: SqlValue[] = []) {
      const [firstRow] = await connection.getAll<Row>(sql, parameters);
      return firstRow ?? null;
    },
  };

  return {
    getAll: (sql, parameters) => enqueueTask(() => transaction.getAll(sql, parameters)),
    getFirst: (sql, parameters) => enqueueTask(() => transaction.getFirst(sql, parameters)),
    runTransaction: (work) =>
      enqueueTask(async () => {
        await connection.execute("BEGIN IMMEDIATE");
        try {
          const result = await work(transaction);
          await connection.execute("COMMIT");
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back, so ROLLBACK fails and would hide `error`.
          await connection.execute("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
    close() {
      closePromise ??= enqueueTask(() => connection.close());
      return closePromise;
    },
  };
}

/** Matches SQLITE_FULL and the messages that the iOS and Android file APIs give for a full disk. */
export function isDiskFullError(error: unknown): boolean {
  return /disk is full|no space left|enough space/i.test(String(error));
}
