import type { ComponentProps, ReactElement } from "react";
import { createNanoIconSet } from "react-native-nano-icons";
import { useUnistyles } from "react-native-unistyles";

import glyphMap from "../../assets/icon-font/icons.glyphmap.json";
import type { ColorRole } from "../styles/themes";

const Glyph = createNanoIconSet(glyphMap, require("../../assets/icon-font/icons.ttf"));

export type IconName = ComponentProps<typeof Glyph>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = "textPrimary" }: IconProps): ReactElement {
  const { theme } = useUnistyles();
  return <Glyph name={name} size={size} color={theme.colors[color]} allowFontScaling={false} />;
}
