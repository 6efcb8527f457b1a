import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useServices } from "../../../hooks/useServices";
import { spacing } from "../../../styles/tokens";
import { Keypad, type KeypadKey } from "./Keypad";
import { PasscodeDots } from "./PasscodeDots";
import { usePasscodeLayout } from "./usePasscodeLayout";

interface PasscodeInputProps {
  digitCount: number;
  /** Resolves `false` to reject `passcode`, and never rejects. The input clears either way. */
  onComplete: (passcode: string) => Promise<boolean>;
  extraKey?: KeypadKey;
  isDisabled?: boolean;
}

/** The dots and the keypad. It submits on the last digit and ignores keys until that settles. */
export function PasscodeInput({
  digitCount,
  onComplete,
  ...keypadProps
}: PasscodeInputProps): ReactElement {
  const { haptics } = useServices();
  const { isCompact } = usePasscodeLayout();
  const [digits, setDigits] = useState("");
  const [rejectionCount, setRejectionCount] = useState(0);

  async function changeDigits(nextDigits: string): Promise<void> {
    if (digits.length === digitCount) return;
    setDigits(nextDigits);
    if (nextDigits.length < digitCount) return;
    const isAccepted = await onComplete(nextDigits);
    setDigits("");
    if (isAccepted) return;
    haptics.playEffect("error");
    setRejectionCount(rejectionCount + 1);
  }

  return (
    <View style={styles.input(isCompact)}>
      <PasscodeDots
        digitCount={digitCount}
        enteredCount={digits.length}
        rejectionCount={rejectionCount}
      />
      <Keypad
        {...keypadProps}
        onDigit={(digit) => void changeDigits(digits + digit)}
        onDelete={() => void changeDigits(digits.slice(0, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: (isCompact: boolean) => ({ alignItems: "center", gap: isCompact ? spacing.lg : 48 }),
});
