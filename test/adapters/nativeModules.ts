import type { StoreProduct, StorePurchase } from "../../modules/store-billing";

const expo = jest.requireActual<typeof import("expo")>("expo");

/** Replaces the Swift and Kotlin side of `modules/device-security`. */
export const deviceSecurityModule = Object.assign(
  new expo.EventEmitter<{ onPrivacyPolicyRequest: () => void }>(),
  {
    getUptimeMs: jest.fn<number, []>(),
    createEnrollmentToken: jest.fn<Promise<string>, []>(),
    hasEnrollmentChanged: jest.fn<Promise<boolean>, [string]>(),
    excludeFromBackup: jest.fn<Promise<void>, [string]>(),
    consumePrivacyPolicyLaunch: jest.fn<boolean, []>(),
  },
);

/** Replaces the Swift and Kotlin side of `modules/store-billing`. */
export const storeBillingModule = Object.assign(
  new expo.EventEmitter<{ onPurchasesChange: () => void }>(),
  {
    loadProducts: jest.fn<Promise<StoreProduct[]>, [string[], string[]]>(),
    getPurchases: jest.fn<Promise<StorePurchase[]>, []>(),
    purchase: jest.fn<Promise<StorePurchase[]>, [string, unknown]>(),
    acknowledgePurchase: jest.fn<Promise<void>, [string]>(),
    syncPurchases: jest.fn<Promise<void>, []>(),
  },
);

const NATIVE_MODULES: Record<string, unknown> = {
  DeviceSecurity: deviceSecurityModule,
  StoreBilling: storeBillingModule,
};

/** Usage: `jest.mock("expo", () => require("./nativeModules").expoMock)`. */
export const expoMock = {
  ...expo,
  requireNativeModule: (name: string) => NATIVE_MODULES[name] ?? expo.requireNativeModule(name),
};
