import { act, screen } from "expo-router/testing-library";

import { MIGRATIONS } from "../../src/db/migrations";
import { openDatabase } from "../../src/db/openDatabase";
import { buildRecord } from "../support/builders";
import { launchApp, prepareServices, pressControl, renderApp } from "../support/renderApp";
import { setTimeZone } from "../support/timeZone";

const diary = { records: [buildRecord()] };
const DAY_WITH_RECORD = "Friday, January 22, 1 record";

test("a failed open offers Retry, which finds the diary intact", async () => {
  const services = await prepareServices({ diary });
  jest.spyOn(services.secretStorage, "get").mockRejectedValueOnce(new Error("Keychain locked"));
  await launchApp(services);
  expect(screen.getByText("Linen couldn’t open")).toBeOnTheScreen();

  await pressControl("Retry");
  expect(screen.getByRole("button", { name: DAY_WITH_RECORD })).toBeOnTheScreen();
});

test("a transient failure does not offer erasing", async () => {
  const services = await prepareServices({ diary });
  jest.spyOn(services.secretStorage, "get").mockRejectedValue(new Error("Keychain locked"));
  await launchApp(services);
  expect(screen.queryByRole("button", { name: "Erase and start over" })).toBeNull();
});

test("a full disk at launch is named", async () => {
  const services = await prepareServices({ diary });
  jest
    .spyOn(services.databaseStorage, "open")
    .mockRejectedValue(new Error("Error code 13: database or disk is full"));
  await launchApp(services);
  expect(screen.getByText(/This phone is out of storage/)).toBeOnTheScreen();
});

test("a database from a later release asks for an update", async () => {
  const services = await prepareServices({ diary });
  await (await openDatabase(services, [...MIGRATIONS, "CREATE TABLE later (id TEXT)"])).close();
  await launchApp(services);
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

test("an unreadable database is erased only after confirmation", async () => {
  const services = await prepareServices({ diary });
  await services.secretStorage.remove("databaseKey");
  await launchApp(services);
  await pressControl("Erase and start over");
  expect(await services.databaseStorage.getFileState()).toBe("present");

  await pressControl("Erase everything");
  expect(screen.getByRole("checkbox", { name: "I am 18 or older" })).toBeOnTheScreen();
});

test("reloads the app when it returns in another time zone", async () => {
  const { appLifecycle } = await renderApp();
  act(() => appLifecycle.setState("background"));
  setTimeZone("America/Los_Angeles");
  act(() => appLifecycle.setState("active"));
  expect(appLifecycle.getReloadCount()).toBe(1);
});

test("an unknown link leads back to the calendar", async () => {
  await renderApp({ url: "/missing", diary });
  await pressControl("Go to the calendar");
  expect(screen.getByRole("button", { name: DAY_WITH_RECORD })).toBeOnTheScreen();
});
