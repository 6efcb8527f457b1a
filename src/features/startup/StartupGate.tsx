import { useFonts } from "expo-font";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { SurfaceProviders } from "../../components/SurfaceProviders";
import { DEFAULT_THEME } from "../../domain/settings";
import { DeleteAllDataContext } from "../../hooks/useDeleteAllData";
import { useServices } from "../../hooks/useServices";
import { createStartupStore } from "../../stores/startupStore";
import { fonts } from "../../styles/tokens";
import { AppearanceProvider } from "./AppearanceProvider";
import { SessionProvider } from "./SessionProvider";
import { StartupErrorScreen } from "./StartupErrorScreen";

const FONT_FILES = {
  [fonts.regular]: require("../../../assets/fonts/Geist-Regular.ttf"),
  [fonts.medium]: require("../../../assets/fonts/Geist-Medium.ttf"),
  [fonts.mono]: require("../../../assets/fonts/GeistMono-Regular.ttf"),
};

/** Opens the diary and renders `children` only while it is open. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [startupStore] = useState(() => createStartupStore(services));
  const { phase, openDiary, closeDiary, deleteAllData } = useStore(startupStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = (areFontsLoaded || fontError !== null) && phase.status !== "opening";

  useEffect(() => {
    void openDiary();
    return () => void closeDiary();
  }, [openDiary, closeDiary]);

  useEffect(() => {
    if (isReady) services.appLifecycle.hideSplashScreen();
  }, [isReady, services]);

  return (
    <DeleteAllDataContext value={deleteAllData}>
      <View role="main" style={styles.root}>
        {isReady && phase.status === "open" && (
          <SessionProvider session={phase.session}>{children}</SessionProvider>
        )}
        {isReady && phase.status === "failed" && (
          <AppearanceProvider language="system" theme={DEFAULT_THEME} colorScheme="system">
            <SurfaceProviders>
              <StartupErrorScreen error={phase.error} onRetry={() => void openDiary()} />
            </SurfaceProviders>
          </AppearanceProvider>
        )}
      </View>
    </DeleteAllDataContext>
  );
}

const styles = StyleSheet.create((theme) => ({
  root: { backgroundColor: theme.colors.background, flex: 1 },
}));
