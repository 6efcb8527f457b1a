import { screen } from "expo-router/testing-library";

import { renderUnlockedApp } from "../support/lock";

test("the passcode opens the diary", async () => {
  await renderUnlockedApp();
  expect(screen.getByRole("heading", { name: "January" })).toBeOnTheScreen();
});
