// Values that are the same in both themes.

export const space = {
  hair: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { card: 16, panel: 24, capsule: 28 } as const;

export const size = {
  /** The least that a thumb needs. */
  target: 44,
  /** Stop, Save and the rest of a screen's bottom row. */
  action: 56,
  dot: 10,
  column: 620,
} as const;

export const motion = { fade: 180, sheet: 320 } as const;

/** The fonts' PostScript names, which iOS goes by. app.json gives Android the same ones. */
export const fonts = {
  regular: "Geist-Regular",
  medium: "Geist-Medium",
  mono: "GeistMono-Regular",
} as const;
