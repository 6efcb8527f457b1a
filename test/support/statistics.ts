import { screen } from "expo-router/testing-library";

import type { DiaryRecord } from "../../src/domain/record";
import { buildItem, buildRecord } from "./builders";
import { type AppOptions, renderApp } from "./renderApp";

export const alex = buildItem("partner", "Alex");
export const sam = buildItem("partner", "Sam", { archived: true });
export const bedroom = buildItem("place", "Bedroom");
export const poses = ["A", "B", "C", "D", "E", "F"].map((name) =>
  buildItem("pose", `Pose ${name}`),
);
const items = [alex, sam, bedroom, ...poses];

/** Opens Statistics as a member, unless `options` says otherwise. */
export function openStatistics(records: Partial<DiaryRecord>[], options: AppOptions = {}) {
  const diary = { items, records: records.map((record) => buildRecord(record)) };
  return renderApp({ url: "/statistics", membership: "active", diary, ...options });
}

export function buildStarts(...starts: string[]): Partial<DiaryRecord>[] {
  return starts.map((startAt) => ({ startAt }));
}

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export function getHeading(name: string) {
  return screen.getByRole("heading", { name });
}

export function getTrend() {
  return screen.getByLabelText(/^Trend, records per/);
}

/** Returns the values of the trend's text equivalent, one per point. */
export function getTrendValues(): string[] {
  return (getTrend().props.accessibilityLabel as string).replace(/^.*?\. /, "").split("; ");
}
