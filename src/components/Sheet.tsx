import { ModalBottomSheet } from "@swmansion/react-native-bottom-sheet";
import { type ReactElement, useEffect, useState } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { useIsConcealed } from "../hooks/useIsConcealed";
import { useIsReducedMotion } from "../hooks/useIsReducedMotion";
import { useI18n } from "../i18n";
import { sizes } from "../styles/tokens";
import { SheetContent, type SheetContentProps } from "./SheetContent";

const SETTLE_DURATION_MS = 320;
/** One frame: the sheet requires a positive duration. */
const REDUCED_SETTLE_DURATION_MS = 16;
const SURFACE_SHAPE = {
  borderCurve: "continuous",
  borderTopLeftRadius: sizes.sheetRadius,
  borderTopRightRadius: sizes.sheetRadius,
} as const;

/**
 * A component, so that its style is read when the sheet opens. Unistyles updates only mounted
 * views, and a memoized element would keep the theme of its creation. The same holds for children.
 */
function SheetSurface(): ReactElement {
  return <View style={styles.surface} />;
}

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
}

/**
 * A modal bottom sheet. Its children mount anew at each opening and keep their last props while
 * it closes. They render outside the navigator, so they use `router`, not navigation hooks.
 */
export function Sheet(props: SheetProps): ReactElement {
  const { isOpen, onClose } = props;
  const { theme } = useUnistyles();
  const { t } = useI18n();
  const isReducedMotion = useIsReducedMotion();
  // An open native sheet takes Android Back, so behind the lock it closes but keeps its content.
  const isSuspended = useIsConcealed() && isOpen;
  const [shown, setShown] = useState({ props, isOpen, openCount: 0 });
  if (isOpen && shown.props !== props) {
    setShown({ props, isOpen, openCount: shown.openCount + (shown.isOpen ? 0 : 1) });
  } else if (!isOpen && shown.isOpen) {
    setShown({ ...shown, isOpen });
  }

  useEffect(() => {
    if (!isOpen) return undefined;
    return () => Keyboard.dismiss();
  }, [isOpen]);

  return (
    <ModalBottomSheet
      lazy={!isSuspended}
      index={isOpen && !isSuspended ? 1 : 0}
      maxWidth={sizes.maxContentWidth}
      onCloseRequest={onClose}
      onIndexChange={(index) => index === 0 && onClose()}
      scrimAccessibilityLabel={t("common.close")}
      scrimColor={theme.colors.scrim}
      settleDuration={isReducedMotion ? REDUCED_SETTLE_DURATION_MS : SETTLE_DURATION_MS}
      surface={<SheetSurface />}
      surfaceStyle={SURFACE_SHAPE}
    >
      <View aria-hidden={!isOpen} style={styles.content(isOpen)}>
        <SheetContent key={shown.openCount} {...shown.props} />
      </View>
    </ModalBottomSheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: { backgroundColor: theme.colors.background, inset: 0, position: "absolute" },
  content: (isOpen: boolean) => ({ pointerEvents: isOpen ? "auto" : "none" }),
}));
