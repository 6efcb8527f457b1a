import type { HapticEffect, Haptics } from "../../src/services/haptics";

export function createFakeHaptics(): Haptics & { playedEffects: HapticEffect[] } {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect) => playedEffects.push(effect) };
}
