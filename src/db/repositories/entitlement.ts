import type { Entitlement } from "../../domain/membership";
import type { Database, SqlReader } from "../database";

type EntitlementRow = Omit<Entitlement, "active"> & { active: number };

export async function getCachedEntitlement(reader: SqlReader): Promise<Entitlement | null> {
  const row = await reader.getFirst<EntitlementRow>(
    `SELECT active, product_id AS productId, expires_at AS expiresAt, checked_at AS checkedAt
     FROM entitlement`,
  );
  return row && { ...row, active: row.active === 1 };
}

export async function cacheEntitlement(
  database: Database,
  entitlement: Entitlement,
): Promise<void> {
  const { active, productId, expiresAt, checkedAt } = entitlement;
  await database.runTransaction((transaction) =>
    transaction.run(
      `INSERT INTO entitlement (id, active, product_id, expires_at, checked_at)
       VALUES (1, ?1, ?2, ?3, ?4)
       ON CONFLICT (id) DO UPDATE SET active = ?1, product_id = ?2, expires_at = ?3, checked_at = ?4`,
      [Number(active), productId, expiresAt, checkedAt],
    ),
  );
}
