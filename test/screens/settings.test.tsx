import { screen } from "expo-router/testing-library";

import { buildRecord } from "../support/builders";
import { pressControl, renderApp, restartApp } from "../support/renderApp";

test("feedback carries the versions and no diary content", async () => {
  const { mailComposer } = await renderApp({
    url: "/settings",
    diary: { records: [buildRecord({ notes: "Private" })] },
  });
  await pressControl("Send feedback");
  expect(mailComposer.drafts).toEqual([
    {
      recipient: "feedback@example.com",
      subject: "Linen feedback",
      body: "\n\nLinen 1.2.3\nTestOS 4",
    },
  ]);
});

test("feedback shows the address when there is no mail app", async () => {
  const { mailComposer } = await renderApp({ url: "/settings" });
  jest.spyOn(mailComposer, "composeMail").mockResolvedValue(false);
  await pressControl("Send feedback");
  expect(screen.getByText("feedback@example.com")).toBeOnTheScreen();
});

test.each([
  ["Disclaimer", "No medical advice"],
  ["Privacy", "Everything stays on this phone"],
  ["Terms", "Your records are yours"],
])("opens %s", async (rowName, expectedText) => {
  await renderApp({ url: "/settings" });
  await pressControl(rowName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the chosen theme survives a restart", async () => {
  const services = await renderApp({ url: "/theme" });
  await pressControl("Graphite", "radio");
  await restartApp(services, "/settings");
  expect(screen.getByRole("button", { name: "Theme, Graphite" })).toBeOnTheScreen();
});

test("a member's theme leads a non-member to the membership screen", async () => {
  await renderApp({ url: "/theme" });
  await pressControl("Plum, for members", "radio");
  expect(screen.getByRole("button", { name: "Restore purchases" })).toBeOnTheScreen();
});

test("a failed write leaves the theme as it was and says so", async () => {
  const services = await renderApp({ url: "/theme" });
  jest
    .spyOn(services.databaseStorage.getConnection(), "run")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  await pressControl("Graphite", "radio");
  expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be saved/);
  expect(screen.getByRole("radio", { name: "Rose" })).toBeChecked();
});

test("follows the device's language by default", async () => {
  await renderApp({ locale: { languageTags: ["de-DE"] } });
  expect(screen.getByRole("heading", { name: "Januar" })).toBeOnTheScreen();
});

test("a chosen language applies at once, to the calendar too", async () => {
  await renderApp({ url: "/language" });
  await pressControl("Deutsch", "radio");
  await pressControl("Zurück");
  expect(screen.getByRole("button", { name: "Samstag, 23. Januar" })).toBeOnTheScreen();
});

test("system dialogs follow a forced color scheme", async () => {
  const { systemAppearance } = await renderApp({ url: "/theme" });
  await pressControl("Dark", "radio");
  expect(systemAppearance.setColorScheme).toHaveBeenLastCalledWith("dark");
});
