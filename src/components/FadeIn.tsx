import type { ReactElement, ReactNode } from "react";
import { EaseView } from "react-native-ease";

import { useEaseTransition } from "../hooks/useEaseTransition";

/** Fades its content in on mount. */
export function FadeIn({ children }: { children: ReactNode }): ReactElement {
  const transition = useEaseTransition();
  return (
    <EaseView initialAnimate={{ opacity: 0 }} animate={{ opacity: 1 }} transition={transition}>
      {children}
    </EaseView>
  );
}
