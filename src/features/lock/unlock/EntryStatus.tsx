import { type ReactElement, useState } from "react";
import type { TextStyle } from "react-native";

import { Text } from "../../../components/Text";
import { formatStopwatch } from "../../../domain/dates";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useI18n } from "../../../i18n";
import { useLockState } from "../useLockStore";

function CooldownCountdown({ seconds }: { seconds: number }): ReactElement {
  const { t } = useI18n();
  // A screen reader hears the initial duration once, not every tick.
  const [initialSeconds] = useState(seconds);
  useAnnouncement(t("lock.entry.cooldownAnnouncement", { count: initialSeconds }));
  return (
    <Text role="timer" variant="label" color="danger" align="center" style={TABULAR_DIGITS}>
      {t("lock.entry.cooldown", { time: formatStopwatch(seconds) })}
    </Text>
  );
}

interface EntryStatusProps {
  cooldownSeconds: number;
  errorMessage: string | null;
  /** Shown when there is nothing to report. */
  hint?: string;
}

/** The line under the title of a passcode entry. */
export function EntryStatus({
  cooldownSeconds,
  errorMessage,
  hint,
}: EntryStatusProps): ReactElement {
  const { t } = useI18n();
  const noticeKey = useLockState(({ attemptStatus, hasEnrollmentChanged }) => {
    if (attemptStatus === "delayed") return "lock.entry.delayed";
    return hasEnrollmentChanged ? "lock.biometrics.changed" : null;
  });
  const message = errorMessage ?? (noticeKey && t(noticeKey));
  useAnnouncement(cooldownSeconds > 0 ? null : message);

  if (cooldownSeconds > 0) return <CooldownCountdown seconds={cooldownSeconds} />;
  return (
    <Text variant="label" color={errorMessage ? "danger" : "textMuted"} align="center">
      {message ?? hint}
    </Text>
  );
}

const TABULAR_DIGITS: TextStyle = { fontVariant: ["tabular-nums"] };
