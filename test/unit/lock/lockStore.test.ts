import { createFakeAppLifecycle } from "../../../dev/fakes/appLifecycle";
import { createFakeBiometrics } from "../../../dev/fakes/biometrics";
import { getSettings } from "../../../src/db/repositories/settings";
import { createLockStore, type LockStore } from "../../../src/stores/lockStore";
import { createSettingsStore } from "../../../src/stores/settingsStore";
import { createStorageServices } from "../../support/storageServices";
import { createTemporaryDirectory } from "../../support/temporaryDirectory";
import { openTestDatabase } from "../../support/testDatabase";

/** Returns an unlocked store whose lock is on, with passcode 1234 and delay 0. */
async function createUnlockedStore(): Promise<LockStore> {
  const database = await openTestDatabase();
  const services = {
    ...createStorageServices(createTemporaryDirectory()),
    appLifecycle: createFakeAppLifecycle(),
    biometrics: createFakeBiometrics("unavailable"),
    clock: { getNow: () => new Date(0), getUptimeMs: () => 0 },
  };
  const store = createLockStore(
    services,
    createSettingsStore(database, await getSettings(database)),
  );
  await store.actions.savePasscode("1234");
  return store;
}

test("stays unlocked while a suspended task sends the app to the background", async () => {
  const { actions, getState } = await createUnlockedStore();
  await actions.runWithSuspension(async () => actions.changeLifecycle("background"));
  actions.changeLifecycle("active");
  expect(getState().lock.phase).toBe("unlocked");
});

test("a task that rejects ends its suspension", async () => {
  const { actions, getState } = await createUnlockedStore();
  const failingTask = () => Promise.reject(new Error("Denied"));
  await expect(actions.runWithSuspension(failingTask)).rejects.toThrow("Denied");
  actions.changeLifecycle("background");
  expect(getState().lock.phase).toBe("locked");
});

test("one passcode completes only the first of two verifications", async () => {
  const { actions } = await createUnlockedStore();
  const results = [0, 1].map(() => actions.requestVerification({ allowsBiometrics: true }));
  await actions.submitPasscode("1234");
  expect(await Promise.all(results)).toEqual([true, false]);
});

test("refuses a verification while locked", async () => {
  const { actions } = await createUnlockedStore();
  actions.changeLifecycle("background");
  expect(await actions.requestVerification({ allowsBiometrics: true })).toBe(false);
});

test("checks only one of two concurrent attempts", async () => {
  const { actions } = await createUnlockedStore();
  const results = [actions.submitPasscode("0000"), actions.submitPasscode("1234")];
  expect(await Promise.all(results)).toEqual(["rejected", "ignored"]);
});

test("unlocks when the app locked while the lock was being turned off", async () => {
  const { actions, getState } = await createUnlockedStore();
  const disabling = actions.disableLock();
  actions.changeLifecycle("background");
  await disabling;
  expect(getState().lock.phase).toBe("unlocked");
});
