import type { Health } from "../health";

/** Implemented by `health.ios.ts` and `health.android.ts`. */
export declare function createDeviceHealth(): Health;
