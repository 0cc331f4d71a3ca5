/** Each colour passes WCAG AA as text on the page, on a card and on its own tint. */
export const tones = {
  primary: { color: "#12406F", tint: "#E1ECF8" },
  success: { color: "#1C7268", tint: "#DDF1EC" },
  warning: { color: "#97500C", tint: "#FBEBD3" },
  danger: { color: "#B3261E", tint: "#FBE4E1" },
  ai: { color: "#5F54A0", tint: "#EAE7F7" },
  neutral: { color: "#5D584F", tint: "#EFE8DC" },
};
export type Tone = keyof typeof tones;

export const colors = {
  primary: tones.primary.color,
  text: "#1E2833",
  mutedText: tones.neutral.color,
  page: "#F8F3EA",
  card: "#FFFEFC",
  outline: "#E6D7C3",
  fieldBorder: "#8F7F6B",
  /** On navy only. */
  gold: "#F6C566",
  onBar: "#FFFFFF",
  onBarMuted: "#D5DFEA",
  barControl: "rgba(255, 255, 255, 0.12)",
  barControlBorder: "rgba(255, 255, 255, 0.28)",
  goldCircle: "rgba(246, 197, 102, 0.12)",
  lightCircle: "rgba(255, 255, 255, 0.06)",
  backdrop: "rgba(30, 40, 51, 0.55)",
  shadow: "rgba(30, 40, 51, 0.3)",
};

export const fonts = {
  regular: "PlusJakartaSans_400Regular",
  semiBold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
};

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 44, lineHeight: 52 },
  display: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 38 },
  figure: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  note: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
};
export type TextVariant = keyof typeof typography;

export const spacing = { tiny: 4, small: 8, medium: 12, gutter: 16, large: 24 };

export const radii = { chip: 10, control: 12, card: 16, sheet: 28, round: 999 };

export const sizes = {
  touchTarget: 44,
  control: 52,
  /** Keeps lines readable on a tablet. */
  maxContentWidth: 680,
};

/** The centred column that every screen's content sits in. */
export const contentColumn = {
  width: "100%",
  maxWidth: sizes.maxContentWidth,
  alignSelf: "center",
} as const;
