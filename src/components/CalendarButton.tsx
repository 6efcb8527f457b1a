import { router } from "expo-router";
import type { ReactElement } from "react";

import { useI18n } from "../i18n";
import { Button } from "./Button";

/** Closes every screen above the calendar. */
export function CalendarButton({ size }: { size?: "small" }): ReactElement {
  const { t } = useI18n();
  return (
    <Button size={size} label={t("common.goToCalendar")} onPress={() => router.dismissTo("/")} />
  );
}
