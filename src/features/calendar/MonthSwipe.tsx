import type { ReactElement, ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { FADE_DURATION_MS } from "../../styles/tokens";

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 56;
const FADE_DISTANCE = 240;

interface MonthSwipeProps {
  hasNextMonth: boolean;
  onSwipe: (monthOffset: number) => void;
  children: ReactNode;
}

/** Follows a horizontal drag, and leaves vertical ones to the scroll view. */
export function MonthSwipe({ hasNextMonth, onSwipe, children }: MonthSwipeProps): ReactElement {
  const offset = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId("monthSwipe")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const isBlocked = translationX < 0 && !hasNextMonth;
      offset.set(translationX * (isBlocked ? 0.1 : 0.5));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const monthOffset = translationX < 0 ? 1 : -1;
      const isAllowed = monthOffset < 0 || hasNextMonth;
      if (isCompleted && isAllowed && Math.abs(translationX) > COMMIT_DISTANCE) {
        scheduleOnRN(onSwipe, monthOffset);
        // The new month enters from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0, { duration: FADE_DURATION_MS }));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / FADE_DISTANCE,
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
