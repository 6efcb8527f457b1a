import { useRef } from "react";

import { useLifecycleListener } from "../../../hooks/useLifecycleListener";
import { useOwnerVerification } from "../../lock";

interface ForegroundVerification {
  /** Resolves with whether the owner was verified. */
  verifyOwner: () => Promise<boolean>;
  /** Like `verifyOwner`, but asks only when the last verification has expired. */
  renewVerification: () => Promise<boolean>;
}

/** An owner verification that expires when the app goes to the background. */
export function useForegroundVerification(): ForegroundVerification {
  const requestVerification = useOwnerVerification();
  const isVerifiedRef = useRef(false);
  useLifecycleListener((state) => {
    if (state === "background") isVerifiedRef.current = false;
  });

  async function verifyOwner(): Promise<boolean> {
    isVerifiedRef.current = await requestVerification();
    return isVerifiedRef.current;
  }

  return { verifyOwner, renewVerification: async () => isVerifiedRef.current || verifyOwner() };
}
