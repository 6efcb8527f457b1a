import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Screen } from "../../../components/Screen";
import { sizes, spacing } from "../../../styles/tokens";

interface PasscodeFrameProps {
  /** The button in the top corner, such as Skip or Cancel. */
  headerAction?: ReactNode;
  /** The buttons at the bottom edge. */
  links?: ReactNode;
  children: ReactNode;
}

/** The centered column that every passcode screen shares. */
export function PasscodeFrame({ headerAction, links, children }: PasscodeFrameProps): ReactElement {
  return (
    <Screen>
      <View style={styles.column}>
        {headerAction !== undefined && <View style={styles.header}>{headerAction}</View>}
        <View style={styles.body}>{children}</View>
        {links !== undefined && <View style={styles.links}>{links}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  header: { alignItems: "flex-end", marginRight: -spacing.md, minHeight: sizes.touchTarget },
  body: { alignItems: "center", flexGrow: 1, justifyContent: "center" },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
