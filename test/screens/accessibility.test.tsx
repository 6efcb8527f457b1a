import { act, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { pressControl, renderApp, typeText } from "../support/renderApp";

test("announces a field's error", async () => {
  await renderApp({ url: "/record/new" });
  await typeText("Duration", "0");
  await pressControl("Save");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Enter whole minutes from 1 to 1,440.",
  );
});

test("stops animating screens when Reduce Motion is turned on", async () => {
  const addEventListener = jest.spyOn(AccessibilityInfo, "addEventListener");
  await renderApp({ url: "/theme" });
  const listeners = (
    addEventListener.mock.calls as unknown as [string, (isEnabled: boolean) => void][]
  ).filter(([name]) => name === "reduceMotionChanged");
  act(() => listeners.forEach(([, listener]) => listener(true)));
  const stackScreens = screen.root.findAll(
    (node) => String(node.type) === "RNSScreen" && node.props.stackAnimation,
  );
  expect(new Set(stackScreens.map((node) => node.props.stackAnimation))).toEqual(new Set(["none"]));
});
