import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useSelectedDay } from "../../hooks/useSelectedDay";
import { useI18n } from "../../i18n";
import { contentColumn, corners, sizes, spacing } from "../../styles/tokens";
import { BottomFade } from "./BottomFade";

const TABS = [
  { routeName: "index", labelKey: "common.tabs.calendar", icon: "calendar" },
  { routeName: "history", labelKey: "common.tabs.history", icon: "queue-list" },
  { routeName: "statistics", labelKey: "common.tabs.statistics", icon: "chart-pie" },
  { routeName: "settings", labelKey: "common.tabs.settings", icon: "cog-6-tooth" },
] as const;

interface TabBarProps {
  activeRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function TabBar({ activeRouteName, onSelect }: TabBarProps): ReactElement {
  const { t } = useI18n();
  const bottomInset = useBottomInset();
  const selectedDay = useSelectedDay();

  function openEditor(): void {
    const params = activeRouteName === "index" && selectedDay ? { day: selectedDay } : {};
    router.navigate({ pathname: "/record/new", params });
  }

  return (
    <View style={styles.container}>
      <BottomFade />
      <View style={styles.controls(bottomInset)}>
        <View role="tablist" testID="tabBar" style={styles.tabList}>
          {TABS.map(({ routeName, labelKey, icon }) => {
            const isActive = routeName === activeRouteName;
            const color = isActive ? "textPrimary" : "textMuted";
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-label={t(labelKey)}
                aria-selected={isActive}
                onPress={() => onSelect(routeName)}
                style={[styles.tab, isActive && styles.activeTab]}
              >
                <Icon name={isActive ? `${icon}-solid` : icon} size={22} color={color} />
                <Text
                  variant={isActive ? "captionStrong" : "caption"}
                  color={color}
                  allowFontScaling={false}
                  numberOfLines={1}
                  style={styles.tabLabel}
                >
                  {t(labelKey)}
                </Text>
              </Touchable>
            );
          })}
        </View>
        <Touchable aria-label={t("common.addRecord")} onPress={openEditor} style={styles.addButton}>
          <Icon name="plus" size={26} color="onPrimary" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  container: { bottom: 0, left: 0, pointerEvents: "box-none", position: "absolute", right: 0 },
  controls: (paddingBottom: number) => ({
    ...contentColumn,
    flexDirection: "row",
    gap: spacing.sm,
    paddingBottom,
    paddingHorizontal: runtime.screen.width < 360 ? spacing.sm : spacing.xl,
  }),
  tabList: {
    ...corners.pill,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderWidth: 1,
    boxShadow: theme.floatingShadow,
    flex: 1,
    flexDirection: "row",
    height: sizes.tabBar,
    padding: spacing.xs,
  },
  tab: {
    ...corners.pill,
    alignItems: "center",
    flexGrow: 1,
    flexShrink: 1,
    gap: 1,
    justifyContent: "center",
    paddingHorizontal: 2,
  },
  activeTab: { backgroundColor: theme.colors.surfaceMuted },
  tabLabel: { fontSize: 11, lineHeight: 14 },
  addButton: {
    ...corners.pill,
    alignItems: "center",
    backgroundColor: theme.colors.primary,
    boxShadow: theme.floatingShadow,
    height: sizes.tabBar,
    justifyContent: "center",
    width: sizes.tabBar,
  },
}));
