import type { ScreenPrivacy } from "../../src/services/screenPrivacy";

export function createFakeScreenPrivacy(): ScreenPrivacy & { isWindowProtected(): boolean } {
  let isProtected = false;
  return {
    async protectWindow() {
      isProtected = true;
    },
    isWindowProtected: () => isProtected,
  };
}
