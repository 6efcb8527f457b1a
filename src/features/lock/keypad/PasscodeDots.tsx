import { type ReactElement, useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { useIsReducedMotion } from "../../../hooks/useIsReducedMotion";
import { useI18n } from "../../../i18n";
import { corners, spacing } from "../../../styles/tokens";

const DOT_SIZE = 14;
const SHAKE_OFFSETS = [-14, 12, -8, 5, 0];
const SHAKE_STEP_MS = 60;

interface PasscodeDotsProps {
  digitCount: number;
  enteredCount: number;
  /** The dots shake each time this grows. */
  rejectionCount: number;
}

export function PasscodeDots({
  digitCount,
  enteredCount,
  rejectionCount,
}: PasscodeDotsProps): ReactElement {
  const { t } = useI18n();
  const isReducedMotion = useIsReducedMotion();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const shakeDots = useEffectEvent(() => {
    if (isReducedMotion) return;
    const steps = SHAKE_OFFSETS.map((target) => withTiming(target, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  });

  useEffect(() => {
    if (rejectionCount > 0) shakeDots();
  }, [rejectionCount]);

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={t("lock.keypad.progress", { entered: enteredCount, total: digitCount })}
        style={styles.dots}
      >
        {Array.from({ length: digitCount }, (_value, index) => (
          <View key={index} style={styles.dot(index < enteredCount)} />
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  dots: { flexDirection: "row", gap: spacing.lg },
  dot: (isFilled: boolean) => ({
    ...corners.pill,
    backgroundColor: isFilled ? theme.colors.textPrimary : "transparent",
    borderColor: isFilled ? theme.colors.textPrimary : theme.colors.textMuted,
    borderWidth: 1,
    height: DOT_SIZE,
    width: DOT_SIZE,
  }),
}));
