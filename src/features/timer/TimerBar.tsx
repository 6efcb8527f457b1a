import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { ColorDot } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { discardTimer } from "../../db/repositories/timer";
import { formatStopwatch } from "../../domain/dates";
import { useDiaryMutation } from "../../hooks/useDiaryMutation";
import { useNow } from "../../hooks/useNow";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";
import { useTimerStart } from "./useTimerStart";

function ElapsedTime({ start }: { start: Date }): ReactElement {
  const { t, formatTime } = useI18n();
  const { theme } = useUnistyles();
  const now = useNow(1000);
  const elapsedSeconds = Math.max(0, Math.floor((now.getTime() - start.getTime()) / 1000));
  const time = formatTime(start);
  const duration = t("common.minutes", { count: Math.floor(elapsedSeconds / 60) });

  return (
    <View
      accessible
      role="timer"
      aria-label={t("calendar.timer.elapsed", { duration, time })}
      style={styles.elapsed}
    >
      <ColorDot color={theme.colors.accent} />
      <View style={styles.texts}>
        <Text variant="monoLarge" color="accent">
          {formatStopwatch(elapsedSeconds)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t("calendar.timer.since", { time })}
        </Text>
      </View>
    </View>
  );
}

/** Shows the running timer. It keeps running until its record is saved or it is discarded. */
export function TimerBar(): ReactElement {
  const { t } = useI18n();
  const startedAt = useTimerStart().data;
  const discardMutation = useDiaryMutation(discardTimer);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {startedAt && (
        <View style={styles.bar}>
          <ElapsedTime start={new Date(startedAt)} />
          <IconButton
            variant="plain"
            icon="x-mark"
            label={t("calendar.timer.discard")}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            size="small"
            label={t("calendar.timer.finish")}
            onPress={() =>
              router.navigate({ pathname: "/record/new", params: { source: "timer" } })
            }
          />
        </View>
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("calendar.timer.discardTitle")}
        message={t("calendar.timer.discardMessage")}
        confirmLabel={t("common.discard")}
        onConfirm={async () => {
          await discardMutation.mutateAsync();
          setIsConfirming(false);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    alignItems: "center",
    backgroundColor: theme.colors.accentSubtle,
    borderCurve: "continuous",
    borderRadius: 32,
    flexDirection: "row",
    gap: spacing.xs,
    padding: 10,
    paddingLeft: 18,
  },
  elapsed: { alignItems: "center", flex: 1, flexDirection: "row", gap: 10 },
  texts: { alignItems: "baseline", columnGap: 10, flex: 1, flexDirection: "row", flexWrap: "wrap" },
}));
