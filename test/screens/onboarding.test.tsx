import { screen } from "expo-router/testing-library";

import { launchApp, pressControl, restartApp } from "../support/renderApp";
import { createTestServices } from "../support/testServices";

test("acceptance check 1: Continue stays disabled until the age box is ticked", async () => {
  await launchApp(createTestServices());
  await pressControl("Continue");
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();

  await pressControl("I am 18 or older", "checkbox");
  expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
});

test("does not ask for the age again after a restart", async () => {
  const services = createTestServices();
  await launchApp(services);
  await pressControl("I am 18 or older", "checkbox");
  await pressControl("Continue");
  await restartApp(services);
  expect(screen.queryByRole("checkbox", { name: "I am 18 or older" })).toBeNull();
});

test("shows the disclaimer from the age gate", async () => {
  await launchApp(createTestServices());
  await pressControl("Read the disclaimer");
  expect(screen.getByText("No medical advice")).toBeOnTheScreen();
});

test("a link into the diary leads to the age gate on first launch", async () => {
  await launchApp(createTestServices(), "/record/new");
  expect(screen.getByRole("checkbox", { name: "I am 18 or older" })).toBeOnTheScreen();
});
