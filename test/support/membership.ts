import { screen } from "expo-router/testing-library";

import { PURCHASE_DELAY_MS } from "../../dev/fakes/billing";
import { setLifecycle } from "./lock";
import { advanceTime, type AppOptions, pressControl, renderApp } from "./renderApp";
import type { TestServices } from "./testServices";

export const ACTIVE_BANNER = /^Linen membership, Active/;
export const LAPSED_BANNER = /^Linen membership, Ended/;
export const NON_MEMBER_BANNER = /^Linen membership, All statistics/;

export async function openMembership(options: AppOptions = {}): Promise<TestServices> {
  const services = await renderApp({ ...options, url: "/settings" });
  await pressControl(/^Linen membership/);
  return services;
}

export async function buySelectedOffer(): Promise<void> {
  await pressControl(/^Buy/);
  await advanceTime(PURCHASE_DELAY_MS);
}

export async function returnToForeground(services: TestServices): Promise<void> {
  await setLifecycle(services, "background");
  await setLifecycle(services, "active");
}

export function expectButton(name: string | RegExp): void {
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
}

export function createUnsettledPromise(): Promise<never> {
  return new Promise(() => undefined);
}
