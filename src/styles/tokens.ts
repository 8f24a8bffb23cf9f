export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screenEdge: 20, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, input: 12, card: 16, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Each weight is its own family, because Android does not select bundled fonts by weight. */
export const fonts = {
  serif: "SourceSerif4_600SemiBold",
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
} as const;

export const typography = {
  display: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 29 },
  figure: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: fonts.semibold, fontSize: 19, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} as const;
