import { screen } from "expo-router/testing-library";

import { pressControl, renderApp, typeText } from "../support/renderApp";

test("acceptance check 2", async () => {
  await renderApp();
  await pressControl("Add record");
  await typeText("Duration", "0");
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/Enter whole minutes from 1 to 1,440/);
  await typeText("Duration", "30");
  await pressControl("Save");
  expect(screen.getByRole("button", { name: "Saturday, January 23, 1 record" })).toBeOnTheScreen();
});
