import { type ReactElement, type ReactNode, useEffect } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ConcealmentContext } from "../../../hooks/useIsConcealed";

interface ConcealableContentProps {
  isConcealed: boolean;
  children: ReactNode;
}

/** Keeps `children` mounted while hiding them from sight, touch, focus and screen readers. */
export function ConcealableContent({
  isConcealed,
  children,
}: ConcealableContentProps): ReactElement {
  useEffect(() => {
    if (isConcealed) Keyboard.dismiss();
  }, [isConcealed]);

  // React Native's types lack `inert`. Where it has no effect, controls read the context.
  const hidingProps = { "aria-hidden": isConcealed, inert: isConcealed };
  return (
    <View {...hidingProps} collapsable={false} style={styles.content(isConcealed)}>
      <ConcealmentContext value={isConcealed}>{children}</ConcealmentContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: (isConcealed: boolean) => ({
    flex: 1,
    opacity: isConcealed ? 0 : 1,
    pointerEvents: isConcealed ? "none" : "auto",
  }),
});
