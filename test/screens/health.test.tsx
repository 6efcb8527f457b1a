import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { type HealthMode, SLOW_READ_DELAY_MS } from "../../dev/fakes/health";
import { getLatestRecords } from "../../src/db/repositories/records";
import type { DiaryRecord } from "../../src/domain/record";
import { renderUnlockedApp } from "../support/lock";
import {
  buySelectedOffer,
  createUnsettledPromise,
  returnToForeground,
} from "../support/membership";
import {
  advanceTime,
  getAppDatabase,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";
import type { TestServices } from "../support/testServices";

function openEditor(health: HealthMode): Promise<TestServices> {
  return renderApp({ url: "/record/new", membership: "active", health });
}

function getBodyValues(): string[] {
  const labels = ["Calories", "Avg heart rate", "Max heart rate"];
  return labels.map((label) => screen.getByLabelText(label).props.value);
}

async function saveRecord(services: TestServices): Promise<DiaryRecord | undefined> {
  await pressControl("Save");
  const [record] = await getLatestRecords(getAppDatabase(services), 1);
  return record;
}

describe("Import from Health", () => {
  test("acceptance check 10: denied access shows the permission message and fills nothing", async () => {
    await openEditor("denied");
    await pressControl("Import from Health");
    expect(screen.getByText("Allow Health access in system settings")).toBeOnTheScreen();
    expect(getBodyValues()).toEqual(["", "", ""]);
  });

  test("links to the system settings after a denial", async () => {
    const { health } = await openEditor("denied");
    const openSettings = jest.spyOn(health, "openPermissionSettings");
    await pressControl("Import from Health");
    await pressControl("Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("reads from the start to the end of the record", async () => {
    const { health } = await openEditor("samples");
    const readSamples = jest.spyOn(health, "readSamples");
    await pressControl("Last night", "radio");
    await typeText("Duration", "45");
    await pressControl("Import from Health");
    expect(readSamples).toHaveBeenCalledWith(
      new Date("2027-01-22T21:00Z"),
      new Date("2027-01-22T21:45Z"),
    );
  });

  test("saves the imported values with Health as their source", async () => {
    const services = await openEditor("samples");
    await pressControl("Import from Health");
    expect(await saveRecord(services)).toMatchObject({
      calories: 142,
      hrAvg: 104,
      hrMax: 138,
      healthSource: "health",
    });
  });

  test("makes the source manual when an imported value is edited", async () => {
    const services = await openEditor("samples");
    await pressControl("Import from Health");
    await typeText("Calories", "150");
    expect(await saveRecord(services)).toMatchObject({ calories: 150, healthSource: "manual" });
  });

  test("leaves a kind without samples as it was", async () => {
    await openEditor("partial");
    await typeText("Avg heart rate", "88");
    await pressControl("Import from Health");
    expect(getBodyValues()).toEqual(["142", "88", ""]);
    expect(screen.getByText(/Health has no heart rate for this time/)).toBeOnTheScreen();
  });

  test("leaves out a value outside the record's limits and names it", async () => {
    await openEditor("outOfRange");
    await pressControl("Import from Health");
    expect(getBodyValues()).toEqual(["142", "133", ""]);
    expect(screen.getByText(/a max of 254 bpm\. A record takes 30 to 240/)).toBeOnTheScreen();
  });

  test.each([
    ["empty", "No health data for this time"],
    ["undisclosed", "No health data for this time Allow Health access in system settings"],
    ["unavailable", "Health isn’t available on this phone. You can still type the values."],
    ["failed", "Health couldn’t be read. Please try again."],
  ] as const)("explains the state %s and keeps the typed values", async (health, message) => {
    await openEditor(health);
    await typeText("Calories", "90");
    await pressControl("Import from Health");
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getBodyValues()).toEqual(["90", "", ""]);
  });

  test("is busy while reading", async () => {
    await openEditor("slow");
    await pressControl("Import from Health");
    expect(screen.getByRole("button", { name: "Import from Health" })).toBeBusy();
  });

  test("discards a result when the duration changed during the read", async () => {
    await openEditor("slow");
    await pressControl("Import from Health");
    await typeText("Duration", "45");
    await advanceTime(SLOW_READ_DELAY_MS);
    expect(screen.getByRole("button", { name: "Import from Health" })).not.toBeBusy();
    expect(getBodyValues()).toEqual(["", "", ""]);
  });

  test("keeps the app unlocked while the permission dialog is open", async () => {
    const settings = { lockAfterSeconds: 0 } as const;
    const services = await renderUnlockedApp({
      url: "/record/new",
      membership: "active",
      settings,
    });
    jest.spyOn(services.health, "requestRead").mockImplementation(createUnsettledPromise);
    await pressControl("Import from Health");
    await returnToForeground(services);
    expect(screen.getByRole("button", { name: "Import from Health" })).toBeBusy();
  });

  test("asks for a valid duration first", async () => {
    await openEditor("samples");
    await typeText("Duration", "");
    await pressControl("Import from Health");
    expect(screen.getByText(/^Enter a duration first/)).toBeOnTheScreen();
  });

  test("runs after a non-member buys the membership", async () => {
    await renderApp({ url: "/record/new" });
    await pressControl("Import from Health");
    await buySelectedOffer();
    expect(getBodyValues()).toEqual(["142", "104", "138"]);
  });

  test("requests no access for a non-member who closes the Membership screen", async () => {
    const { health } = await renderApp({ url: "/record/new" });
    await pressControl("Import from Health");
    await pressControl("Close");
    expect(await health.getPermission()).toBe("notRequested");
  });
});

test("a non-member saves typed values", async () => {
  const services = await renderApp({ url: "/record/new" });
  await typeText("Calories", "90");
  expect(await saveRecord(services)).toMatchObject({ calories: 90, healthSource: "manual" });
});

describe("Health in Settings", () => {
  test.each([
    ["samples", "Health, Not set up"],
    ["unavailable", "Health, Unavailable"],
  ] as const)("shows a non-member the state of mode %s", async (health, name) => {
    await renderApp({ url: "/settings", health });
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test.each([
    ["samples", "Health, Allowed"],
    ["denied", "Health, Not allowed"],
    ["undisclosed", "Health, Set in Health"],
  ] as const)("shows the answer to a request in mode %s", async (health, name) => {
    await renderApp({ url: "/settings", membership: "active", health });
    await pressControl(/^Health/);
    await pressControl("Allow Health access");
    await pressControl("Back");
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("reads the permission again on foreground", async () => {
    const services = await renderApp({ url: "/health" });
    jest.spyOn(services.health, "getPermission").mockResolvedValue("granted");
    await returnToForeground(services);
    expect(screen.getByText("Health access is allowed")).toBeOnTheScreen();
  });

  test("says so when the system settings do not open", async () => {
    const { health } = await renderApp({ url: "/health", membership: "active", health: "denied" });
    jest.spyOn(health, "openPermissionSettings").mockRejectedValue(new Error("No handler"));
    await pressControl("Allow Health access");
    await pressControl("Open settings");
    expect(screen.getByRole("alert")).toHaveTextContent(/The settings couldn’t be opened/);
  });
});

test("names Health Connect on Android only", async () => {
  await renderApp({ url: "/health" });
  expect(screen.queryAllByText("Health Connect")).toHaveLength(Platform.OS === "android" ? 1 : 0);
});
