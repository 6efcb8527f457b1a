import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

import type { Theme } from "../styles/themes";

interface LogoProps {
  width: number;
  /** Draws the mark in a theme other than the current one. */
  theme?: Theme;
}

export function Logo({ width, theme }: LogoProps): ReactElement {
  const currentTheme = useUnistyles().theme;
  const [lowerColor, upperColor] = (theme ?? currentTheme).colors.chart;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.64} viewBox="0 0 100 64">
        <G fill="none" strokeWidth={15} strokeLinecap="round">
          <Path d="M12 23C24 4 38 7 50 18S76 32 88 13" stroke={upperColor} />
          <Path d="M12 51C24 32 38 35 50 46S76 60 88 41" stroke={lowerColor} />
        </G>
      </Svg>
    </View>
  );
}
