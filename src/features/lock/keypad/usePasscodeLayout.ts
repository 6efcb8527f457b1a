import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MIN_KEY_SIZE = 48;
const MAX_KEY_SIZE = 76;
const KEY_ROW_COUNT = 4;
const COMPACT_HEIGHT_LIMIT = 700;

/** The height of everything except the keys on the tallest passcode screen. */
const RESERVED_HEIGHT = { regular: 400, compact: 296 };

export interface PasscodeLayout {
  isCompact: boolean;
  keySize: number;
}

/** Shrinks the keys and the spacing so that a short phone shows the whole keypad. */
export function usePasscodeLayout(): PasscodeLayout {
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - top - bottom;
  const isCompact = safeHeight < COMPACT_HEIGHT_LIMIT;
  const keypadHeight = safeHeight - RESERVED_HEIGHT[isCompact ? "compact" : "regular"];
  const fittingSize = Math.floor(keypadHeight / KEY_ROW_COUNT);
  return { isCompact, keySize: Math.min(MAX_KEY_SIZE, Math.max(MIN_KEY_SIZE, fittingSize)) };
}
