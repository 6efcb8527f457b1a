import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";

import { getEffectiveTheme } from "../../domain/settings";
import { SessionContext } from "../../hooks/useSession";
import type { Session } from "../../stores/session";
import { AppearanceProvider } from "./AppearanceProvider";

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  const { language, theme, colorScheme } = useStore(
    session.settingsStore,
    (state) => state.settings,
  );
  const isMember = useStore(session.entitlementStore, (state) => state.isMember);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <AppearanceProvider
          language={language}
          theme={getEffectiveTheme(theme, isMember)}
          colorScheme={colorScheme}
        >
          {children}
        </AppearanceProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
