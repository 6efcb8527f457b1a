import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../../components/Button";
import { WriteError } from "../../../components/FieldError";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Text } from "../../../components/Text";
import { PASSCODE_LENGTHS, type PasscodeLength } from "../../../db/passcodeSecret";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useSetting } from "../../../hooks/useSettings";
import { useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import { PasscodeFrame } from "../keypad/PasscodeFrame";
import { PasscodeInput } from "../keypad/PasscodeInput";
import { usePasscodeLayout } from "../keypad/usePasscodeLayout";
import { useLockActions } from "../useLockStore";

type Step =
  | { name: "choose" | "mismatch" }
  | { name: "confirm"; firstEntry: string }
  | { name: "failed"; error: unknown };

const HINT_KEYS = {
  choose: "lock.setup.chooseHint",
  failed: "lock.setup.chooseHint",
  confirm: "lock.setup.confirmHint",
  mismatch: "lock.setup.mismatch",
} as const;

interface NewPasscodeFormProps {
  headerAction: ReactNode;
  /** The error of the write that `headerAction` starts. */
  headerError?: unknown;
}

/** Takes a new passcode twice and saves it. */
export function NewPasscodeForm({ headerAction, headerError }: NewPasscodeFormProps): ReactElement {
  const { t } = useI18n();
  const { isCompact } = usePasscodeLayout();
  const { savePasscode } = useLockActions();
  const [isChange] = useState(useSetting("lockEnabled"));
  const [digitCount, setDigitCount] = useState<PasscodeLength>(4);
  const [step, setStep] = useState<Step>({ name: "choose" });
  const hint = t(HINT_KEYS[step.name]);
  const firstTitle = t(isChange ? "lock.setup.changeTitle" : "lock.setup.chooseTitle");
  useAnnouncement(step.name === "confirm" || step.name === "mismatch" ? hint : null);

  async function submitEntry(entry: string): Promise<boolean> {
    if (step.name !== "confirm") {
      setStep({ name: "confirm", firstEntry: entry });
      return true;
    }
    const isMatch = entry === step.firstEntry;
    if (isMatch) await savePasscode(entry).catch((error) => setStep({ name: "failed", error }));
    else setStep({ name: "mismatch" });
    return isMatch;
  }

  return (
    <PasscodeFrame headerAction={headerAction}>
      <View style={styles.introduction(isCompact)}>
        <Text role="heading" variant={isCompact ? "title" : "headline"} align="center">
          {step.name === "confirm" ? t("lock.setup.confirmTitle") : firstTitle}
        </Text>
        <Text
          variant="label"
          color={step.name === "mismatch" ? "danger" : "textMuted"}
          align="center"
          style={styles.hint}
        >
          {hint}
        </Text>
        <WriteError error={step.name === "failed" ? step.error : headerError} />
        <View style={styles.control}>
          {step.name === "confirm" ? (
            <Button
              size="small"
              variant="accentText"
              label={t("lock.setup.startOver")}
              onPress={() => setStep({ name: "choose" })}
            />
          ) : (
            <SegmentedControl
              label={t("lock.setup.lengthLabel")}
              segments={PASSCODE_LENGTHS.map((value) => ({
                value,
                label: t("lock.setup.length", { count: value }),
              }))}
              selectedValue={digitCount}
              onSelect={setDigitCount}
            />
          )}
        </View>
      </View>
      <PasscodeInput
        // Choosing another length or starting over discards the typed digits.
        key={`${digitCount}-${step.name === "choose"}`}
        digitCount={digitCount}
        onComplete={submitEntry}
      />
    </PasscodeFrame>
  );
}

const styles = StyleSheet.create({
  introduction: (isCompact: boolean) => ({
    alignItems: "center",
    gap: isCompact ? spacing.xs : spacing.md,
    paddingBottom: isCompact ? spacing.lg : 40,
  }),
  hint: { maxWidth: 300, minHeight: 40 },
  control: { justifyContent: "center", minHeight: 46, minWidth: 200 },
});
