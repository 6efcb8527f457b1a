import type { TextStyle } from "react-native";

export const fonts = {
  regular: "Geist-Regular",
  medium: "Geist-Medium",
  mono: "GeistMono-Regular",
} as const;

export const typography = {
  display: { fontFamily: fonts.medium, fontSize: 40, lineHeight: 44, letterSpacing: -1.2 },
  headline: { fontFamily: fonts.medium, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  title: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18, letterSpacing: 0.2 },
  monoLarge: { fontFamily: fonts.mono, fontSize: 18, lineHeight: 24, letterSpacing: 0.2 },
  overline: {
    fontFamily: fonts.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

/** Spread one of these into a style. */
export const corners = {
  day: { borderRadius: 14, borderCurve: "continuous" },
  field: { borderRadius: 16, borderCurve: "continuous" },
  card: { borderRadius: 24, borderCurve: "continuous" },
  pill: { borderRadius: 999, borderCurve: "continuous" },
} as const;

export const sizes = {
  button: 54,
  touchTarget: 44,
  chip: 36,
  listRow: 52,
  tabBar: 60,
  sheetRadius: 32,
  maxContentWidth: 600,
} as const;

/** A centered column with the screen gutter. */
export const contentColumn = {
  width: "100%",
  maxWidth: sizes.maxContentWidth,
  alignSelf: "center",
  paddingHorizontal: spacing.xl,
} as const;

export const FADE_DURATION_MS = 180;

/** Appends an alpha channel to a six-digit hexadecimal color. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, "0")}`;
}
