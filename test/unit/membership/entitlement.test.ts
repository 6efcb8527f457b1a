import { getCachedEntitlement } from "../../../src/db/repositories/entitlement";
import { type Entitlement, hasMembershipAccess } from "../../../src/domain/membership";
import { createEntitlementStore } from "../../../src/stores/entitlementStore";
import { openTestDatabase } from "../../support/testDatabase";

const MONTHLY: Entitlement = {
  active: true,
  productId: "linen.membership.monthly",
  expiresAt: "2027-01-03T00:00:00.000Z",
  checkedAt: "2027-01-01T00:00:00.000Z",
};
const INACTIVE: Entitlement = { ...MONTHLY, active: false, productId: null, expiresAt: null };

describe("hasMembershipAccess", () => {
  test.each([
    ["grants 7 days after the check, although expired", "2027-01-03", "2027-01-08T00:00:00Z", true],
    ["denies after 7 days when expired", "2027-01-03", "2027-01-08T00:00:01Z", false],
    ["grants after 7 days until the expiry", "2027-02-01", "2027-01-31T23:59:59Z", true],
    ["denies at the expiry after 7 days", "2027-02-01", "2027-02-01T00:00:00Z", false],
    ["grants a purchase without an expiry for good", null, "2047-01-01T00:00:00Z", true],
  ])("%s", (_title, expiresAt, now, expected) => {
    expect(hasMembershipAccess({ ...MONTHLY, expiresAt }, new Date(now))).toBe(expected);
  });

  test("denies an inactive entitlement that has not expired", () => {
    const refunded = { ...MONTHLY, active: false };
    expect(hasMembershipAccess(refunded, new Date("2027-01-02"))).toBe(false);
  });

  test("denies before the first check", () => {
    expect(hasMembershipAccess(null, new Date("2027-01-02"))).toBe(false);
  });
});

describe("entitlement store", () => {
  async function createStore(cachedEntitlement: Entitlement | null) {
    const database = await openTestDatabase();
    const clock = { getNow: () => new Date("2027-01-02"), getUptimeMs: () => 0 };
    return { database, store: createEntitlementStore(database, clock, cachedEntitlement) };
  }

  /** Returns a billing service whose check waits for `resolveCheck`. */
  function createDeferredBilling() {
    const resolvers: ((entitlement: Entitlement) => void)[] = [];
    return {
      getEntitlement: () => new Promise<Entitlement>((resolve) => resolvers.push(resolve)),
      resolveCheck: (index: number, entitlement: Entitlement) => resolvers[index]?.(entitlement),
    };
  }

  test("caches the previous product when the store names none", async () => {
    const { database, store } = await createStore(MONTHLY);
    await store.getState().checkEntitlement({ getEntitlement: async () => INACTIVE });
    expect(await getCachedEntitlement(database)).toMatchObject({
      active: false,
      productId: "linen.membership.monthly",
    });
  });

  test("ignores a check that started before a purchase", async () => {
    const { database, store } = await createStore(null);
    const billing = createDeferredBilling();
    const check = store.getState().checkEntitlement(billing);
    await store.getState().applyEntitlement(MONTHLY);
    billing.resolveCheck(0, INACTIVE);
    await check;
    expect(store.getState().isMember).toBe(true);
    expect(await getCachedEntitlement(database)).toEqual(MONTHLY);
  });

  test.each([
    ["in order", [0, 1]],
    ["in reverse order", [1, 0]],
  ])("keeps the later of two checks that resolve %s", async (_title, indices) => {
    const { store } = await createStore(null);
    const billing = createDeferredBilling();
    const { checkEntitlement } = store.getState();
    const checks = [checkEntitlement(billing), checkEntitlement(billing)];
    for (const index of indices) {
      billing.resolveCheck(index, index === 0 ? INACTIVE : MONTHLY);
      await checks[index];
    }
    expect(store.getState().isMember).toBe(true);
  });

  test("grants a purchase that cannot be cached", async () => {
    const { database, store } = await createStore(null);
    await database.close();
    await store.getState().applyEntitlement(MONTHLY);
    expect(store.getState().isMember).toBe(true);
  });
});
