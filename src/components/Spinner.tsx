import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { useI18n } from "../i18n";
import type { ColorRole } from "../styles/themes";

export function Spinner({ color = "textMuted" }: { color?: ColorRole }): ReactElement {
  const { theme } = useUnistyles();
  const { t } = useI18n();
  return <ActivityIndicator aria-label={t("common.loading")} color={theme.colors[color]} />;
}
