import type { ReactElement } from "react";

import { WriteError } from "../../components/FieldError";
import { IconButton } from "../../components/IconButton";
import { Sheet } from "../../components/Sheet";
import { startTimer } from "../../db/repositories/timer";
import { useDiaryMutation } from "../../hooks/useDiaryMutation";
import { useServices } from "../../hooks/useServices";
import { useI18n } from "../../i18n";
import { useTimerStart } from "./useTimerStart";

/** Renders nothing while the timer runs. */
export function StartTimerButton(): ReactElement | null {
  const { t } = useI18n();
  const { clock } = useServices();
  const timerQuery = useTimerStart();
  const mutation = useDiaryMutation((database) => startTimer(database, clock.getNow()));
  if (timerQuery.data) return null;

  return (
    <>
      <IconButton
        icon="clock"
        label={t("calendar.timer.start")}
        onPress={() => mutation.mutate()}
      />
      <Sheet isOpen={mutation.isError} title={t("calendar.timer.start")} onClose={mutation.reset}>
        <WriteError error={mutation.error} />
      </Sheet>
    </>
  );
}
