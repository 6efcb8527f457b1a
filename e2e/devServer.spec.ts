import { expect, test } from "@playwright/test";
import { type ChildProcess, spawn } from "node:child_process";

const PORT = 8792;
const SERVER_URL = `http://localhost:${PORT}`;
const BUNDLING_TIMEOUT_MS = 600_000;

let server: ChildProcess;

// The other tests use the static build, which resolves modules differently from the dev server.
test.describe.configure({ mode: "serial", timeout: BUNDLING_TIMEOUT_MS });

test.beforeAll(async ({ request }) => {
  server = spawn("npm", ["run", "dev", "--", "--localhost", "--port", String(PORT)], {
    detached: true,
    env: { ...process.env, BROWSER: "none", CI: "true" },
    stdio: "ignore",
  });
  await expect(() => request.get(`${SERVER_URL}/status`)).toPass({ timeout: 100_000 });
});

test.afterAll(() => {
  // The negative id addresses the process group, which includes Metro.
  if (server.pid) process.kill(-server.pid);
});

test("npm run dev serves the app to a browser", async ({ page }) => {
  await page.goto(`${SERVER_URL}/?data=empty`, { timeout: BUNDLING_TIMEOUT_MS });
  await expect(page.getByText("No records yet")).toBeVisible({ timeout: 120_000 });
});

test("npm run dev serves the dev entry to a phone", async ({ request }) => {
  const response = await request.get(
    `${SERVER_URL}/dev/index.tsx.bundle?platform=android&dev=true`,
    { timeout: BUNDLING_TIMEOUT_MS },
  );
  expect((await response.text()).includes("function PhoneRoot")).toBe(true);
});
