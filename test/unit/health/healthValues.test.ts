import fc from "fast-check";

import { createNewDraft } from "../../../src/domain/recordDraft";
import { applyHealthValues, summarizeSamples } from "../../../src/features/health/healthValues";

const DRAFT = {
  ...createNewDraft("record", { itemIds: [], locationId: null, protection: "none" }, new Date(0)),
  calories: "90",
  hrAvg: "80",
  hrMax: "120",
  healthSource: "manual" as const,
};

describe("summarizeSamples", () => {
  test("rounds the sum of the energies, not each sample", () => {
    expect(summarizeSamples({ heartRates: [], activeEnergies: [0.4, 0.4, 0.4] })).toEqual({
      calories: 1,
    });
  });

  test("has no calories without an energy sample", () => {
    expect(summarizeSamples({ heartRates: [70, 81], activeEnergies: [] })).toEqual({
      hrAvg: 76,
      hrMax: 81,
    });
  });

  test("keeps a measured energy of 0", () => {
    expect(summarizeSamples({ heartRates: [], activeEnergies: [0] })).toEqual({ calories: 0 });
  });

  test("handles 500,000 heart rate samples", () => {
    const heartRates = Array.from({ length: 500_000 }, (_, index) => 60 + (index % 2) * 40);
    expect(summarizeSamples({ heartRates, activeEnergies: [] })).toEqual({ hrAvg: 80, hrMax: 100 });
  });

  test("matches integer arithmetic for any heart rates", () => {
    const heartRateLists = fc.array(fc.integer({ min: 20, max: 260 }), { minLength: 1 });
    fc.assert(
      fc.property(heartRateLists, (heartRates) => {
        const count = BigInt(heartRates.length);
        const sum = heartRates.reduce((total, value) => total + BigInt(value), 0n);
        expect(summarizeSamples({ heartRates, activeEnergies: [] })).toEqual({
          hrAvg: Number((2n * sum + count) / (2n * count)),
          hrMax: [...heartRates].sort((first, second) => second - first)[0],
        });
      }),
      { seed: 5 },
    );
  });
});

describe("applyHealthValues", () => {
  test("accepts values at the limits", () => {
    expect(applyHealthValues(DRAFT, { calories: 5000, hrAvg: 30, hrMax: 240 })).toMatchObject({
      calories: "5000",
      hrAvg: "30",
      hrMax: "240",
      healthSource: "health",
    });
  });

  test("changes nothing when every value is outside the limits", () => {
    expect(applyHealthValues(DRAFT, { calories: 5001, hrAvg: 29, hrMax: 241 })).toEqual(DRAFT);
  });
});
