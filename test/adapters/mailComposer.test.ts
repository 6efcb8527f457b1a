import { openURL } from "expo-linking";
import { composeAsync } from "expo-mail-composer";

import { createDeviceMailComposer } from "../../src/services/device/mailComposer";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn() }));

const DRAFT = { recipient: "team@example.com", subject: "Q & A", body: "1.0\niOS" };
const mailComposer = createDeviceMailComposer();

beforeEach(() => {
  jest.resetAllMocks();
});

it("opens the system composer", async () => {
  expect(await mailComposer.composeMail(DRAFT)).toBe(true);
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ["team@example.com"],
    subject: "Q & A",
    body: "1.0\niOS",
  });
});

it("falls back to an encoded mailto: URL", async () => {
  jest.mocked(composeAsync).mockRejectedValue(new Error("Mail services are not available"));
  expect(await mailComposer.composeMail(DRAFT)).toBe(true);
  expect(openURL).toHaveBeenCalledWith(
    "mailto:team@example.com?subject=Q%20%26%20A&body=1.0%0AiOS",
  );
});

it("resolves false without any mail app", async () => {
  jest.mocked(composeAsync).mockRejectedValue(new Error("Mail services are not available"));
  jest.mocked(openURL).mockRejectedValue(new Error("Unable to open URL"));
  expect(await mailComposer.composeMail(DRAFT)).toBe(false);
});
