import { BottomSheetProvider } from "@swmansion/react-native-bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

/** What a full-screen layer needs: gestures, safe-area insets and a host for its own sheets. */
export function SurfaceProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <BottomSheetProvider>{children}</BottomSheetProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
