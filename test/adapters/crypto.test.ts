import { createDeviceCrypto } from "../../src/services/device/crypto";

jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  getRandomValues: (bytes: Uint8Array) => bytes.map((_byte, index) => index * 85),
  digestStringAsync: async (algorithm: string, text: string) =>
    require("node:crypto").createHash(algorithm).update(text).digest("hex"),
}));

it("encodes each random byte as two hexadecimal digits", () => {
  expect(createDeviceCrypto().createRandomHex(4)).toBe("0055aaff");
});

it("computes the SHA-256 test vector for abc", async () => {
  expect(await createDeviceCrypto().computeSha256("abc")).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});
