import type { ReactElement, ReactNode } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { LockGate } from "./features/lock";
import { StartupGate } from "./features/startup";
import { ServicesContext } from "./hooks/useServices";
import type { Services } from "./services";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Everything above the router. Screen tests wrap the real routes in it. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <KeyboardProvider>
        <StartupGate>
          <LockGate>{children}</LockGate>
        </StartupGate>
      </KeyboardProvider>
    </ServicesContext>
  );
}
